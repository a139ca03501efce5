import type { Linking } from '@dog-walker/mobile/services/Linking.ts';
import { createStore } from 'zustand/vanilla';

export class FakeLinking implements Linking {
  readonly history = createStore<{ openedUrls: string[] }>(() => ({ openedUrls: [] }));

  async openUrl(url: string): Promise<void> {
    this.history.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] }));
  }

  openSettings(): Promise<void> {
    return this.openUrl('app-settings:');
  }
}
