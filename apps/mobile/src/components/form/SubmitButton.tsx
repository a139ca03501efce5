import type { ReactNode } from 'react';
import type { FormStatus } from '../../hooks/useForm.ts';
import { Button } from '../Button.tsx';
import { Notice } from '../Notice.tsx';

/** The button of `form`, below the reason for a failed submission. */
export function SubmitButton({ form, label }: { form: FormStatus; label: string }): ReactNode {
  return (
    <>
      {form.submitError !== null && <Notice tone="error" message={form.submitError} />}
      <Button label={label} onPress={form.submit} isPending={form.isSubmitting} />
    </>
  );
}
