import type { ContactPicker, PickedContact } from '@dog-walker/mobile/services/ContactPicker.ts';
import type { DeviceControls } from './deviceControls.ts';

export class FakeContactPicker implements ContactPicker {
  readonly #controls: DeviceControls;

  constructor(controls: DeviceControls) {
    this.#controls = controls;
  }

  async pickContact(): Promise<PickedContact | 'denied'> {
    if (!this.#controls.getState().areContactsAllowed) return 'denied';
    return {
      name: 'Zoë Marsh',
      phone: '07700 900456',
      email: 'zoe@example.com',
      addressText: '9 Priory Lane\nBristol\nBS6 7AB',
    };
  }
}
