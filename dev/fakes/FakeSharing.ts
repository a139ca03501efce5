import type { SharedFile, Sharing } from '@dog-walker/mobile/services/Sharing.ts';
import { createStore } from 'zustand/vanilla';

interface SharingHistory {
  sharedTexts: string[];
  sharedFiles: SharedFile[];
  copiedTexts: string[];
}

export class FakeSharing implements Sharing {
  readonly history = createStore<SharingHistory>(() => ({ sharedTexts: [], sharedFiles: [], copiedTexts: [] }));

  async shareText(text: string): Promise<boolean> {
    this.history.setState(({ sharedTexts }) => ({ sharedTexts: [...sharedTexts, text] }));
    return true;
  }

  async shareFile(file: SharedFile): Promise<void> {
    this.history.setState(({ sharedFiles }) => ({ sharedFiles: [...sharedFiles, file] }));
  }

  async copyText(text: string): Promise<void> {
    this.history.setState(({ copiedTexts }) => ({ copiedTexts: [...copiedTexts, text] }));
  }
}
