import { spacing } from '@dog-walker/design/tokens.ts';
import { calculateRouteDistanceM } from '@dog-walker/domain/route/calculateRouteDistanceM.ts';
import type { RoutePoint } from '@dog-walker/domain/route/RoutePoint.ts';
import { formatDate } from '@dog-walker/domain/time/formatDate.ts';
import { getLondonDate, type Interval } from '@dog-walker/domain/time/londonTime.ts';
import { getGroupInterval, type VisitDraft } from '@dog-walker/domain/visits/VisitDraft.ts';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton.tsx';
import { Text } from '../../../components/Text.tsx';
import { TextButton } from '../../../components/TextButton.tsx';
import { useCurrentDate } from '../../../hooks/useCurrentTime.ts';
import { useIsNarrow } from '../../../hooks/useIsNarrow.ts';
import { VisitSummaryCard } from '../VisitSummaryCard.tsx';
import { IntervalFields } from './IntervalFields.tsx';

interface Props {
  drafts: readonly VisitDraft[];
  points: readonly RoutePoint[];
  error: string | undefined;
  onChange: (interval: Interval) => void;
}

export function VisitTimesCard({ drafts, points, error, onChange }: Props): ReactNode {
  const currentDate = useCurrentDate();
  const isNarrow = useIsNarrow();
  const [isEditing, setIsEditing] = useState(false);
  const distanceM = useMemo(() => calculateRouteDistanceM(points), [points]);
  const type = drafts[0]?.plan.type ?? 'walk';
  const interval = getGroupInterval(drafts);
  const date = getLondonDate(interval.start);
  const toggleProps = {
    icon: isEditing ? ChevronUp : Pencil,
    label: isEditing ? 'Hide times' : 'Change times',
    onPress: () => setIsEditing(!isEditing),
  };
  return (
    <VisitSummaryCard
      type={type}
      interval={interval}
      distanceM={distanceM}
      // A group needs the height for its dogs.
      points={drafts.length > 1 ? [] : points}
      mapHeight={116}
      action={!isNarrow && <IconButton {...toggleProps} />}
    >
      {type === 'walk' && date !== currentDate && (
        <Text variant="label" color="textMuted">
          {formatDate(date, 'longWeekdayDayMonth')}
        </Text>
      )}
      {(isEditing || error !== undefined) && (
        <IntervalFields type={type} interval={interval} error={error} onChange={onChange} />
      )}
      {isNarrow && (
        <View style={styles.toggle}>
          <TextButton {...toggleProps} />
        </View>
      )}
    </VisitSummaryCard>
  );
}

const styles = StyleSheet.create({ toggle: { marginVertical: -spacing.md } });
