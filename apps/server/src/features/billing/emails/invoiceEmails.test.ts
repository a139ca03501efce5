import { DAY_MS, MINUTE_MS } from '@dog-walker/domain/time/durations.ts';
import { updateClient } from '@dog-walker/mobile/data/clients/clientCommands.ts';
import { markInvoiceSent, voidInvoice } from '@dog-walker/mobile/data/invoices/invoiceCommands.ts';
import { requestInvoiceEmails } from '@dog-walker/mobile/data/invoices/requestInvoiceEmails.ts';
import { updateBusinessDetails } from '@dog-walker/mobile/data/walker/walkerCommands.ts';
import { addInvoice, addMismatchedInvoice, CLIENT_EMAIL, readInvoice } from '@dog-walker/test/billing.ts';
import { createSignedInDevice, syncDevices } from '@dog-walker/test/devices.ts';
import { addClient, addLoggedVisit } from '@dog-walker/test/records.ts';
import { test } from '@dog-walker/test/serverTest.ts';
import { expect } from 'vitest';
import { deliverInvoiceEmails, INVOICE_EMAIL_JOB } from './deliverInvoiceEmails.ts';

/** Stops the job's worker, so that the test decides when the outbox is delivered. */
async function createDraft(server) {
  await server.dependencies.jobQueue.offWork(INVOICE_EMAIL_JOB);
  const device = await createSignedInDevice(server);
  const household = await addClient(device, { email: CLIENT_EMAIL });
  await addLoggedVisit(device, household);
  return { device, household, invoiceId: (await addInvoice(device, household)).id };
}

async function emailInvoice(server, device, invoiceId) {
  await requestInvoiceEmails(device, [invoiceId]);
  await deliverInvoiceEmails(server.dependencies);
  await syncDevices(device);
}

async function runJobEveryMinute(server, minuteCount) {
  for (let minute = 0; minute < minuteCount; minute++) {
    server.clock.advanceTime(MINUTE_MS);
    await deliverInvoiceEmails(server.dependencies);
  }
}

function addFinishedEmails(server, emailCount) {
  return server.queryRows(
    'insert into invoice_emails ("walkerId", "invoiceId", "queuedAt") select id, gen_random_uuid(), $1 from accounts, generate_series(1, $2)',
    [server.clock.getTime(), emailCount],
  );
}

test('the email is in the business’s name, with the walker as Reply-To', async ({ server }) => {
  const { device, invoiceId } = await createDraft(server);

  await emailInvoice(server, device, invoiceId);

  expect(server.mailbox.listMessagesTo(CLIENT_EMAIL)).toMatchObject([
    {
      subject: 'Invoice INV-0001 from Muddy Paws',
      from: { value: [{ name: 'Muddy Paws' }] },
      replyTo: { text: 'walker@example.com' },
    },
  ]);
});

test('the email is itemised and has the pay link', async ({ server }) => {
  const { device, invoiceId } = await createDraft(server);

  await emailInvoice(server, device, invoiceId);

  const [{ html }] = server.mailbox.listMessagesTo(CLIENT_EMAIL);
  expect(html).toMatch(/Walk · Biscuit.*Wed 13 Jan.*£12\.00/);
  expect(html).toContain(`href="${(await readInvoice(device, invoiceId)).payLinkUrl}"`);
});

test('a delivered email marks the invoice sent', async ({ server }) => {
  const { device, invoiceId } = await createDraft(server);

  await emailInvoice(server, device, invoiceId);

  expect(await readInvoice(device, invoiceId)).toMatchObject({ state: 'sent', sentVia: 'email', emailStatus: null });
});

test('repeated requests and concurrent jobs send one email', async ({ server }) => {
  const { device, invoiceId } = await createDraft(server);
  await Promise.all([requestInvoiceEmails(device, [invoiceId, invoiceId]), requestInvoiceEmails(device, [invoiceId])]);

  await Promise.all([deliverInvoiceEmails(server.dependencies), deliverInvoiceEmails(server.dependencies)]);

  expect(server.mailbox.listMessagesTo(CLIENT_EMAIL)).toHaveLength(1);
});

