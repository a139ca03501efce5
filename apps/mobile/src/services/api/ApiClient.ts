import { refreshResponseSchema } from '@dog-walker/domain/api/auth.ts';
import type { CoreServices } from '../CoreServices.ts';
import { ApiError, hasErrorCode } from './ApiError.ts';
import type { Credentials, CredentialStore } from './CredentialStore.ts';
import { sendRequest, type ApiRequest } from './sendRequest.ts';

/** Sends requests as the signed-in device, and renews an expired session silently. */
export class ApiClient {
  readonly #services: CoreServices;
  readonly #credentialStore: CredentialStore;
  #pendingRenewal: Promise<void> | null = null;

  constructor(services: CoreServices, credentialStore: CredentialStore) {
    this.#services = services;
    this.#credentialStore = credentialStore;
  }

  async sendRequest<Result>(request: ApiRequest<Result>): Promise<Result> {
    const { sessionToken } = this.#getCredentials();
    try {
      return await sendRequest(this.#services, { ...request, sessionToken });
    } catch (error) {
      if (!hasErrorCode(error, 'session_invalid')) throw error;
    }

    // Each renewal invalidates the previous session token, so parallel requests share one.
    if (this.#getCredentials().sessionToken === sessionToken) {
      this.#pendingRenewal ??= this.#renewSession(request.signal).finally(() => (this.#pendingRenewal = null));
      await this.#pendingRenewal;
    }
    return sendRequest(this.#services, { ...request, sessionToken: this.#getCredentials().sessionToken });
  }

  #getCredentials(): Credentials {
    const credentials = this.#credentialStore.getCredentials();
    if (!credentials) throw new ApiError({ code: 'device_revoked', message: 'The device has no credentials' });
    return credentials;
  }

  async #renewSession(signal: AbortSignal | undefined): Promise<void> {
    const credentials = this.#getCredentials();
    // The walker can sign out, and in again, while the request is pending.
    const areCredentialsCurrent = (): boolean => this.#credentialStore.getCredentials() === credentials;
    try {
      const { sessionToken } = await sendRequest(this.#services, {
        method: 'POST',
        path: '/auth/refresh',
        body: { refreshToken: credentials.refreshToken },
        responseSchema: refreshResponseSchema,
        signal,
      });
      if (areCredentialsCurrent()) await this.#credentialStore.saveCredentials({ ...credentials, sessionToken });
    } catch (error) {
      if (hasErrorCode(error, 'device_revoked') && areCredentialsCurrent()) {
        await this.#credentialStore.deleteCredentials();
      }
      throw error;
    }
  }
}
