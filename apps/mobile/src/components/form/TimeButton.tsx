import type { TimeOfDay } from '@dog-walker/domain/time/londonTime.ts';
import { useState, type ReactNode } from 'react';
import { PickerButton } from './PickerButton.tsx';
import { TimePickerSheet } from './TimePickerSheet.tsx';

interface Props {
  label: string;
  time: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
}

export function TimeButton({ label, time, onChange }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerButton label={label} valueText={time} onPress={() => setIsOpen(true)} />
      {isOpen && <TimePickerSheet title={label} time={time} onSelect={onChange} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
