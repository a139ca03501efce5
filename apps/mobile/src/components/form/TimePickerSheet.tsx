import { MIN_TOUCH_TARGET, radii, spacing } from '@dog-walker/design/tokens.ts';
import type { TimeOfDay } from '@dog-walker/domain/time/londonTime.ts';
import { formatMinuteOfDay, getMinuteOfDay } from '@dog-walker/domain/time/minuteOfDay.ts';
import { chunk, clamp, range } from 'es-toolkit';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles.ts';
import { layout } from '../../theme/layout.ts';
import { Button } from '../Button.tsx';
import { Sheet } from '../Sheet.tsx';
import { Text } from '../Text.tsx';
import { Touchable } from '../Touchable.tsx';

interface Props {
  title: string;
  time: TimeOfDay;
  onSelect: (time: TimeOfDay) => void;
  onDismiss: () => void;
}

interface GridProps {
  label: string;
  values: readonly number[];
  selectedValue: number;
  onSelect: (value: number) => void;
}

const COLUMN_COUNT = 6;
const LAST_MINUTE_OF_DAY = 24 * 60 - 1;

function NumberGrid({ label, values, selectedValue, onSelect }: GridProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={layout.tightStack}>
      <Text aria-hidden variant="label" color="textMuted">
        {label}
      </Text>
      {chunk(values, COLUMN_COUNT).map((rowValues, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {rowValues.map((value) => (
            <Touchable
              key={value}
              role="radio"
              aria-label={`${label} ${value}`}
              aria-checked={value === selectedValue}
              onPress={() => onSelect(value)}
              style={[layout.centered, styles.cell, value === selectedValue && styles.selectedCell]}
            >
              <Text
                variant="rowTitle"
                color={value === selectedValue ? 'onPrimary' : 'text'}
                isTabular
                maxFontSizeMultiplier={1.6}
              >
                {String(value).padStart(2, '0')}
              </Text>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

/** Grids, because the clock face of react-native-paper-dates cannot be operated with a screen reader. */
export function TimePickerSheet({ title, time, onSelect, onDismiss }: Props): ReactNode {
  const [minuteOfDay, setMinuteOfDay] = useState(getMinuteOfDay(time));
  const hour = Math.floor(minuteOfDay / 60);
  const minute = minuteOfDay % 60;
  const addMinutes = (offsetMin: number): void => setMinuteOfDay(clamp(minuteOfDay + offsetMin, 0, LAST_MINUTE_OF_DAY));

  function confirmTime(): void {
    onSelect(formatMinuteOfDay(minuteOfDay));
    onDismiss();
  }

  const footer = (
    <View style={layout.tightRow}>
      <Button label="One minute earlier" variant="neutral" icon={Minus} isIconOnly onPress={() => addMinutes(-1)} />
      <Button label={`Set to ${formatMinuteOfDay(minuteOfDay)}`} onPress={confirmTime} style={layout.fill} />
      <Button label="One minute later" variant="neutral" icon={Plus} isIconOnly onPress={() => addMinutes(1)} />
    </View>
  );
  return (
    <Sheet title={title} onDismiss={onDismiss} footer={footer}>
      <NumberGrid
        label="Hour"
        values={range(24)}
        selectedValue={hour}
        onSelect={(newHour) => setMinuteOfDay(newHour * 60 + minute)}
      />
      <NumberGrid
        label="Minute"
        values={range(0, 60, 5)}
        selectedValue={minute}
        onSelect={(newMinute) => setMinuteOfDay(hour * 60 + newMinute)}
      />
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  cell: { flex: 1, minHeight: MIN_TOUCH_TARGET, borderRadius: radii.tile, backgroundColor: colors.background },
  selectedCell: { backgroundColor: colors.primary },
}));
