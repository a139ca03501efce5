import { getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import { mapValues } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';
import type { Reader } from '../../database/Database.ts';
import type { SharedFile } from '../../services/Sharing.ts';
import { decryptEntryInstructions } from '../clients/entryInstructions.ts';
import type { AppRuntime } from '../createAppRuntime.ts';
import { buildInvoicesCsv, buildLedgerEntriesCsv, buildPaymentsCsv } from './billingCsv.ts';
import { buildBusinessCsv, buildPriceListCsv } from './businessCsv.ts';
import { buildClientCsvs, type ClientCsvOptions } from './clientCsv.ts';
import { buildBookingsCsv, buildSeriesCsv, buildTimeOffCsv, buildVisitsCsv, readNames } from './scheduleCsv.ts';

/** The text of each file, by name. */
async function buildCsvFiles(reader: Reader, options: ClientCsvOptions): Promise<Record<string, string>> {
  const { currentCsv, pastCsv } = await buildClientCsvs(reader, options);
  const names = await readNames(reader);
  return {
    'clients.csv': currentCsv,
    'past-clients-and-dogs.csv': pastCsv,
    'visits.csv': await buildVisitsCsv(reader, names),
    'bookings.csv': await buildBookingsCsv(reader, names),
    'repeating-bookings.csv': await buildSeriesCsv(reader, names),
    'time-off.csv': await buildTimeOffCsv(reader, names),
    'charges.csv': await buildLedgerEntriesCsv(reader),
    'invoices.csv': await buildInvoicesCsv(reader, options.currentDate),
    'payments.csv': await buildPaymentsCsv(reader),
    'business.csv': await buildBusinessCsv(reader),
    'price-list.csv': await buildPriceListCsv(reader),
  };
}

/** One zip of CSV files. The caller must pass the device unlock before setting `includesEntryInstructions`. */
export async function buildExportArchive(
  runtime: AppRuntime,
  { includesEntryInstructions }: { includesEntryInstructions: boolean },
): Promise<SharedFile> {
  const currentTime = runtime.services.clock.getTime();
  const currentDate = getLondonDate(currentTime);
  const readEntryInstructions = includesEntryInstructions
    ? (ciphertext: string) => decryptEntryInstructions(runtime, ciphertext) ?? '(couldn’t be read on this phone)'
    : null;
  const files = await runtime.database.read((reader) => buildCsvFiles(reader, { currentDate, readEntryInstructions }));
  const bytes = zipSync(
    mapValues(files, (csv) => strToU8(csv)),
    { mtime: currentTime },
  );
  return { name: `dog-walking-records-${currentDate}.zip`, mimeType: 'application/zip', bytes };
}
