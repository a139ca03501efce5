import type { SecureStore } from '@dog-walker/mobile/services/SecureStore.ts';
import { omit } from 'es-toolkit';
import type { StoreApi } from 'zustand/vanilla';

/** Strings by key. The preview passes a store that persists. */
export type StringStore = StoreApi<Record<string, string>>;

export class FakeSecureStore implements SecureStore {
  readonly items: StringStore;

  constructor(items: StringStore) {
    this.items = items;
  }

  async getItem(key: string): Promise<string | null> {
    return this.items.getState()[key] ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.items.setState({ [key]: value });
  }

  async deleteItem(key: string): Promise<void> {
    this.items.setState((items) => omit(items, [key]), true);
  }
}
