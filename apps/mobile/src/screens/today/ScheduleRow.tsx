import { spacing } from '@dog-walker/design/tokens.ts';
import { hasMedicalNotes } from '@dog-walker/domain/clients/hasMedicalNotes.ts';
import type { Dog } from '@dog-walker/domain/model/client.ts';
import { compact } from 'es-toolkit';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, type BadgeProps } from '../../components/Badge.tsx';
import { type TimeLabels } from '../../components/bookings/describeBookings.ts';
import { MedicalMarker } from '../../components/dogs/MedicalMarker.tsx';
import { Icon } from '../../components/Icon.tsx';
import { RowTitle } from '../../components/RowTitle.tsx';
import { SwipeableRow, type SwipeAction } from '../../components/SwipeableRow.tsx';
import { Text } from '../../components/Text.tsx';
import { useHasLargeText } from '../../hooks/useHasLargeText.ts';
import { useIsNarrow } from '../../hooks/useIsNarrow.ts';
import { layout } from '../../theme/layout.ts';
import { ScheduleRowLeading } from './ScheduleRowLeading.tsx';

interface Props {
  /** Null for the member of an expanded group. */
  time: TimeLabels | null;
  title: string;
  subtitle: string;
  dogs: readonly Dog[];
  badge: BadgeProps;
  /** Defined for a row that can be selected. */
  isSelected?: boolean;
  /** Defined for a group. */
  isExpanded?: boolean;
  swipeActions: readonly SwipeAction[];
  onPress: () => void;
}

export function ScheduleRow({
  time,
  title,
  subtitle,
  dogs,
  badge,
  isSelected,
  isExpanded,
  swipeActions,
  onPress,
}: Props): ReactNode {
  const hasLargeText = useHasLargeText();
  const isStatusStacked = hasLargeText && isSelected === undefined;
  const hasMedicalAlert = dogs.some(hasMedicalNotes);
  const hasAvatar = !useIsNarrow() || time === null;
  const status =
    isSelected === undefined ? (
      <Badge {...badge} />
    ) : (
      <Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? 'primary' : 'textMuted'} size={26} />
    );

  return (
    <SwipeableRow
      label={compact([time?.primary, title, subtitle, hasMedicalAlert && 'medical alert', badge.label]).join(', ')}
      state={{ selected: isSelected, expanded: isExpanded }}
      actions={swipeActions}
      onPress={onPress}
    >
      <View style={[layout.row, styles.row]}>
        <ScheduleRowLeading time={time} dogs={dogs} hasAvatar={hasAvatar} />
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <View style={layout.shrink}>
              <RowTitle title={title} isExpanded={isExpanded} />
            </View>
            {hasMedicalAlert && !hasAvatar && <MedicalMarker />}
          </View>
          <Text variant="caption" color="textMuted" numberOfLines={hasLargeText ? 3 : 2} style={styles.subtitle}>
            {subtitle}
          </Text>
          {isStatusStacked && status}
        </View>
        {!isStatusStacked && status}
      </View>
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64, paddingHorizontal: spacing.lg, paddingVertical: 10 },
  text: { flex: 1, alignItems: 'flex-start' },
  subtitle: { maxWidth: '100%' },
  titleRow: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
