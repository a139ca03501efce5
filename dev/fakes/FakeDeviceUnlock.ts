import type { DeviceUnlock, UnlockResult } from '@dog-walker/mobile/services/DeviceUnlock.ts';
import type { DeviceControls } from './deviceControls.ts';

export class FakeDeviceUnlock implements DeviceUnlock {
  readonly #controls: DeviceControls;

  constructor(controls: DeviceControls) {
    this.#controls = controls;
  }

  async requestUnlock(): Promise<UnlockResult> {
    return this.#controls.getState().unlockResult;
  }
}
