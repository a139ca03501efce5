import { getTaxYearRange, type TaxYear } from '@dog-walker/domain/income/taxYear.ts';
import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { between } from 'drizzle-orm';
import { strToU8 } from 'fflate';
import type { Reader } from '../../database/Database.ts';
import { invoices } from '../../database/tables/billing.ts';
import type { SharedFile } from '../../services/Sharing.ts';
import { isIncomeOfTaxYear } from '../income/incomeQueries.ts';
import { buildInvoicesCsv, buildPaymentsCsv } from './billingCsv.ts';

function buildCsvFile(baseName: string, taxYear: TaxYear, csv: string): SharedFile {
  return { name: `${baseName}-${taxYear}-${taxYear + 1}.csv`, mimeType: 'text/csv', bytes: strToU8(csv) };
}

/** The amounts add up to the total of `getIncomeReport`. */
export async function buildTaxYearPaymentsFile(reader: Reader, taxYear: TaxYear): Promise<SharedFile> {
  return buildCsvFile('payments', taxYear, await buildPaymentsCsv(reader, isIncomeOfTaxYear(taxYear)));
}

export async function buildTaxYearInvoicesFile(
  reader: Reader,
  taxYear: TaxYear,
  currentDate: IsoDate,
): Promise<SharedFile> {
  const { startDate, endDate } = getTaxYearRange(taxYear);
  const csv = await buildInvoicesCsv(reader, currentDate, between(invoices.issueDate, startDate, endDate));
  return buildCsvFile('invoices', taxYear, csv);
}
