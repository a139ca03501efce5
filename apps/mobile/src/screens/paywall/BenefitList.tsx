import { spacing } from '@dog-walker/design/tokens.ts';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Globe from 'lucide-react-native/icons/globe';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/IconTile.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';

/** For a subscriber, a benefit with a `route` opens its settings. */
const benefits = [
  { icon: InfinityIcon, title: 'Unlimited clients', subtitle: 'Take on as many as you can walk', route: null },
  { icon: Globe, title: 'Your own booking page', subtitle: 'Owners see when you’re free', route: 'BookingPage' },
  {
    icon: BellRing,
    title: 'Late invoices chased for you',
    subtitle: 'Polite reminders after 1, 7 and 14 days',
    route: null,
  },
  {
    icon: CalendarSync,
    title: 'Walks in your own calendar',
    subtitle: 'Updates while the app is closed',
    route: 'CalendarFeed',
  },
] as const;

export function BenefitList({ isSubscribed, isCompact }: { isSubscribed: boolean; isCompact: boolean }): ReactNode {
  const navigation = useStackNavigation();
  return (
    <View style={styles.rows}>
      {benefits.map(({ icon, title, subtitle, route }) => (
        <ListRow
          key={title}
          title={title}
          subtitle={subtitle}
          leading={<IconTile icon={icon} />}
          isCompact={isCompact}
          onPress={isSubscribed && route ? () => navigation.navigate(route) : undefined}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -spacing.lg } });
