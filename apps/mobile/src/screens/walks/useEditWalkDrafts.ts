import type { DraftEdit } from '@dog-walker/domain/visits/applyDraftEdit.ts';
import { editWalkDrafts } from '../../data/walks/liveWalkCommands.ts';
import { useRuntime } from '../../hooks/AppContext.ts';
import { useShowError } from '../../hooks/useShowError.ts';

/** Returns a function that stores an edit at once. Unlike `useAction`, it drops no tap of a quick sequence. */
export function useEditWalkDrafts(): (edit: DraftEdit) => void {
  const { runCommand } = useRuntime();
  const showError = useShowError();
  return (edit) => void runCommand(editWalkDrafts, edit).catch(showError);
}
