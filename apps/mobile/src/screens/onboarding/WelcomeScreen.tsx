import { illustrationColors } from '@dog-walker/design/illustration.ts';
import { spacing } from '@dog-walker/design/tokens.ts';
import { FREE_CLIENT_LIMIT } from '@dog-walker/domain/clients/clientCap.ts';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button.tsx';
import { Illustration } from '../../components/Illustration.tsx';
import { Notice } from '../../components/Notice.tsx';
import { ToastOutlet } from '../../components/screen/ToastOutlet.tsx';
import { Text } from '../../components/Text.tsx';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { useWipeDeletedAccount } from '../../hooks/useWipeDeletedAccount.ts';
import { findSyncState } from '../../sync/syncState.ts';
import { layout } from '../../theme/layout.ts';

const MIN_POSTER_WIDTH = 380;

export function WelcomeScreen(): ReactNode {
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const revokedEmail = useScreenQuery(findSyncState).data?.email;
  useWipeDeletedAccount(revokedEmail);

  return (
    <ScrollView
      bounces={false}
      style={styles.screen}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
    >
      {useIsFocused() && <StatusBar style="dark" />}
      <Illustration style={styles.illustration} />
      <View style={styles.introduction}>
        <Text role="heading" variant={width / fontScale < MIN_POSTER_WIDTH ? 'display' : 'poster'} color="onHero">
          More walking.{'\n'}Less paperwork.
        </Text>
        <Text variant="input" color="onHeroMuted">
          Your diary, walk notes and invoices in one place, with or without signal.
        </Text>
      </View>
      <ToastOutlet />
      <View style={styles.actions}>
        {revokedEmail !== undefined && (
          <Notice
            tone="warning"
            message={`This phone was signed out. Sign in as ${revokedEmail} to carry on where you left off.`}
          />
        )}
        <Button
          label="Sign in with email"
          variant="accent"
          onPress={() => navigation.navigate('SignInEmail', { revokedEmail })}
        />
        <Text variant="caption" color="onHeroMuted" style={layout.centeredText}>
          Free for up to {FREE_CLIENT_LIMIT} clients. No password needed.
        </Text>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: illustrationColors.ground },
  content: { flexGrow: 1 },
  illustration: { flexGrow: 5, minHeight: 220 },
  // Overlaps the anti-aliased edge of the illustration.
  introduction: {
    marginTop: -2,
    backgroundColor: illustrationColors.ground,
    flexGrow: 1,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
    gap: spacing.md,
  },
  actions: { paddingHorizontal: spacing.xxl, gap: spacing.md },
});
