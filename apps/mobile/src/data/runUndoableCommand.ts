import type { InverseChange } from '../sync/SyncedWriter.ts';
import type { AppRuntime } from './createAppRuntime.ts';
import type { Command, CommandContext } from './executeCommand.ts';

async function applyInverseChanges(context: CommandContext, inverseChanges: readonly InverseChange[]): Promise<void> {
  context.describeChange('Previous change undone');
  for (const { entity, changes } of [...inverseChanges].reverse()) await context.writer.updateRows(entity, [changes]);
}

/** Runs `command`, and returns a function that restores the synced fields that it changed and deletes the rows that it created. */
export async function runUndoableCommand<Arguments extends unknown[]>(
  runtime: AppRuntime,
  command: Command<Arguments, unknown>,
  ...commandArguments: Arguments
): Promise<() => Promise<void>> {
  const inverseChanges = await runtime.runCommand(async (context) => {
    await command(context, ...commandArguments);
    return context.writer.inverseChanges;
  });
  return () => runtime.runCommand(applyInverseChanges, inverseChanges);
}
