import type { ComponentProps, ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement.ts';
import type { FormStatus } from '../../hooks/useForm.ts';
import { Button } from '../Button.tsx';
import { Notice } from '../Notice.tsx';

interface Props extends Pick<ComponentProps<typeof Button>, 'label' | 'variant'> {
  form: FormStatus;
}

/** The button of `form`, below the reason for a failed submission. */
export function SubmitButton({ form, label, variant }: Props): ReactNode {
  useAnnouncement(form.submitError);
  return (
    <>
      {form.submitError !== null && <Notice tone="error" message={form.submitError} />}
      <Button label={label} variant={variant} onPress={form.submit} isPending={form.isSubmitting} />
    </>
  );
}
