import { DAY_MS } from '@dog-walker/domain/time/durations.ts';
import { getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import { FakeClock } from '@dog-walker/fakes/FakeClock.ts';
import { listClients } from '@dog-walker/mobile/data/clients/clientQueries.ts';
import type { AppRuntime } from '@dog-walker/mobile/data/createAppRuntime.ts';
import { createInvoices } from '@dog-walker/mobile/data/invoices/createInvoices.ts';
import { markInvoiceSent } from '@dog-walker/mobile/data/invoices/invoiceCommands.ts';
import { createManualEntry } from '@dog-walker/mobile/data/ledger/manualEntryCommands.ts';
import { createOnboardingUrl } from '@dog-walker/mobile/data/payments/cardPaymentRequests.ts';
import { markInvoicePaid } from '@dog-walker/mobile/data/payments/markInvoicePaid.ts';
import { recordPayment } from '@dog-walker/mobile/data/payments/paymentCommands.ts';
import type { NewRow } from '@dog-walker/mobile/sync/SyncedWriter.ts';
import { demoClients, type DemoClientKey } from './demoBusiness.ts';
import { seedVisits } from './seedVisits.ts';

type DemoInvoice = NewRow<'invoice'>;

function isAddressedTo(invoice: DemoInvoice, keys: readonly DemoClientKey[]): boolean {
  return keys.some((key) => demoClients[key].name === invoice.recipient.name);
}

async function getClientId({ database }: AppRuntime, key: DemoClientKey): Promise<string> {
  const client = (await database.read(listClients)).find(({ name }) => name === demoClients[key].name);
  if (!client) throw new Error(`Demo client ${key} has not been seeded`);
  return client.id;
}

async function sendNewInvoices({ runCommand }: AppRuntime): Promise<DemoInvoice[]> {
  const invoices = await runCommand(createInvoices);
  for (const invoice of invoices) {
    await runCommand(markInvoiceSent, invoice.id, isAddressedTo(invoice, ['tom']) ? 'whatsapp' : 'email');
  }
  return invoices;
}

async function payInvoicesExcept(
  { runCommand }: AppRuntime,
  invoices: readonly DemoInvoice[],
  unpaidKeys: readonly DemoClientKey[],
): Promise<void> {
  for (const invoice of invoices.filter((candidate) => !isAddressedTo(candidate, unpaidKeys))) {
    await runCommand(markInvoicePaid, invoice.id, isAddressedTo(invoice, ['tom', 'sian']) ? 'cash' : 'bankTransfer');
  }
}

/** Submits the form on the fake provider's onboarding page. */
async function enableCardPayments({ apiClient, services }: AppRuntime): Promise<void> {
  await services.fetch(await createOnboardingUrl(apiClient), { method: 'POST' });
}

/**
 * Replays the past weeks' visits, invoice runs and payments, and leaves `clock` at the time that it had. Priya ends up
 * overdue, George part-paid, Hannah unpaid and Siân in credit, and the last week is uninvoiced.
 */
export async function seedBillingHistory(runtime: AppRuntime, clock: FakeClock): Promise<void> {
  const { runCommand } = runtime;
  const currentTime = clock.getTime();
  async function replayUntil(ageInDays: number): Promise<void> {
    clock.setTime(currentTime - ageInDays * DAY_MS);
    await seedVisits(runtime, clock.getTime());
  }

  await enableCardPayments(runtime);
  await replayUntil(21);
  const earlierInvoices = await sendNewInvoices(runtime);

  await replayUntil(16);
  await payInvoicesExcept(runtime, earlierInvoices, ['priya']);
  await runCommand(recordPayment, { clientId: await getClientId(runtime, 'sian'), amountPence: 6000, method: 'cash' });
  await runCommand(createManualEntry, await getClientId(runtime, 'hannah'), {
    kind: 'discount',
    description: 'Referral thank-you',
    amountPence: 1000,
    serviceDate: getLondonDate(clock.getTime()),
  });

  await replayUntil(7);
  const laterInvoices = await sendNewInvoices(runtime);

  await replayUntil(3);
  await payInvoicesExcept(runtime, laterInvoices, ['priya', 'george', 'hannah', 'sian']);
  for (const { id, clientId } of laterInvoices.filter((invoice) => isAddressedTo(invoice, ['george']))) {
    await runCommand(recordPayment, { clientId, invoiceId: id, amountPence: 10_000, method: 'bankTransfer' });
  }
  await replayUntil(0);
}
