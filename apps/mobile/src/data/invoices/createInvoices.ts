import { sumAmountsPence } from '@dog-walker/domain/billing/calculateCharges.ts';
import { formatInvoiceNumber } from '@dog-walker/domain/billing/invoiceNumber.ts';
import type { InvoiceLine, LedgerEntry } from '@dog-walker/domain/model/billing.ts';
import { formatCount } from '@dog-walker/domain/text.ts';
import { addDays } from '@dog-walker/domain/time/calendarDate.ts';
import { groupBy, pick, sortBy, uniq } from 'es-toolkit';
import { readRowsById } from '../../database/readRows.ts';
import type { NewRow } from '../../sync/SyncedWriter.ts';
import type { CommandContext } from '../executeCommand.ts';
import { listUninvoicedEntries } from '../ledger/uninvoicedEntries.ts';
import { getWalker } from '../walker/walkerQueries.ts';
import { attachWriteOffs } from './attachWriteOffs.ts';
import { getInvoiceNumbering } from './getInvoiceNumbering.ts';
import { readVisitSnapshots, type VisitSnapshot } from './readVisitSnapshots.ts';

function buildLine(entry: LedgerEntry, visit: VisitSnapshot | undefined): InvoiceLine {
  const { id, kind, description, serviceDate, quantity, amountPence } = entry;
  const durationMin = kind === 'walk' && visit ? visit.durationMin : null;
  return { ledgerEntryId: id, kind, description, serviceDate, quantity, amountPence, durationMin };
}

/** Drafts one invoice for each client whose uninvoiced total is positive, or for `clientId` alone. */
export async function createInvoices(context: CommandContext, clientId?: string): Promise<NewRow<'invoice'>[]> {
  const { transaction, writer, currentDate } = context;
  const walker = await getWalker(transaction);
  const { nextSequenceNumber, suffix } = await getInvoiceNumbering(transaction);
  const uninvoicedEntries = await listUninvoicedEntries(transaction, clientId);
  const visitsById = await readVisitSnapshots(transaction, uninvoicedEntries);
  const entriesByClientId = groupBy(uninvoicedEntries, (entry) => entry.clientId);
  const clientsById = await readRowsById(transaction, 'client', Object.keys(entriesByClientId));

  const newInvoices = sortBy([...clientsById.values()], ['name'])
    .map((client) => ({ client, entries: entriesByClientId[client.id] ?? [] }))
    .filter(({ entries }) => sumAmountsPence(entries) > 0)
    .map(({ client, entries }, index) => ({
      id: context.createId(),
      clientId: client.id,
      number: formatInvoiceNumber(walker.invoicePrefix, nextSequenceNumber + index, suffix),
      sequenceNumber: nextSequenceNumber + index,
      issueDate: currentDate,
      dueDate: addDays(currentDate, walker.termsDays),
      totalPence: sumAmountsPence(entries),
      createdAt: context.currentTime,
      sentAt: null,
      sentVia: null,
      voidedAt: null,
      issuer: pick(walker, ['name', 'businessName', 'addressText', 'email', 'phone', 'bankText']),
      recipient: {
        ...pick(client, ['name', 'addressText']),
        dogNames: uniq(entries.flatMap((entry) => visitsById.get(entry.visitId)?.dogNames ?? [])).sort(),
      },
      lines: entries.map((entry) => buildLine(entry, visitsById.get(entry.visitId))),
    }));

  context.describeChange(`${formatCount(newInvoices.length, 'invoice')} drafted`);
  await writer.createRows('invoice', newInvoices);
  await writer.updateRows(
    'ledgerEntry',
    newInvoices.flatMap((invoice) => invoice.lines.map((line) => ({ id: line.ledgerEntryId, invoiceId: invoice.id }))),
  );
  await attachWriteOffs(context, newInvoices);
  return newInvoices;
}
