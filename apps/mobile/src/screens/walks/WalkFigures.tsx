import { convertToMiles } from '@dog-walker/domain/distance.ts';
import { calculateRouteDistanceM } from '@dog-walker/domain/route/calculateRouteDistanceM.ts';
import type { RoutePoint } from '@dog-walker/domain/route/RoutePoint.ts';
import { formatDuration } from '@dog-walker/domain/schedule/describeSchedule.ts';
import { MINUTE_MS, SECOND_MS } from '@dog-walker/domain/time/durations.ts';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar.tsx';
import { Text } from '../../components/Text.tsx';
import type { LiveWalk } from '../../database/tables/liveWalk.ts';
import { useCurrentTime } from '../../hooks/useCurrentTime.ts';
import { layout } from '../../theme/layout.ts';
import { ElapsedTime } from './ElapsedTime.tsx';

const PROGRESS_INTERVAL_MS = 10 * SECOND_MS;

export function WalkFigures({ walk, points }: { walk: LiveWalk; points: readonly RoutePoint[] }): ReactNode {
  const elapsedMin = (useCurrentTime(PROGRESS_INTERVAL_MS) - walk.startedAt) / MINUTE_MS;
  const overrunMin = Math.floor(elapsedMin - walk.bookedDurationMin);
  const distanceM = useMemo(() => calculateRouteDistanceM(points), [points]);
  const bookedText = formatDuration(walk.bookedDurationMin);
  return (
    <>
      <View style={layout.columns}>
        <View accessible style={layout.fill}>
          <ElapsedTime startedAt={walk.startedAt} variant="figureLarge" maxFontSizeMultiplier={1.1} />
          <Text variant="caption" color={overrunMin > 0 ? 'warning' : 'textMuted'}>
            {overrunMin > 0 ? `${formatDuration(overrunMin)} over ${bookedText}` : `of ${bookedText}`}
          </Text>
        </View>
        <View accessible style={styles.distance}>
          <Text variant="figureLarge" isTabular maxFontSizeMultiplier={1.1}>
            {convertToMiles(distanceM).toFixed(2)}
          </Text>
          <Text variant="caption" color="textMuted">
            miles
          </Text>
        </View>
      </View>
      <ProgressBar fraction={elapsedMin / walk.bookedDurationMin} label="Booked time used" />
    </>
  );
}

const styles = StyleSheet.create({ distance: { alignItems: 'flex-end' } });
