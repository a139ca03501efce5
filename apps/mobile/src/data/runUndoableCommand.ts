import { entityNames } from '@dog-walker/domain/model/entities.ts';
import type { FieldValues } from '@dog-walker/domain/sync/syncOp.ts';
import { pickWritableFields } from '@dog-walker/domain/sync/writableSchemas.ts';
import { isEqual } from 'es-toolkit';
import type { Reader } from '../database/Database.ts';
import { readRowsById } from '../database/readRows.ts';
import type { InverseChange } from '../sync/SyncedWriter.ts';
import { CommandError } from './CommandError.ts';
import type { AppRuntime } from './createAppRuntime.ts';
import type { Command, CommandContext } from './executeCommand.ts';

interface UndoRecord {
  inverseChanges: readonly InverseChange[];
  /** The rows of `inverseChanges`, as the command left them. */
  expectedRows: FieldValues[];
}

async function readChangedRows(reader: Reader, inverseChanges: readonly InverseChange[]): Promise<FieldValues[]> {
  const changedRows: FieldValues[] = [];
  for (const entity of entityNames) {
    const ids = inverseChanges.filter((inverse) => inverse.entity === entity).map(({ changes }) => changes.id);
    const rowsById = await readRowsById(reader, entity, ids);
    changedRows.push(...ids.map((id) => pickWritableFields(entity, rowsById.get(id) ?? {})));
  }
  return changedRows;
}

async function undoChanges(context: CommandContext, { inverseChanges, expectedRows }: UndoRecord): Promise<void> {
  // Otherwise Undo would delete what has been added since, such as another device's notes or an invoice's entries.
  if (!isEqual(await readChangedRows(context.transaction, inverseChanges), expectedRows)) {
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
    return { inverseChanges, expectedRows: await readChangedRows(context.transaction, inverseChanges) };
  });
  return () => runtime.runCommand(undoChanges, undoRecord);
}
