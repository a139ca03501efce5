import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { Notice } from '../../components/Notice.tsx';
import { PageIntro } from '../../components/PageIntro.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { Text } from '../../components/Text.tsx';
import { requestDeletionCode } from '../../data/account/deleteAccount.ts';
import { getWalker } from '../../data/walker/walkerQueries.ts';
import { useRuntime } from '../../hooks/AppContext.ts';
import { useAction } from '../../hooks/useAction.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useIsOnline } from '../../hooks/useIsOnline.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { useSubscription } from '../../hooks/useSubscription.ts';
import { layout } from '../../theme/layout.ts';

export function DeleteAccountScreen(): ReactNode {
  const runtime = useRuntime();
  const navigation = useStackNavigation();
  const { service } = useSubscription();
  const management = useAction(() => service.openManagement());
  const isOnline = useIsOnline();
  const query = useScreenQuery(getWalker);
  const codeRequest = useAction(async (email: string) => {
    await requestDeletionCode(runtime);
    navigation.navigate('ConfirmAccountDeletion', { email });
  });
  if (!query.data) return <QueryFallbackScreen query={query} />;

  const { email, isSubscribed } = query.data;
  return (
    <Screen
      header={<StackHeader />}
      footer={
        <>
          {!isOnline && (
            <Notice tone="warning" icon={CloudOff} message="You need a connection to delete your account." />
          )}
          <Button
            label="Email me a code"
            variant="destructive"
            onPress={() => codeRequest.run(email)}
            isPending={codeRequest.isPending}
          />
        </>
      }
    >
      <PageIntro
        title="Delete your account"
        subtitle="Your clients, dogs, bookings, notes, photos and invoices are deleted for good, from your backup and your phones."
      />
      <SectionHeader title="Before you go" />
      <Card>
        <View style={layout.tightStack}>
          <Text variant="title">Export your records first</Text>
          <Text color="textMuted">You may need them for your tax return.</Text>
        </View>
        <Button
          label="Export my records"
          variant="tonal"
          icon={Download}
          onPress={() => navigation.navigate('ImportAndExport')}
        />
      </Card>
      <Card>
        <View style={layout.tightStack}>
          <Text variant="title">Cancel Autopilot separately</Text>
          <Text color={isSubscribed ? 'warning' : 'textMuted'}>
            {isSubscribed ? 'You’re subscribed, and' : 'If you subscribe,'} your app store keeps charging until you
            cancel it there.
          </Text>
        </View>
        <Button label="Open subscriptions" variant="tonal" icon={ExternalLink} onPress={management.run} />
      </Card>
      <Text variant="caption" color="textMuted" style={layout.centeredText}>
        Nothing is deleted until you enter the code we send to {email}.
      </Text>
    </Screen>
  );
}
