import type { Dog } from '@dog-walker/domain/model/client.ts';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { TimeLabels } from '../../components/bookings/describeBookings.ts';
import { HouseholdAvatar } from '../../components/dogs/HouseholdAvatar.tsx';
import { Text } from '../../components/Text.tsx';
import { useIsNarrow } from '../../hooks/useIsNarrow.ts';

const TIME_COLUMN_WIDTH = 48;

/** The time column and the avatar of a row. The member of a group has no `time`. */
export function ScheduleRowLeading({ time, dogs }: { time: TimeLabels | null; dogs: readonly Dog[] }): ReactNode {
  const isRegularWidth = !useIsNarrow();
  const hasMedicalAlert = dogs.some((dog) => dog.medicalNotes !== '');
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
      {(time === null || isRegularWidth || hasMedicalAlert) && (
        <HouseholdAvatar dogs={dogs} size={isRegularWidth ? undefined : 30} />
      )}
    </>
  );
}
