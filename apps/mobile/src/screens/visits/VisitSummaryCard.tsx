import { spacing } from '@dog-walker/design/tokens.ts';
import { formatMiles } from '@dog-walker/domain/distance.ts';
import type { ServiceType } from '@dog-walker/domain/model/fieldSchemas.ts';
import type { RoutePoint } from '@dog-walker/domain/route/RoutePoint.ts';
import { countNights } from '@dog-walker/domain/schedule/countNights.ts';
import { formatDuration } from '@dog-walker/domain/schedule/describeSchedule.ts';
import { formatDate } from '@dog-walker/domain/time/formatDate.ts';
import { getDurationMin, getLondonDate, getLondonTime, type Interval } from '@dog-walker/domain/time/londonTime.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.tsx';
import { Figure } from '../../components/Figure.tsx';
import { RouteView } from '../../components/visits/RouteView.tsx';
import { layout } from '../../theme/layout.ts';

interface Props {
  type: ServiceType;
  interval: Interval;
  distanceM: number;
  /** Empty for a card without a map. */
  points: readonly RoutePoint[];
  mapHeight: number;
  /** A button beside the figures. */
  action?: ReactNode;
  children?: ReactNode;
}

function listFigures({ type, interval, distanceM }: Props): { value: string; caption: string }[] {
  const { start, end } = interval;
  if (type === 'sit') {
    const nightCount = countNights(interval);
    return [
      { value: formatDate(getLondonDate(start), 'dayMonth'), caption: `From ${getLondonTime(start)}` },
      { value: formatDate(getLondonDate(end), 'dayMonth'), caption: `Until ${getLondonTime(end)}` },
      { value: String(nightCount), caption: nightCount === 1 ? 'Night' : 'Nights' },
    ];
  }
  return [
    { value: getLondonTime(start), caption: 'Start' },
    { value: getLondonTime(end), caption: 'End' },
    distanceM > 0
      ? { value: formatMiles(distanceM), caption: 'Distance' }
      : { value: formatDuration(Math.max(0, getDurationMin(interval))), caption: 'Length' },
  ];
}

/** The route, the times and the distance of a visit. */
export function VisitSummaryCard(props: Props): ReactNode {
  const { points, mapHeight, action, children } = props;
  return (
    <Card style={styles.card}>
      {points.length > 1 && (
        <View style={{ height: mapHeight }}>
          <RouteView points={points} />
        </View>
      )}
      <View style={styles.content}>
        <View style={layout.tightRow}>
          <View style={[layout.wrappingRow, layout.fill]}>
            {listFigures(props).map((figure) => (
              <Figure key={figure.caption} {...figure} />
            ))}
          </View>
          {action}
        </View>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.md },
});
