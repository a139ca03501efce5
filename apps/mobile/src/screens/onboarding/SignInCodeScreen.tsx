import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MIN } from '@dog-walker/domain/api/auth.ts';
import { formatCount } from '@dog-walker/domain/text.ts';
import { SECOND_MS } from '@dog-walker/domain/time/durations.ts';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button.tsx';
import { FieldError } from '../../components/form/FieldError.tsx';
import { PageIntro } from '../../components/PageIntro.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { Text } from '../../components/Text.tsx';
import { TextButton } from '../../components/TextButton.tsx';
import { requestSignInCode, signIn } from '../../data/session/signIn.ts';
import { useOverlays, useRuntime } from '../../hooks/AppContext.ts';
import { useAction } from '../../hooks/useAction.ts';
import { useCurrentTime } from '../../hooks/useCurrentTime.ts';
import { hasErrorCode } from '../../services/api/ApiError.ts';
import { layout } from '../../theme/layout.ts';
import { CodeInput } from './CodeInput.tsx';

const RESEND_DELAY_MS = 30 * SECOND_MS;

/** Counts down from when it is mounted. */
function ResendButton({ onResend }: { onResend: () => void }): ReactNode {
  const currentTime = useCurrentTime(SECOND_MS);
  const [sentAt] = useState(currentTime);
  const remainingSeconds = Math.ceil((sentAt + RESEND_DELAY_MS - currentTime) / SECOND_MS);
  if (remainingSeconds > 0) {
    return (
      <Text variant="caption" color="textMuted" isTabular style={layout.centeredText}>
        Nothing yet? Check your junk folder.{'\n'}You can ask again in {formatCount(remainingSeconds, 'second')}.
      </Text>
    );
  }
  return <TextButton label="Send a new code" onPress={onResend} />;
}

export function SignInCodeScreen({ route }: StaticScreenProps<{ email: string }>): ReactNode {
  const { email } = route.params;
  const runtime = useRuntime();
  const { showToast } = useOverlays();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const [resendCount, setResendCount] = useState(0);

  const verification = useAction(async (enteredCode: string) => {
    if (enteredCode.length < SIGN_IN_CODE_LENGTH) return setError(`Enter all ${SIGN_IN_CODE_LENGTH} digits`);
    try {
      await signIn(runtime, email, enteredCode);
    } catch (signInError) {
      // Without a connection the code is untested, so it stays for another try.
      if (!hasErrorCode(signInError, 'no_connection')) setCode('');
      throw signInError;
    }
  }, setError);

  function handleCodeChange(newCode: string): void {
    setCode(newCode);
    setError(undefined);
    if (newCode.length === SIGN_IN_CODE_LENGTH) verification.run(newCode);
  }

  const resend = useAction(async () => {
    await requestSignInCode(runtime, email);
    setResendCount(resendCount + 1);
    handleCodeChange('');
    showToast({ message: 'A new code is on its way.' });
  }, setError);

  return (
    <Screen
      header={<StackHeader />}
      footer={<Button label="Sign in" onPress={() => verification.run(code)} isPending={verification.isPending} />}
    >
      <PageIntro
        title="Check your email"
        subtitle={`Enter the code we sent to ${email}. It works for ${SIGN_IN_CODE_LIFETIME_MIN} minutes.`}
      />
      <CodeInput code={code} isInvalid={error !== undefined} onChange={handleCodeChange} />
      <FieldError message={error} />
      <ResendButton key={resendCount} onResend={resend.run} />
    </Screen>
  );
}
