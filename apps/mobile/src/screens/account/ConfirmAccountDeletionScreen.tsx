import { deletionRequestSchema } from '@dog-walker/domain/api/account.ts';
import { SIGN_IN_CODE_LIFETIME_MIN } from '@dog-walker/domain/api/auth.ts';
import type { StaticScreenProps } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card.tsx';
import { SubmitButton } from '../../components/form/SubmitButton.tsx';
import { TextField } from '../../components/form/TextField.tsx';
import { Notice } from '../../components/Notice.tsx';
import { PageIntro } from '../../components/PageIntro.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { TextButton } from '../../components/TextButton.tsx';
import { deleteAccount, requestDeletionCode } from '../../data/account/deleteAccount.ts';
import { useOverlays, useRuntime } from '../../hooks/AppContext.ts';
import { useAction } from '../../hooks/useAction.ts';
import { useForm } from '../../hooks/useForm.ts';

/** Unlike at sign-in, the last digit does not submit the code: only the button does. */
export function ConfirmAccountDeletionScreen({ route }: StaticScreenProps<{ email: string }>): ReactNode {
  const runtime = useRuntime();
  const { showToast } = useOverlays();
  const form = useForm({
    schema: deletionRequestSchema,
    initialValues: { code: '' },
    onSubmit: async ({ code }) => {
      await deleteAccount(runtime, code);
      showToast({ message: 'Your account and all its records have been deleted.' });
    },
  });
  const resend = useAction(async () => {
    await requestDeletionCode(runtime);
    showToast({ message: 'A new code is on its way.' });
  });

  return (
    <Screen
      header={<StackHeader />}
      footer={<SubmitButton form={form} label="Delete my account" variant="destructive" />}
    >
      <PageIntro
        title="Last step"
        subtitle={`Enter the code we sent to ${route.params.email}. It works for ${SIGN_IN_CODE_LIFETIME_MIN} minutes.`}
      />
      <Card>
        <TextField
          label="Code from the email"
          kind="integer"
          autoComplete="one-time-code"
          autoFocus
          {...form.bindText('code')}
        />
        <Notice
          tone="warning"
          icon={TriangleAlert}
          message="This can’t be undone, and it doesn’t cancel an Autopilot subscription."
        />
      </Card>
      <TextButton label="Send a new code" onPress={resend.run} />
    </Screen>
  );
}
