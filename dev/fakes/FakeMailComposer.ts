import type { EmailDraft, MailComposer } from '@dog-walker/mobile/services/MailComposer.ts';
import { createStore } from 'zustand/vanilla';
import type { DeviceControls } from './deviceControls.ts';

export class FakeMailComposer implements MailComposer {
  readonly history = createStore<{ drafts: EmailDraft[] }>(() => ({ drafts: [] }));
  /** Acts as a walker who closes the composer without sending. */
  isCancelled = false;
  readonly #controls: DeviceControls;

  constructor(controls: DeviceControls) {
    this.#controls = controls;
  }

  async isAvailable(): Promise<boolean> {
    return this.#controls.getState().hasMailAccount;
  }

  async composeEmail(draft: EmailDraft): Promise<boolean> {
    this.history.setState(({ drafts }) => ({ drafts: [...drafts, draft] }));
    return !this.isCancelled;
  }
}
