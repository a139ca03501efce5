import { codeRequestSchema } from '@dog-walker/domain/api/auth.ts';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card.tsx';
import { SubmitButton } from '../../components/form/SubmitButton.tsx';
import { TextField } from '../../components/form/TextField.tsx';
import { PageIntro } from '../../components/PageIntro.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { requestSignInCode } from '../../data/session/signIn.ts';
import { useOverlays, useRuntime } from '../../hooks/AppContext.ts';
import { useForm } from '../../hooks/useForm.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';

/** `revokedEmail` is the account whose data is still on this device after a revocation. */
type Props = StaticScreenProps<{ revokedEmail?: string }>;

export function SignInEmailScreen({ route }: Props): ReactNode {
  const { revokedEmail } = route.params;
  const runtime = useRuntime();
  const navigation = useStackNavigation();
  const { requestConfirmation } = useOverlays();

  const confirmAccountChange = (): Promise<boolean> =>
    requestConfirmation({
      title: 'Replace the records on this phone?',
      message: `This phone holds the records of ${revokedEmail}. Signing in as someone else removes them, including anything not backed up.`,
      confirmLabel: 'Replace them',
    });

  const form = useForm({
    schema: codeRequestSchema,
    initialValues: { email: revokedEmail ?? '' },
    onSubmit: async ({ email }) => {
      if (revokedEmail && email !== revokedEmail && !(await confirmAccountChange())) return;
      await requestSignInCode(runtime, email);
      navigation.navigate('SignInCode', { email });
    },
  });

  return (
    <Screen header={<StackHeader />} footer={<SubmitButton form={form} label="Email me a code" />}>
      <PageIntro
        title="What’s your email?"
        subtitle="We’ll send you a six-digit code. If you’re new, this also creates your account."
      />
      <Card>
        <TextField
          label="Email address"
          kind="email"
          autoComplete="email"
          autoFocus
          enterKeyHint="send"
          onSubmitEditing={() => form.submit()}
          {...form.bindText('email')}
        />
      </Card>
    </Screen>
  );
}
