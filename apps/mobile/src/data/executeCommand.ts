import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { getLondonDate, type EpochMs } from '@dog-walker/domain/time/londonTime.ts';
import type { Transaction } from '../database/Database.ts';
import type { SyncContext } from '../sync/SyncContext.ts';
import { SyncedWriter } from '../sync/SyncedWriter.ts';
import { enqueueSyncOps } from '../sync/syncOpQueue.ts';
import { calculateWriteTime, getSyncState, updateSyncState } from '../sync/syncState.ts';

export interface CommandContext {
  /** For reading, and for writing tables that do not sync. */
  transaction: Transaction;
  writer: SyncedWriter;
  currentTime: EpochMs;
  currentDate: IsoDate;
  createId: () => string;
  /** Names the change under Backup, in a walker's words. When commands call each other, the first name is kept. */
  describeChange: (description: string) => void;
}

export type Command<Arguments extends unknown[], Result> = (
  context: CommandContext,
  ...commandArguments: Arguments
) => Promise<Result>;

/** Commits the rows that `command` writes together with their SyncOps, or nothing if it throws. */
export function executeCommand<Result>(
  { database, services, createId }: SyncContext,
  command: Command<[], Result>,
): Promise<Result> {
  return database.write(async (transaction) => {
    const currentTime = services.clock.getTime();
    const writeTime = calculateWriteTime(await getSyncState(transaction), currentTime);
    const writer = new SyncedWriter(transaction, writeTime);
    const descriptions: string[] = [];

    const result = await command({
      transaction,
      writer,
      currentTime,
      currentDate: getLondonDate(currentTime),
      createId,
      describeChange: (description) => descriptions.push(description),
    });
    if (writer.recordedOps.length === 0) return result;

    const [changeDescription] = descriptions;
    if (!changeDescription) throw new Error('A command that writes synced rows must call describeChange');
    const changeId = createId();
    const newOps = writer.recordedOps.map((syncOp) => ({ ...syncOp, changeId, changeDescription }));
    await enqueueSyncOps(transaction, newOps, createId);
    await updateSyncState(transaction, { latestSeenAt: writeTime });
    return result;
  });
}
