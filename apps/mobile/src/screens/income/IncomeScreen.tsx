import { getTaxYear } from '@dog-walker/domain/income/taxYear.ts';
import { formatCount } from '@dog-walker/domain/text.ts';
import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactNode } from 'react';
import { Amount } from '../../components/Amount.tsx';
import { HeroAmount } from '../../components/billing/HeroAmount.tsx';
import { Card } from '../../components/Card.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { RowGroup } from '../../components/RowGroup.tsx';
import { RowList } from '../../components/RowList.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { SegmentedControl } from '../../components/SegmentedControl.tsx';
import { Text } from '../../components/Text.tsx';
import { getIncomeOutline, getIncomeReport, type IncomeReport } from '../../data/income/incomeQueries.ts';
import { useCurrentDate } from '../../hooks/useCurrentTime.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { layout } from '../../theme/layout.ts';
import { BreakdownRow } from './BreakdownRow.tsx';
import { CumulativeQuarters } from './CumulativeQuarters.tsx';
import { listBreakdownItems, type Breakdown } from './listBreakdownItems.ts';
import { MonthlyIncomeChart } from './MonthlyIncomeChart.tsx';
import { ShareTaxYearButton } from './ShareTaxYearButton.tsx';
import { TaxYearStepper } from './TaxYearStepper.tsx';

const breakdownOptions = [
  { value: 'month', label: 'By month' },
  { value: 'client', label: 'By client' },
  { value: 'method', label: 'By method' },
] as const;

function hasPayments(report: IncomeReport): boolean {
  return report.methodTotals.length > 0;
}

function TotalCard({ report, currentDate }: { report: IncomeReport; currentDate: IsoDate }): ReactNode {
  return (
    <Card isHero>
      <HeroAmount
        label={report.taxYear === getTaxYear(currentDate) ? 'Received so far' : 'Received'}
        amountPence={report.totalPence}
      />
      {hasPayments(report) ? (
        <MonthlyIncomeChart months={report.months} currentDate={currentDate} />
      ) : (
        <Text color="onHeroMuted">
          No payments in this tax year. Mark an invoice paid in the Ledger and it appears here, month by month.
        </Text>
      )}
    </Card>
  );
}

export function IncomeScreen(): ReactNode {
  const currentDate = useCurrentDate();
  const [taxYear, setTaxYear] = useState(getTaxYear(currentDate));
  const [breakdown, setBreakdown] = useState<Breakdown>('month');
  const reportQuery = useScreenQuery(getIncomeReport, taxYear);
  const outlineQuery = useScreenQuery(getIncomeOutline, currentDate);
  if (!reportQuery.data) return <QueryFallbackScreen query={reportQuery} />;
  if (!outlineQuery.data) return <QueryFallbackScreen query={outlineQuery} />;

  const report = reportQuery.data;
  const { forecast, ...taxYearBounds } = outlineQuery.data;
  const items = hasPayments(report) ? listBreakdownItems(report, breakdown, currentDate) : [];
  const largestAmountPence = Math.max(1, ...items.map((item) => item.amountPence));
  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title="Income" />}
      footer={<ShareTaxYearButton taxYear={report.taxYear} currentDate={currentDate} />}
    >
      <RowList
        header={
          <>
            <TaxYearStepper taxYear={report.taxYear} {...taxYearBounds} onChange={setTaxYear} />
            <TotalCard report={report} currentDate={currentDate} />
            <RowGroup>
              <ListRow
                title="Next four weeks"
                subtitle={`${formatCount(forecast.bookingCount, 'visit')} booked`}
                leading={<IconTile icon={CalendarClock} />}
                trailing={<Amount amountPence={forecast.amountPence} />}
              />
            </RowGroup>
            <CumulativeQuarters quarters={report.cumulativeQuarters} currentDate={currentDate} />
            {hasPayments(report) && (
              <>
                <SectionHeader title="Where it came from" />
                <SegmentedControl
                  label="Breakdown"
                  options={breakdownOptions}
                  value={breakdown}
                  onChange={setBreakdown}
                />
              </>
            )}
          </>
        }
        items={items}
        getKey={(item) => item.key}
        renderRow={(item) => <BreakdownRow item={item} largestAmountPence={largestAmountPence} />}
        footer={
          <Text variant="caption" color="textMuted" style={layout.centeredText}>
            Money counts on the day you received it (the cash basis), less refunds and before card fees. Write-offs
            aren’t counted. These are your figures, not tax advice.
          </Text>
        }
      />
    </Screen>
  );
}
