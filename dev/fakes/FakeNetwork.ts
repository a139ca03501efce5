import type { NetworkMonitor } from '@dog-walker/mobile/services/NetworkMonitor.ts';
import type { DeviceControls } from './deviceControls.ts';

/** Sends real requests while `isOnline`, and otherwise fails them as aeroplane mode does. */
export class FakeNetwork implements NetworkMonitor {
  readonly #controls: DeviceControls;

  constructor(controls: DeviceControls) {
    this.#controls = controls;
  }

  subscribe(listener: (isOnline: boolean) => void): () => void {
    listener(this.#controls.getState().isOnline);
    return this.#controls.subscribe(({ isOnline }, previous) => isOnline !== previous.isOnline && listener(isOnline));
  }

  async fetch(url: string, options: RequestInit): Promise<Response> {
    if (!this.#controls.getState().isOnline) throw new TypeError('Network request failed');
    return fetch(url, options);
  }
}
