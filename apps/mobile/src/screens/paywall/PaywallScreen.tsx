import { radii, spacing } from '@dog-walker/design/tokens.ts';
import { FREE_CLIENT_LIMIT } from '@dog-walker/domain/clients/clientCap.ts';
import { StatusBar } from 'expo-status-bar';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Globe from 'lucide-react-native/icons/globe';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { Illustration } from '../../components/Illustration.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { PageIntro } from '../../components/PageIntro.tsx';
import { getClientCap } from '../../data/clients/clientQueries.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { createThemedStyles } from '../../theme/createThemedStyles.ts';

const benefits = [
  { icon: InfinityIcon, title: 'Unlimited clients', subtitle: 'Take on as many as you can walk' },
  { icon: Globe, title: 'Your own booking page', subtitle: 'Owners see when you’re free and ask' },
  { icon: BellRing, title: 'Late invoices chased for you', subtitle: 'Polite reminders after 1, 7 and 14 days' },
  { icon: CalendarSync, title: 'Walks in your own calendar', subtitle: 'Up to date even when the app is closed' },
];

export function PaywallScreen(): ReactNode {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  const illustrationHeight = useWindowDimensions().height * 0.38;
  const isAtCap = useScreenQuery(getClientCap).data?.remainingCount === 0;

  return (
    <View style={styles.screen}>
      <StatusBar style="dark" />
      <ScrollView bounces={false} contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <Illustration style={{ height: illustrationHeight }} />
        <View style={styles.panel}>
          <View style={styles.intro}>
            <PageIntro
              title="Put the admin on Autopilot"
              subtitle={
                isAtCap
                  ? `You’ve filled your ${FREE_CLIENT_LIMIT} free client places.`
                  : 'It keeps working while you’re out walking.'
              }
            />
          </View>
          {benefits.map(({ icon, title, subtitle }) => (
            <ListRow key={title} title={title} subtitle={subtitle} leading={<IconTile icon={icon} />} />
          ))}
        </View>
      </ScrollView>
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
  closeButton: { position: 'absolute', left: spacing.lg },
}));