test.for([
  ['is already sent', ({ device, invoiceId }) => device.runCommand(markInvoiceSent, invoiceId, 'whatsapp')],
  ['is void', ({ device, invoiceId }) => device.runCommand(voidInvoice, invoiceId)],
  [
    'has a client without an address',
    ({ device, household }) => device.runCommand(updateClient, household.clientId, { email: null }),
  ],
])('an invoice that %s is not queued', async ([, applyCondition], { server }) => {
  const draft = await createDraft(server);
  await applyCondition(draft);

  expect((await requestInvoiceEmails(draft.device, [draft.invoiceId])).queuedCount).toBe(0);
});

test('a mismatched invoice is not queued', async ({ server }) => {
  const { device, household } = await createDraft(server);
  const invoice = await addMismatchedInvoice(server, device, household);

  expect((await requestInvoiceEmails(device, [invoice.id])).queuedCount).toBe(0);
});

test('another walker’s invoice is not queued', async ({ server }) => {
  const { device, invoiceId } = await createDraft(server);
  await syncDevices(device);
  const otherDevice = await createSignedInDevice(server, { email: 'other@example.com' });

  expect((await requestInvoiceEmails(otherDevice, [invoiceId])).queuedCount).toBe(0);
});

test('an invoice that is voided while queued is not emailed', async ({ server }) => {
  const { device, invoiceId } = await createDraft(server);
  await requestInvoiceEmails(device, [invoiceId]);
  await device.runCommand(voidInvoice, invoiceId);
  await syncDevices(device);

  await deliverInvoiceEmails(server.dependencies);

  expect(server.mailbox.listMessagesTo(CLIENT_EMAIL)).toEqual([]);
});

test('a refused email is retried a minute later', async ({ server }) => {
  const { device, invoiceId } = await createDraft(server);
  server.mailbox.refusedAddresses.add(CLIENT_EMAIL);
  await emailInvoice(server, device, invoiceId);
  server.mailbox.refusedAddresses.clear();

  await runJobEveryMinute(server, 1);

  expect(server.mailbox.listMessagesTo(CLIENT_EMAIL)).toHaveLength(1);
});

test('an email that is refused for 15 minutes fails and leaves the invoice a draft', async ({ server }) => {
  const { device, invoiceId } = await createDraft(server);
  server.mailbox.refusedAddresses.add(CLIENT_EMAIL);
  await emailInvoice(server, device, invoiceId);

  await runJobEveryMinute(server, 15);
  await syncDevices(device);

  expect(await readInvoice(device, invoiceId)).toMatchObject({ state: 'draft', emailStatus: 'failed' });
});

test('a walker can queue 200 emails a day', async ({ server }) => {
  const { device, household, invoiceId } = await createDraft(server);
  const secondInvoice = await addInvoice(device, household, 500);
  await addFinishedEmails(server, 199);

  const response = await requestInvoiceEmails(device, [invoiceId, secondInvoice.id]);

  expect(response).toEqual({ queuedCount: 1, isLimitReached: true });
});

test('the limit ends 24 hours later', async ({ server }) => {
  const { device, invoiceId } = await createDraft(server);
  await addFinishedEmails(server, 200);
  server.clock.advanceTime(DAY_MS);

  expect(await requestInvoiceEmails(device, [invoiceId])).toEqual({ queuedCount: 1, isLimitReached: false });
});

test('a line break in the business name adds no header', async ({ server }) => {
  const { device, household } = await createDraft(server);
  await device.runCommand(updateBusinessDetails, { businessName: 'Paws\r\nX-Added: yes' });

  await emailInvoice(server, device, (await addInvoice(device, household, 500)).id);

  expect(server.mailbox.listMessagesTo(CLIENT_EMAIL)[0].headers.has('x-added')).toBe(false);
});
