import type { Dog } from '@dog-walker/domain/model/client.ts';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { TimeLabels } from '../../components/bookings/describeBookings.ts';
import { HouseholdAvatar } from '../../components/dogs/HouseholdAvatar.tsx';
import { Text } from '../../components/Text.tsx';
import { useIsNarrow } from '../../hooks/useIsNarrow.ts';

const TIME_COLUMN_WIDTH = 48;

interface Props {
  /** Null for the member of an expanded group. */
  time: TimeLabels | null;
  dogs: readonly Dog[];
  hasAvatar?: boolean;
}

/** The time column and the avatar of a row. */
export function ScheduleRowLeading({ time, dogs, hasAvatar = true }: Props): ReactNode {
  const isRegularWidth = !useIsNarrow();
  const { fontScale } = useWindowDimensions();
  return (
    <>
      {(time !== null || isRegularWidth) && (
        <View style={{ minWidth: TIME_COLUMN_WIDTH * Math.min(fontScale, 2) }}>
          <Text variant="rowTitle" isTabular>
            {time?.primary}
          </Text>
          <Text variant="caption" color="textMuted">
            {time?.secondary}
          </Text>
        </View>
      )}
      {hasAvatar && <HouseholdAvatar dogs={dogs} size={isRegularWidth ? undefined : 30} />}
    </>
  );
}
