import type { Command } from '../data/executeCommand.ts';
import { runUndoableCommand } from '../data/runUndoableCommand.ts';
import { useOverlays, useRuntime } from './AppContext.ts';

type UndoableCommandRunner = <Arguments extends unknown[]>(
  message: string,
  command: Command<Arguments, unknown>,
  ...commandArguments: Arguments
) => Promise<void>;

/** Returns a function that runs a command and then shows `message` in a toast with Undo. */
export function useUndoableCommand(): UndoableCommandRunner {
  const runtime = useRuntime();
  const { showToast } = useOverlays();
  return async (message, command, ...commandArguments) => {
    const undoCommand = await runUndoableCommand(runtime, command, ...commandArguments);
    showToast({ message, action: { label: 'Undo', run: undoCommand } });
  };
}
