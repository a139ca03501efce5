import { verifyResponseSchema } from '@dog-walker/domain/api/auth.ts';
import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { SecureStore } from '../SecureStore.ts';

const STORAGE_KEY = 'credentials';
const credentialsSchema = verifyResponseSchema.omit({ invoiceNumberSuffix: true });

export type Credentials = z.infer<typeof credentialsSchema>;

/** The tokens and the data key, persisted in SecureStore. The device is signed in while they exist. */
export class CredentialStore {
  readonly state = createStore<{ credentials: Credentials | null }>(() => ({ credentials: null }));
  readonly #secureStore: SecureStore;

  constructor(secureStore: SecureStore) {
    this.#secureStore = secureStore;
  }

  getCredentials(): Credentials | null {
    return this.state.getState().credentials;
  }

  /** Credentials that do not belong to `walkerId` are deleted: the iOS keychain outlives a reinstall. */
  async loadCredentials(walkerId: string | null): Promise<void> {
    const json = await this.#secureStore.getItem(STORAGE_KEY);
    if (json === null) return;
    const credentials = credentialsSchema.parse(JSON.parse(json));
    if (credentials.authSubject === walkerId) this.state.setState({ credentials });
    else await this.deleteCredentials();
  }

  async saveCredentials(credentials: Credentials): Promise<void> {
    await this.#secureStore.setItem(STORAGE_KEY, JSON.stringify(credentials));
    this.state.setState({ credentials });
  }

  async deleteCredentials(): Promise<void> {
    this.state.setState({ credentials: null });
    await this.#secureStore.deleteItem(STORAGE_KEY);
  }
}
