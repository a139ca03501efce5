import { calculateRetryDelayMs } from '@dog-walker/domain/sync/calculateRetryDelayMs.ts';
import { MINUTE_MS } from '@dog-walker/domain/time/durations.ts';
import { createStore } from 'zustand/vanilla';
import type { NetworkMonitor } from '../services/NetworkMonitor.ts';

const POLL_INTERVAL_MS = MINUTE_MS;

/** While started, syncs on request, on reconnection, periodically, and with backoff after a failure. */
export class SyncScheduler {
  readonly connection = createStore(() => ({ isOnline: true }));
  readonly #runSync: () => Promise<boolean>;
  readonly #network: NetworkMonitor;
  /** Null while stopped. */
  #unsubscribeFromNetwork: (() => void) | null = null;
  #timer: ReturnType<typeof setTimeout> | undefined;
  #failureCount = 0;

  constructor(runSync: () => Promise<boolean>, network: NetworkMonitor) {
    this.#runSync = runSync;
    this.#network = network;
  }

  start(): void {
    this.#unsubscribeFromNetwork ??= this.#network.subscribe((isOnline) => {
      this.connection.setState({ isOnline });
      this.#failureCount = 0;
      if (isOnline) this.requestSync();
    });
    this.requestSync();
  }

  stop(): void {
    this.#unsubscribeFromNetwork?.();
    this.#unsubscribeFromNetwork = null;
    clearTimeout(this.#timer);
  }

  /** Attempts a sync even when the system reports no connection, because that report can be wrong. */
  requestSync(): void {
    this.#scheduleSync(0);
  }

  #scheduleSync(delayMs: number): void {
    if (!this.#unsubscribeFromNetwork) return;
    clearTimeout(this.#timer);
    this.#timer = setTimeout(() => void this.#runScheduledSync(), delayMs);
  }

  async #runScheduledSync(): Promise<void> {
    const timer = this.#timer;
    const hasSucceeded = await this.#runSync();
    // A request during the run has scheduled another one, whose result decides the next delay.
    if (timer !== this.#timer) return;
    this.#failureCount = hasSucceeded ? 0 : this.#failureCount + 1;
    this.#scheduleSync(hasSucceeded ? POLL_INTERVAL_MS : calculateRetryDelayMs(this.#failureCount));
  }
}
