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

/** `currentQuarter` is undefined once the tax year has ended. */
function describeProgress(
  quarter: PeriodIncome,
  currentQuarter: PeriodIncome | undefined,
): 'ended' | 'so far' | 'not started' {
  if (!currentQuarter || quarter.endDate < currentQuarter.endDate) return 'ended';
  return quarter === currentQuarter ? 'so far' : 'not started';
}

export function CumulativeQuarters({ quarters, currentDate }: Props): ReactNode {
  const currentQuarter = quarters.find((quarter) => currentDate <= quarter.endDate);
  return (
    <>
      <SectionHeader title="Running totals for Making Tax Digital" />
      <RowGroup>
        {quarters.map((quarter, index) => {
          const progressText = describeProgress(quarter, currentQuarter);
          return (
            <ListRow
              key={quarter.endDate}
              title={`${formatDate(quarter.startDate, 'dayMonth')} to ${formatDate(quarter.endDate, 'dayMonthYear')}`}
              subtitle={`Quarter ${index + 1} · ${progressText}`}
              trailing={
                progressText !== 'not started' && (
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
