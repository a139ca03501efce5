import { Mutex } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { ApiError, hasErrorCode } from '../services/api/ApiError.ts';
import { deleteUnusedPhotoFiles, listQueuedPhotoIds, uploadPhoto } from './photoTransfer.ts';
import { pullChanges } from './pullChanges.ts';
import { pushPendingOps } from './pushPendingOps.ts';
import type { SyncContext } from './SyncContext.ts';

export type SyncFailure = 'connection' | 'server' | 'storage';

interface SyncProgress {
  isSyncing: boolean;
  /** From 0 to 1. */
  downloadedFraction: number;
  /** The cause of the last attempt's failure, or null if it succeeded. */
  failure: SyncFailure | null;
}

const initialProgress: SyncProgress = { isSyncing: false, downloadedFraction: 0, failure: null };

/** Exchanges changes with the server, one run at a time. `SyncScheduler` decides when. */
export class SyncEngine {
  readonly progress = createStore<SyncProgress>(() => initialProgress);
  readonly #context: SyncContext;
  readonly #mutex = new Mutex();
  #queuedRun: Promise<boolean> | null = null;
  /** Null while the engine is disabled. */
  #abortController: AbortController | null = null;

  constructor(context: SyncContext) {
    this.#context = context;
  }

  enable(): void {
    this.#abortController ??= new AbortController();
  }

  /** Aborts the current run, and resolves once nothing more will be written to the database. */
  async disable(): Promise<void> {
    this.#abortController?.abort();
    this.#abortController = null;
    await this.#mutex.acquire();
    this.progress.setState(initialProgress);
    this.#mutex.release();
  }

  /**
   * Pushes every operation that is pending now and pulls until up to date. Resolves to whether that succeeded, and
   * never rejects. Calls made during a run share the next one.
   */
  runSync(): Promise<boolean> {
    this.#queuedRun ??= this.#runAfterCurrentRun();
    return this.#queuedRun;
  }

  async #runAfterCurrentRun(): Promise<boolean> {
    await this.#mutex.acquire();
    this.#queuedRun = null;
    try {
      if (!this.#abortController) return false;
      this.progress.setState({ isSyncing: true });
      await this.#exchangeChanges(this.#abortController.signal);
      this.progress.setState({ isSyncing: false, failure: null });
      return true;
    } catch (error) {
      if (!(error instanceof ApiError)) this.#context.services.reportError(error);
      this.progress.setState({ isSyncing: false, failure: classifyFailure(error) });
      return false;
    } finally {
      this.#mutex.release();
    }
  }

  async #exchangeChanges(signal: AbortSignal): Promise<void> {
    const reportProgress = (downloadedFraction: number): void => this.progress.setState({ downloadedFraction });
    let isUpToDate = false;
    while (!isUpToDate) {
      await pushPendingOps(this.#context, signal);
      isUpToDate = await pullChanges(this.#context, signal, reportProgress);
    }
    reportProgress(1);

    await deleteUnusedPhotoFiles(this.#context);
    for (const photoId of await this.#context.database.read(listQueuedPhotoIds)) {
      // Rows have priority over photos. The queued run continues with the remaining ones.
      if (this.#queuedRun) return;
      await uploadPhoto(this.#context, photoId, signal);
    }
  }
}

function classifyFailure(error: unknown): SyncFailure {
  if (hasErrorCode(error, 'no_connection')) return 'connection';
  return error instanceof ApiError ? 'server' : 'storage';
}
