import { runUndoableCommand } from '@dog-walker/mobile/data/runUndoableCommand.ts';
import { NoTargetError } from '../pickRecords.ts';

/** For the commands after which the app offers Undo. */
export async function runWithUndo(device, command, ...commandArguments) {
  device.undoLastCommand = await runUndoableCommand(device, command, ...commandArguments);
}

export async function undoCommand(_simulation, device) {
  const { undoLastCommand } = device;
  if (!undoLastCommand) throw new NoTargetError();
  device.undoLastCommand = null;
  await undoLastCommand();
}
