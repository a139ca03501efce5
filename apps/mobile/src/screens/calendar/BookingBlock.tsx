import { spacing } from '@dog-walker/design/tokens.ts';
import { formatCount, getStreet } from '@dog-walker/domain/text.ts';
import { getLondonTime } from '@dog-walker/domain/time/londonTime.ts';
import { compact } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { formatBookingTime, getBookingTitle, listGroupDogs } from '../../components/bookings/describeBookings.ts';
import { DogAvatarStack } from '../../components/dogs/DogAvatarStack.tsx';
import { Icon } from '../../components/Icon.tsx';
import { Text } from '../../components/Text.tsx';
import { formatDogNames } from '../../data/bookings/describeBooking.ts';
import { createThemedStyles } from '../../theme/createThemedStyles.ts';
import { layout } from '../../theme/layout.ts';
import type { CalendarBlock } from './layOutBlocks.ts';

interface Props {
  block: CalendarBlock;
  top: number;
  height: number;
  isCompact: boolean;
  onPress: () => void;
}

const COMPACT_LINE_HEIGHT = 14;
const MIN_HEIGHT_FOR_DETAILS = 60;

function listCompactLines({ bookings }: CalendarBlock, height: number): string[] {
  const dogs = listGroupDogs(bookings);
  const hasRoomForNames = dogs.length <= 2 && dogs.length * COMPACT_LINE_HEIGHT + spacing.sm < height;
  return hasRoomForNames ? dogs.map((dog) => dog.name) : [formatCount(dogs.length, 'dog')];
}

function describeBlock({ bookings, start }: CalendarBlock): { title: string; details: string } {
  const [booking] = bookings;
  const dogs = listGroupDogs(bookings);
  if (!booking || bookings.length > 1)
    return { title: formatCount(dogs.length, 'dog'), details: `${getLondonTime(start)} · ${formatDogNames(dogs)}` };
  return {
    title: getBookingTitle(booking),
    details: compact([getLondonTime(start), booking.client.name, getStreet(booking.client.addressText)]).join(' · '),
  };
}

export function BookingBlock({ block, top, height, isCompact, onPress }: Props): ReactNode {
  const styles = useStyles();
  const { bookings, columnIndex, columnCount } = block;
  const dogs = listGroupDogs(bookings);
  const isCompleted = bookings.every((booking) => booking.status === 'completed');
  const color = isCompleted ? 'primary' : 'onPrimary';
  const { title, details } = describeBlock(block);

  const compactContent = listCompactLines(block, height).map((line, index) => (
    <Text
      key={index}
      variant="badge"
      color={color}
      numberOfLines={1}
      ellipsizeMode="clip"
      allowFontScaling={false}
      style={styles.compactText}
    >
      {line}
    </Text>
  ));
  const fullContent = (
    <View style={[layout.columns, styles.fullContent]}>
      <View style={layout.fill}>
        <Text variant="link" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        {height >= MIN_HEIGHT_FOR_DETAILS && (
          <Text variant="caption" color={color} numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {details}
          </Text>
        )}
      </View>
      {columnCount === 1 && (
        <DogAvatarStack
          dogs={dogs.slice(0, 4)}
          size={26}
          backgroundColor={isCompleted ? 'primaryContainer' : 'primary'}
        />
      )}
    </View>
  );

  return (
    <View
      style={[
        styles.position,
        { top, height, left: `${(columnIndex / columnCount) * 100}%`, width: `${100 / columnCount}%` },
      ]}
    >
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={compact([formatBookingTime(block.start), formatDogNames(dogs), isCompleted && 'done']).join(
          ', ',
        )}
        onPress={onPress}
        style={({ pressed }) => [styles.block, isCompleted && styles.completedBlock, pressed && styles.pressedBlock]}
      >
        {isCompact ? compactContent : fullContent}
        {isCompleted && height > 44 && (
          <View style={styles.completedMark}>
            <Icon icon={Check} color="primary" size={isCompact ? 11 : 16} />
          </View>
        )}
      </Pressable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  position: { position: 'absolute', padding: 1 },
  block: {
    height: '100%',
    paddingLeft: 3,
    paddingTop: 3,
    borderRadius: spacing.sm,
    backgroundColor: colors.primary,
    overflow: 'hidden',
  },
  completedBlock: { backgroundColor: colors.primaryContainer },
  pressedBlock: { opacity: 0.6 },
  compactText: { fontSize: 11, lineHeight: COMPACT_LINE_HEIGHT },
  fullContent: { paddingHorizontal: spacing.sm, paddingTop: 5, alignItems: 'flex-start' },
  completedMark: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
}));
