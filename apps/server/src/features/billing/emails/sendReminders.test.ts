import { startDevServer } from '@dog-walker/dev-server/startDevServer.ts';
import { DAY_MS, MINUTE_MS } from '@dog-walker/domain/time/durations.ts';
import { updateClient } from '@dog-walker/mobile/data/clients/clientCommands.ts';
import { deleteClient } from '@dog-walker/mobile/data/clients/deleteClient.ts';
import { voidInvoice } from '@dog-walker/mobile/data/invoices/invoiceCommands.ts';
import { markInvoicePaid } from '@dog-walker/mobile/data/payments/markInvoicePaid.ts';
import { recordPayment } from '@dog-walker/mobile/data/payments/paymentCommands.ts';
import { buyAutopilot, expireSubscription } from '@dog-walker/test/autopilot.ts';
import {
  addCardRefund,
  addMismatchedInvoice,
  addSentInvoice,
  CLIENT_EMAIL,
  createPayableInvoice,
} from '@dog-walker/test/billing.ts';
import { syncDevices } from '@dog-walker/test/devices.ts';
import { addClient } from '@dog-walker/test/records.ts';
import { test } from '@dog-walker/test/serverTest.ts';
import { expect } from 'vitest';
import { sendReminders } from './sendReminders.ts';

/** A subscriber's £50 invoice that was due on 11 January 2027. The server's clock is then set to `time`. */
async function createOverdueInvoice(server, time = '2027-01-12T10:00:00Z') {
  server.clock.setTime(Date.parse('2026-12-28T12:00:00Z'));
  const testContext = await createPayableInvoice(server);
  await buyAutopilot(testContext.device);
  server.clock.setTime(Date.parse(time));
  return testContext;
}

function listReminders(server) {
  return server.mailbox.listMessagesTo(CLIENT_EMAIL);
}

/** Runs the job on all `instances` at once every 15 minutes. Returns the time of each reminder that was sent. */
async function runJobUntil(server, endTime, instances = [server]) {
  const reminderTimes = [];
  while (server.clock.getTime() < Date.parse(endTime)) {
    const earlierCount = listReminders(server).length;
    await Promise.all(instances.map(({ dependencies }) => sendReminders(dependencies)));
    const time = new Date(server.clock.getTime()).toISOString();
    reminderTimes.push(
      ...listReminders(server)
        .slice(earlierCount)
        .map(() => time),
    );
    server.clock.advanceTime(15 * MINUTE_MS);
  }
  return reminderTimes;
}

function startSecondInstance({ databaseUrl, storageDirectory, mailbox, clock, dependencies }) {
  return startDevServer({
    databaseUrl,
    storageDirectory,
    clock,
    smtpPort: mailbox.port,
    logger: dependencies.logger,
    host: '127.0.0.1',
    port: 0,
    jobQueueOptions: { schedule: false, supervise: false },
  });
}

test('two servers remind once on 12 January and once on 18 January of an invoice paid on the 20th', async ({
  server,
}) => {
  const { device, invoice } = await createOverdueInvoice(server, '2027-01-11T00:00:00Z');
  const secondInstance = await startSecondInstance(server);

  const timesBeforePayment = await runJobUntil(server, '2027-01-20T12:00:00Z', [server, secondInstance]);
  await device.runCommand(markInvoicePaid, invoice.id);
  await syncDevices(device);
  const timesAfterPayment = await runJobUntil(server, '2027-01-27T00:00:00Z', [server, secondInstance]);
  await secondInstance.close();

  expect(timesBeforePayment).toEqual(['2027-01-12T09:00:00.000Z', '2027-01-18T09:00:00.000Z']);
  expect(timesAfterPayment).toEqual([]);
});

test('a walker who subscribes with an invoice 20 days overdue sends one reminder', async ({ server }) => {
  await createOverdueInvoice(server, '2027-01-31T10:00:00Z');

  expect(await runJobUntil(server, '2027-02-04T00:00:00Z')).toEqual(['2027-01-31T10:00:00.000Z']);
});

test('a reminder for a £50 invoice with £10 of credit quotes £40 and the pay link', async ({ server }) => {
  const { device, invoice } = await createOverdueInvoice(server);
  await device.runCommand(recordPayment, { clientId: invoice.clientId, amountPence: 1000, method: 'cash' });
  await syncDevices(device);

  await sendReminders(server.dependencies);

  const [{ html }] = listReminders(server);
  expect(html.replace(/<[^>]+>/g, '')).toContain(
    '£40.00 is still to pay on invoice INV-0001, which was due on 11 January 2027.',
  );
  expect(html).toContain(`href="${invoice.payLinkUrl}"`);
});

test.for([
  ['the subscription has lapsed', ({ device }) => expireSubscription(device)],
  [
    'the client’s reminders are off',
    ({ device, invoice }) => device.runCommand(updateClient, invoice.clientId, { areRemindersEnabled: false }),
  ],
  ['the client is deleted', ({ device, invoice }) => device.runCommand(deleteClient, invoice.clientId)],
  ['the invoice is void', ({ device, invoice }) => device.runCommand(voidInvoice, invoice.id)],
  ['the card payment has been refunded', ({ server, invoice }) => addCardRefund(server, invoice, 1000)],
  [
    'credit has settled the invoice',
    ({ device, invoice }) =>
      device.runCommand(recordPayment, { clientId: invoice.clientId, amountPence: 5000, method: 'cash' }),
  ],
  [
    'another invoice of the client is mismatched',
    ({ server, device, household }) => addMismatchedInvoice(server, device, household),
  ],
])('no reminder is sent when %s', async ([, applyCondition], { server }) => {
  const testContext = await createOverdueInvoice(server);
  await applyCondition({ server, ...testContext });
  await syncDevices(testContext.device);

  await sendReminders(server.dependencies);

  expect(listReminders(server)).toEqual([]);
});

test('reminders wait until remindersPausedUntil', async ({ server }) => {
  await createOverdueInvoice(server, '2027-01-12T10:00:00Z');
  await server.queryRows('update accounts set "remindersPausedUntil" = $1', [server.clock.getTime() + DAY_MS]);

  expect(await runJobUntil(server, '2027-01-14T00:00:00Z')).toEqual(['2027-01-13T10:00:00.000Z']);
});

test('a refused reminder leaves lastReminderAt unset and does not block another invoice', async ({ server }) => {
  const { device } = await createOverdueInvoice(server);
  await addSentInvoice(device, await addClient(device, { name: 'Tom Okafor', email: 'tom@example.com' }), 3000);
  await syncDevices(device);
  server.mailbox.refusedAddresses.add(CLIENT_EMAIL);

  await sendReminders(server.dependencies);

  expect(
    await server.queryRows('select number, "lastReminderAt" is not null as "isReminded" from invoices order by 1'),
  ).toEqual([
    { number: 'INV-0001', isReminded: false },
    { number: 'INV-0002', isReminded: true },
  ]);
});

test('the job is scheduled every 15 minutes', async ({ server }) => {
  const schedules = await server.dependencies.jobQueue.getSchedules();

  expect(schedules).toContainEqual(expect.objectContaining({ name: 'send-reminders', cron: '*/15 * * * *' }));
});
