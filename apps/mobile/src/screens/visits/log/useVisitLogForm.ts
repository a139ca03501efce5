import { visitLogFormSchema, type VisitLogFormValues } from '@dog-walker/domain/forms/visitLogForm.ts';
import { applyDraftEdit, type DraftEdit } from '@dog-walker/domain/visits/applyDraftEdit.ts';
import type { VisitDraft } from '@dog-walker/domain/visits/VisitDraft.ts';
import { isEqual } from 'es-toolkit';
import { useRef } from 'react';
import type { PricedHousehold } from '../../../data/visits/households.ts';
import { storeDrafts } from '../../../data/visits/storedDrafts.ts';
import { useRuntime } from '../../../hooks/AppContext.ts';
import { useForm, type Form } from '../../../hooks/useForm.ts';
import { useShowError } from '../../../hooks/useShowError.ts';

interface Options {
  households: readonly PricedHousehold[];
  /** Whether each edit is stored at once. Otherwise closing the screen asks before discarding the edits. */
  isAutosaved: boolean;
  onSubmit: (drafts: VisitDraft[]) => Promise<void>;
}

interface VisitLogFormState {
  form: Form<VisitLogFormValues>;
  /** With the edited drafts. */
  households: PricedHousehold[];
  editDrafts: (edit: DraftEdit) => void;
}

export function useVisitLogForm({ households, isAutosaved, onSubmit }: Options): VisitLogFormState {
  const { runCommand } = useRuntime();
  const showError = useShowError();
  const isSaved = useRef(false);
  const form = useForm({
    schema: visitLogFormSchema,
    initialValues: { drafts: households.map(({ draft }) => draft) },
    onSubmit: async ({ drafts }) => {
      await onSubmit(drafts);
      isSaved.current = true;
    },
  });
  // A photo arrives asynchronously, and must not overwrite what was typed in the meantime.
  const latestDrafts = useRef(form.values.drafts);

  function editDrafts(edit: DraftEdit): void {
    const previousDrafts = latestDrafts.current;
    const drafts = previousDrafts.map((draft) => applyDraftEdit(draft, edit));
    latestDrafts.current = drafts;
    form.setFields({ drafts });
    // The keyboard can report a correction as it closes. Storing it would recreate the draft that saving deleted.
    if (!isAutosaved || form.isSaving() || isSaved.current) return;
    const changedDrafts = drafts.filter((draft, index) => !isEqual(draft, previousDrafts[index]));
    runCommand(storeDrafts, changedDrafts).catch(showError);
  }

  return {
    form: { ...form, isDirty: form.isDirty && !isAutosaved },
    households: households.map((household, index) => ({
      ...household,
      draft: form.values.drafts[index] ?? household.draft,
    })),
    editDrafts,
  };
}
