import { entityNames, type EntityName } from '@dog-walker/domain/model/entities.ts';
import type { FieldValues } from '@dog-walker/domain/sync/syncOp.ts';
import { pickWritableFields } from '@dog-walker/domain/sync/writableSchemas.ts';
import { isEqual } from 'es-toolkit';
import type { Reader } from '../database/Database.ts';
import { readRowsById } from '../database/readRows.ts';
import type { InverseChange } from '../sync/SyncedWriter.ts';
import { CommandError } from './CommandError.ts';
import type { AppRuntime } from './createAppRuntime.ts';
import type { Command, CommandContext } from './executeCommand.ts';
import { readPhotoIdsByVisitId } from './visits/visitPhotos.ts';

interface UndoRecord {
  inverseChanges: readonly InverseChange[];
  /** Taken directly after the command. */
  snapshot: Snapshot;
}

/** The rows that a command changed, and the photos of the visits among them. */
interface Snapshot {
  rows: FieldValues[];
  photoIdsByVisitId: Record<string, string[]>;
}

function listChangedIds(inverseChanges: readonly InverseChange[], entity: EntityName): string[] {
  return inverseChanges.filter((inverse) => inverse.entity === entity).map(({ changes }) => changes.id);
}

/** A sync alone can change the value of `deletedAt`, because the server clamps it to its own clock. */
function pickComparedFields(entity: EntityName, row: FieldValues): FieldValues {
  const { deletedAt, ...fields } = pickWritableFields(entity, row);
  return { ...fields, isDeleted: typeof deletedAt === 'number' };
}

async function readSnapshot(reader: Reader, inverseChanges: readonly InverseChange[]): Promise<Snapshot> {
  const rows: FieldValues[] = [];
  for (const entity of entityNames) {
    const ids = listChangedIds(inverseChanges, entity);
    const rowsById = await readRowsById(reader, entity, ids);
    rows.push(...ids.map((id) => pickComparedFields(entity, rowsById.get(id) ?? {})));
  }
  return { rows, photoIdsByVisitId: await readPhotoIdsByVisitId(reader, listChangedIds(inverseChanges, 'visit')) };
}

async function undoChanges(context: CommandContext, { inverseChanges, snapshot }: UndoRecord): Promise<void> {
  // Otherwise Undo would delete what has been added since, such as another device's notes or an invoice's entries.
  if (!isEqual(await readSnapshot(context.transaction, inverseChanges), snapshot)) {
    throw new CommandError('This has changed since, perhaps on another of your devices, so it can’t be undone.');
  }
  context.describeChange('Previous change undone');
  for (const { entity, changes } of [...inverseChanges].reverse()) await context.writer.updateRows(entity, [changes]);
}

/**
 * Runs `command`, and returns a function that restores the synced fields that it changed and deletes the rows that it
 * created. That function throws a CommandError if any of those rows has changed again.
 */
export async function runUndoableCommand<Arguments extends unknown[]>(
  runtime: AppRuntime,
  command: Command<Arguments, unknown>,
  ...commandArguments: Arguments
): Promise<() => Promise<void>> {
  const undoRecord = await runtime.runCommand(async (context): Promise<UndoRecord> => {
    await command(context, ...commandArguments);
    const { inverseChanges } = context.writer;
    return { inverseChanges, snapshot: await readSnapshot(context.transaction, inverseChanges) };
  });
  return () => runtime.runCommand(undoChanges, undoRecord);
}
