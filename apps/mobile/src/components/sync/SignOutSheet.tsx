import { formatCount } from '@dog-walker/domain/text.ts';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { listSignOutLosses } from '../../data/session/listSignOutLosses.ts';
import { signOut } from '../../data/session/signOut.ts';
import { useRuntime } from '../../hooks/AppContext.ts';
import { useAction } from '../../hooks/useAction.ts';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery.ts';
import { layout } from '../../theme/layout.ts';
import { Button } from '../Button.tsx';
import { Icon } from '../Icon.tsx';
import { Notice } from '../Notice.tsx';
import { Sheet } from '../Sheet.tsx';
import { Text } from '../Text.tsx';

const MAX_LISTED_COUNT = 30;

export function SignOutSheet({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const runtime = useRuntime();
  const losses = useDatabaseQuery(listSignOutLosses).data;
  const signOutAction = useAction(() => signOut(runtime));
  if (!losses) return null;

  // The sheet stays during the sign-out, because the wipe would delete anything entered behind it.
  const dismissSheet = (): void => (signOutAction.isPending ? undefined : onDismiss());
  const footer = (
    <>
      <Button
        label={losses.length > 0 ? 'Sign out and lose changes' : 'Sign out'}
        variant="destructive"
        onPress={signOutAction.run}
        isPending={signOutAction.isPending}
      />
      <Button label="Stay signed in" variant="neutral" onPress={dismissSheet} />
    </>
  );
  return (
    <Sheet title="Sign out?" onDismiss={dismissSheet} footer={footer}>
      <Text color="textMuted">
        This removes your records from this phone. You’ll need a connection to sign in and get them back.
      </Text>
      {losses.length > 0 && (
        <Notice
          tone="error"
          message={`${formatCount(losses.length, 'change hasn’t', 'changes haven’t')} been backed up and will be lost`}
        />
      )}
      {losses.slice(0, MAX_LISTED_COUNT).map((description, index) => (
        <View key={index} style={layout.row}>
          <Icon icon={CloudOff} color="textMuted" size={18} />
          <Text style={layout.fill}>{description}</Text>
        </View>
      ))}
      {losses.length > MAX_LISTED_COUNT && <Text color="textMuted">and {losses.length - MAX_LISTED_COUNT} more</Text>}
    </Sheet>
  );
}
