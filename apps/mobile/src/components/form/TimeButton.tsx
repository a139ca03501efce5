import type { TimeOfDay } from '@dog-walker/domain/time/londonTime.ts';
import { formatMinuteOfDay, getMinuteOfDay } from '@dog-walker/domain/time/minuteOfDay.ts';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { TimePicker } from 'react-native-paper-dates';
import { layout } from '../../theme/layout.ts';
import { Button } from '../Button.tsx';
import { Sheet } from '../Sheet.tsx';
import { PickerButton } from './PickerButton.tsx';

interface Props {
  label: string;
  time: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
}

function TimePickerSheet({ label, time, onChange, onDismiss }: Props & { onDismiss: () => void }): ReactNode {
  const [minuteOfDay, setMinuteOfDay] = useState(getMinuteOfDay(time));
  const [focusedUnit, setFocusedUnit] = useState<'hours' | 'minutes'>('hours');

  function confirmTime(): void {
    onChange(formatMinuteOfDay(minuteOfDay));
    onDismiss();
  }

  return (
    <Sheet
      title={label}
      onDismiss={onDismiss}
      footer={<Button label={`Set to ${formatMinuteOfDay(minuteOfDay)}`} onPress={confirmTime} />}
    >
      <View style={layout.centered}>
        <TimePicker
          locale="en-GB"
          use24HourClock
          inputType="picker"
          inputFontSize={44}
          focused={focusedUnit}
          hours={Math.floor(minuteOfDay / 60)}
          minutes={minuteOfDay % 60}
          onFocusInput={setFocusedUnit}
          onChange={({ hours, minutes, focused }) => {
            setMinuteOfDay((hours % 24) * 60 + minutes);
            if (focused) setFocusedUnit(focused);
          }}
        />
      </View>
    </Sheet>
  );
}

export function TimeButton(props: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerButton label={props.label} valueText={props.time} onPress={() => setIsOpen(true)} />
      {isOpen && <TimePickerSheet {...props} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
