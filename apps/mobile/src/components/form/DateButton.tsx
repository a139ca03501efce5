import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { formatShortDate } from '@dog-walker/domain/time/formatDate.ts';
import { useState, type ReactNode } from 'react';
import { useCurrentDate } from '../../hooks/useCurrentTime.ts';
import { DatePickerSheet } from './DatePickerSheet.tsx';
import { PickerButton } from './PickerButton.tsx';

interface Props {
  label: string;
  date: IsoDate;
  onChange: (date: IsoDate) => void;
}

export function DateButton({ label, date, onChange }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const currentDate = useCurrentDate();
  return (
    <>
      <PickerButton label={label} valueText={formatShortDate(date, currentDate)} onPress={() => setIsOpen(true)} />
      {isOpen && <DatePickerSheet title={label} date={date} onSelect={onChange} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
