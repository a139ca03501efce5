import type { PeriodIncome } from '@dog-walker/domain/income/summarizeIncome.ts';
import { formatPence } from '@dog-walker/domain/money.ts';
import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { formatDate } from '@dog-walker/domain/time/formatDate.ts';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow.tsx';
import { RowGroup } from '../../components/RowGroup.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { Text } from '../../components/Text.tsx';

interface Props {
  quarters: readonly PeriodIncome[];
  currentDate: IsoDate;
}

export function CumulativeQuarters({ quarters, currentDate }: Props): ReactNode {
  const currentQuarter = quarters.find((quarter) => currentDate <= quarter.endDate);
  return (
    <>
      <SectionHeader title="Running totals for Making Tax Digital" />
      <RowGroup>
        {quarters.map((quarter, index) => {
          const isFuture = currentDate <= quarter.endDate && quarter !== currentQuarter;
          const progressText = quarter === currentQuarter ? 'so far' : 'ended';
          return (
            <ListRow
              key={quarter.endDate}
              title={`${formatDate(quarter.startDate, 'dayMonth')} to ${formatDate(quarter.endDate, 'dayMonthYear')}`}
              subtitle={`Quarter ${index + 1} · ${isFuture ? 'not started' : progressText}`}
              trailing={
                !isFuture && (
                  <Text variant="rowTitle" isTabular>
                    {formatPence(quarter.amountPence)}
                  </Text>
                )
              }
            />
          );
        })}
      </RowGroup>
    </>
  );
}
