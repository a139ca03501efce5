import type { ServiceType } from '@dog-walker/domain/model/fieldSchemas.ts';
import { addDays, countDaysBetween, type IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { getLondonDate, getLondonInstant, getLondonTime, type Interval } from '@dog-walker/domain/time/londonTime.ts';
import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import { DateButton } from '../../../components/form/DateButton.tsx';
import { PickerRow } from '../../../components/form/PickerRow.tsx';
import { TimeButton } from '../../../components/form/TimeButton.tsx';

interface Props {
  type: ServiceType;
  interval: Interval;
  error: string | undefined;
  onChange: (interval: Interval) => void;
}

export function IntervalFields({ type, interval: { start, end }, error, onChange }: Props): ReactNode {
  const startDate = getLondonDate(start);
  const endDate = getLondonDate(end);

  function changeStartDate(date: IsoDate): void {
    // A walk moves as a whole. A sit keeps its end.
    const movedEnd = getLondonInstant(addDays(date, countDaysBetween(startDate, endDate)), getLondonTime(end));
    onChange({ start: getLondonInstant(date, getLondonTime(start)), end: type === 'walk' ? movedEnd : end });
  }

  return (
    <>
      <Divider bold />
      <PickerRow label="Start">
        <DateButton label="Start date" date={startDate} onChange={changeStartDate} />
        <TimeButton
          label="Start time"
          time={getLondonTime(start)}
          onChange={(time) => onChange({ start: getLondonInstant(startDate, time), end })}
        />
      </PickerRow>
      <PickerRow label="End" error={error}>
        <DateButton
          label="End date"
          date={endDate}
          onChange={(date) => onChange({ start, end: getLondonInstant(date, getLondonTime(end)) })}
        />
        <TimeButton
          label="End time"
          time={getLondonTime(end)}
          onChange={(time) => onChange({ start, end: getLondonInstant(endDate, time) })}
        />
      </PickerRow>
    </>
  );
}
