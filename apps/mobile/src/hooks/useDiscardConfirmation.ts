import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useOverlays } from './AppContext.ts';
import type { FormStatus } from './useForm.ts';

/** Asks before the screen closes with unsaved edits: by its button, the back gesture or Android's back button. */
export function useDiscardConfirmation(form: Pick<FormStatus, 'isDirty' | 'isSaving'>): void {
  const navigation = useNavigation();
  const { requestConfirmation } = useOverlays();

  usePreventRemove(form.isDirty, ({ data }) => {
    if (form.isSaving()) return navigation.dispatch(data.action);
    void requestConfirmation({
      title: 'Discard your changes?',
      message: 'What you’ve entered here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}
