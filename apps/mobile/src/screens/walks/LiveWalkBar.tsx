import { radii, spacing } from '@dog-walker/design/tokens.ts';
import { formatCount } from '@dog-walker/domain/text.ts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DogAvatarStack } from '../../components/dogs/DogAvatarStack.tsx';
import { Icon } from '../../components/Icon.tsx';
import { Text } from '../../components/Text.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { formatDogNames } from '../../data/bookings/describeBooking.ts';
import { listPresentDogs } from '../../data/visits/households.ts';
import { findWalkSummary, type WalkSummary } from '../../data/walks/liveWalkQueries.ts';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { createThemedStyles } from '../../theme/createThemedStyles.ts';
import { layout } from '../../theme/layout.ts';
import { ElapsedTime } from './ElapsedTime.tsx';
import { useWalkTracking } from './useWalkTracking.ts';

function TrackedWalkBar({ summary }: { summary: WalkSummary | null }): ReactNode {
  const styles = useStyles();
  const navigation = useStackNavigation();
  useWalkTracking(summary?.walk ?? null);
  if (!summary) return null;

  const { startedAt, stoppedAt } = summary.walk;
  const isRunning = stoppedAt === null;
  const dogs = summary.households.flatMap(listPresentDogs);
  const status = isRunning ? 'Walk in progress' : 'Walk not saved yet';
  const title = dogs.length === 1 || dogs.length === 2 ? formatDogNames(dogs) : formatCount(dogs.length, 'dog');
  return (
    <View style={styles.container}>
      <Touchable
        aria-label={`${status}, ${title}`}
        onPress={() => navigation.navigate(isRunning ? 'LiveWalk' : 'WalkLog')}
        style={[layout.row, styles.bar]}
      >
        <DogAvatarStack dogs={dogs.slice(0, 2)} size={32} backgroundColor="hero" />
        <View style={layout.fill}>
          <Text variant="badge" color="accent" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {status}
          </Text>
          <Text variant="rowTitle" color="onHero" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        </View>
        {isRunning && <ElapsedTime startedAt={startedAt} variant="title" color="onHero" maxFontSizeMultiplier={1.3} />}
        <Icon icon={isRunning ? ChevronUp : ChevronRight} color="onHeroMuted" />
      </Touchable>
    </View>
  );
}

/** Shows the live walk above the tabs. It is mounted for as long as the walker is signed in, so it also drives tracking. */
export function LiveWalkBar(): ReactNode {
  const summary = useDatabaseQuery(findWalkSummary).data;
  return summary === undefined ? null : <TrackedWalkBar summary={summary} />;
}

const useStyles = createThemedStyles((colors) => ({
  container: { backgroundColor: colors.background },
  bar: {
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.hero,
  },
}));
