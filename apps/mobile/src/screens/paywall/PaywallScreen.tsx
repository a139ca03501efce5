import { radii, spacing } from '@dog-walker/design/tokens.ts';
import type { SubscriptionStatus } from '@dog-walker/domain/api/subscription.ts';
import { FREE_CLIENT_LIMIT } from '@dog-walker/domain/clients/clientCap.ts';
import type { Walker } from '@dog-walker/domain/model/walker.ts';
import { formatDate } from '@dog-walker/domain/time/formatDate.ts';
import { getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Globe from 'lucide-react-native/icons/globe';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { Illustration } from '../../components/Illustration.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { PageIntro } from '../../components/PageIntro.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { ToastOutlet } from '../../components/screen/ToastOutlet.tsx';
import { TextButton } from '../../components/TextButton.tsx';
import { getClientCap } from '../../data/clients/clientQueries.ts';
import { getWalker } from '../../data/walker/walkerQueries.ts';
import { useAction } from '../../hooks/useAction.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useHasLargeText } from '../../hooks/useHasLargeText.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { useSubscription } from '../../hooks/useSubscription.ts';
import { createThemedStyles } from '../../theme/createThemedStyles.ts';
import { PaywallLinks } from './PaywallLinks.tsx';
import { PurchaseActions } from './PurchaseActions.tsx';

/** For a subscriber, a benefit with a `route` opens its settings. */
const benefits = [
  { icon: InfinityIcon, title: 'Unlimited clients', subtitle: 'Take on as many as you can walk', route: null },
  {
    icon: Globe,
    title: 'Your own booking page',
    subtitle: 'Owners see when you’re free and ask',
    route: 'BookingPage',
  },
  {
    icon: BellRing,
    title: 'Late invoices chased for you',
    subtitle: 'Polite reminders after 1, 7 and 14 days',
    route: null,
  },
  {
    icon: CalendarSync,
    title: 'Walks in your own calendar',
    subtitle: 'Up to date even when the app is closed',
    route: 'CalendarFeed',
  },
] as const;

function describeSubscription({ subscriptionExpiresAt }: Walker, status: SubscriptionStatus | undefined): string {
  if (subscriptionExpiresAt === null) return '';
  const date = formatDate(getLondonDate(subscriptionExpiresAt), 'longDayMonthYear');
  if (!status?.entitlement) return `Paid up to ${date}.`;
  return status.willRenew ? `Renews on ${date}.` : `Ends on ${date}. Nothing will be deleted.`;
}

function describeOffer({ subscriptionExpiresAt }: Walker, isAtCap: boolean): string {
  if (isAtCap) return `You’ve filled your ${FREE_CLIENT_LIMIT} free client places.`;
  return subscriptionExpiresAt === null
    ? 'It keeps working while you’re out walking.'
    : 'Autopilot has ended. Your settings are saved.';
}

export function PaywallScreen(): ReactNode {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const { service, status, refreshStatus } = useSubscription();
  const isAtCap = useScreenQuery(getClientCap).data?.remainingCount === 0;
  const query = useScreenQuery(getWalker);
  const management = useAction(async () => {
    await service.openManagement();
    await refreshStatus();
  });
  const walker = query.data;
  if (!walker) return <QueryFallbackScreen query={query} />;

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="dark" />}
      <ScrollView bounces={false}>
        <Illustration style={{ height: height * (height < 700 || hasLargeText ? 0.3 : 0.38) }} />
        <View style={styles.panel}>
          <View style={styles.intro}>
            {walker.isSubscribed ? (
              <PageIntro title="You’re on Autopilot" subtitle={describeSubscription(walker, status)} />
            ) : (
              <PageIntro title="Put the admin on Autopilot" subtitle={describeOffer(walker, isAtCap)} />
            )}
          </View>
          {benefits.map(({ icon, title, subtitle, route }) => (
            <ListRow
              key={title}
              title={title}
              subtitle={subtitle}
              leading={<IconTile icon={icon} />}
              onPress={walker.isSubscribed && route ? () => navigation.navigate(route) : undefined}
            />
          ))}
        </View>
      </ScrollView>
      <ToastOutlet />
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.sm }]}>
        {walker.isSubscribed ? (
          <>
            <Button label="Done" onPress={() => navigation.goBack()} />
            <PaywallLinks>
              <TextButton label="Manage subscription" onPress={management.run} />
            </PaywallLinks>
          </>
        ) : (
          <PurchaseActions walkerId={walker.id} service={service} onSubscribed={refreshStatus} />
        )}
      </View>
      <View style={[styles.closeButton, { top: insets.top + spacing.xs }]}>
        <IconButton icon={X} label="Close" onPress={() => navigation.goBack()} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  panel: {
    marginTop: -radii.sheet,
    padding: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  intro: { padding: spacing.lg, paddingBottom: spacing.sm },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    gap: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  closeButton: { position: 'absolute', left: spacing.lg },
}));
