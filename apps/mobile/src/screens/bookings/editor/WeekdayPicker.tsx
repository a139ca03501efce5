import { radii, spacing } from '@dog-walker/design/tokens.ts';
import { WEEKDAY_NAMES } from '@dog-walker/domain/schedule/describeSchedule.ts';
import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text.tsx';
import { Touchable } from '../../../components/Touchable.tsx';
import { createThemedStyles } from '../../../theme/createThemedStyles.ts';
import { layout } from '../../../theme/layout.ts';

export function WeekdayPicker({
  weekdays,
  onChange,
}: {
  weekdays: readonly number[];
  onChange: (weekdays: number[]) => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {WEEKDAY_NAMES.map((name, index) => {
        const isSelected = weekdays.includes(index + 1);
        return (
          <Touchable
            key={name}
            role="checkbox"
            aria-label={name}
            aria-checked={isSelected}
            hitSlop={{ top: 6, bottom: 6, left: 2, right: 2 }}
            onPress={() => onChange(xor(weekdays, [index + 1]))}
            style={[layout.centered, styles.day, isSelected && styles.selectedDay]}
          >
            <Text variant="link" color={isSelected ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.4}>
              {name.charAt(0)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  day: { flex: 1, aspectRatio: 1, borderRadius: radii.pill, backgroundColor: colors.background },
  selectedDay: { backgroundColor: colors.primary },
}));
