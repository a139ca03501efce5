import { calculateCharges, sumAmountsPence } from '@dog-walker/domain/billing/calculateCharges.ts';
import { summarizeIncome, type IncomeSummary } from '@dog-walker/domain/income/summarizeIncome.ts';
import { getTaxYear, getTaxYearRange, type TaxYear } from '@dog-walker/domain/income/taxYear.ts';
import type { Payment } from '@dog-walker/domain/model/billing.ts';
import { addDays, type IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { and, asc, between, desc, eq, isNull, ne, sql, type SQL } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import type { Reader } from '../../database/Database.ts';
import { invoices, payments } from '../../database/tables/billing.ts';
import { clients } from '../../database/tables/client.ts';
import { getChargeInput } from '../bookings/bookingDetails.ts';
import { listScheduledBookings } from '../bookings/bookingQueries.ts';
import { getWalker } from '../walker/walkerQueries.ts';

const FORECAST_DAY_COUNT = 28;

export interface IncomeReport extends IncomeSummary {
  taxYear: TaxYear;
  /** Largest first, deleted clients included. */
  clientTotals: { clientId: string; clientName: string | null; amountPence: number }[];
  /** Largest first. */
  methodTotals: { method: Payment['method']; amountPence: number }[];
}

export interface IncomeOutline {
  /** The bounds of the tax years that contain every payment, the first invoice and today. */
  firstTaxYear: TaxYear;
  lastTaxYear: TaxYear;
  /** The scheduled bookings of the four weeks that start today, at today's rates. */
  forecast: { bookingCount: number; amountPence: number };
}

/** A write-off settles a debt without any money. A refund is included, and is negative. */
const isIncome = and(isNull(payments.deletedAt), ne(payments.method, 'writeOff'));

export function isIncomeOfTaxYear(taxYear: TaxYear): SQL | undefined {
  const { startDate, endDate } = getTaxYearRange(taxYear);
  return and(isIncome, between(payments.paymentDate, startDate, endDate));
}

export async function getIncomeReport(reader: Reader, taxYear: TaxYear): Promise<IncomeReport> {
  const { paymentDate, clientId, method } = payments;
  const amountPence = sql<number>`sum(${payments.amountPence})`;
  const filter = isIncomeOfTaxYear(taxYear);

  const dailyTotals = await reader
    .select({ paymentDate, amountPence })
    .from(payments)
    .where(filter)
    .groupBy(paymentDate);
  const clientTotals = await reader
    .select({ clientId, clientName: clients.name, amountPence })
    .from(payments)
    .leftJoin(clients, eq(clients.id, clientId))
    .where(filter)
    .groupBy(clientId)
    .orderBy(desc(amountPence), clients.name);
  const methodTotals = await reader
    .select({ method, amountPence })
    .from(payments)
    .where(filter)
    .groupBy(method)
    .orderBy(desc(amountPence));
  return { ...summarizeIncome(dailyTotals, taxYear), taxYear, clientTotals, methodTotals };
}

/** The date of the first income in the order of `sortDirection`. */
async function findIncomeDate(reader: Reader, sortDirection: typeof asc): Promise<IsoDate | undefined> {
  const { paymentDate } = payments;
  const [row] = await reader
    .select({ paymentDate })
    .from(payments)
    .where(isIncome)
    .orderBy(sortDirection(paymentDate))
    .limit(1);
  return row?.paymentDate;
}

/** The figures that are the same whichever tax year is selected. */
export async function getIncomeOutline(reader: Reader, currentDate: IsoDate): Promise<IncomeOutline> {
  const firstIncomeDate = await findIncomeDate(reader, asc);
  const lastIncomeDate = await findIncomeDate(reader, desc);
  const [firstInvoice] = await reader
    .select({ issueDate: invoices.issueDate })
    .from(invoices)
    .orderBy(invoices.sequenceNumber, invoices.number)
    .limit(1);
  const taxYears = compact([firstIncomeDate, lastIncomeDate, firstInvoice?.issueDate, currentDate]).map(getTaxYear);

  const walker = await getWalker(reader);
  const endDate = addDays(currentDate, FORECAST_DAY_COUNT - 1);
  const bookings = await listScheduledBookings(reader, { startDate: currentDate, endDate });
  const charges = bookings.flatMap((booking) => calculateCharges(getChargeInput(booking, walker)));
  return {
    firstTaxYear: Math.min(...taxYears),
    lastTaxYear: Math.max(...taxYears),
    forecast: { bookingCount: bookings.length, amountPence: sumAmountsPence(charges) },
  };
}
