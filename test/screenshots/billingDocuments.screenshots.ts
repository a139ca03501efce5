import { join } from 'node:path';
import { DAY_MS } from '@dog-walker/domain/time/durations.ts';
import { voidInvoice } from '@dog-walker/mobile/data/invoices/invoiceCommands.ts';
import { requestInvoiceEmails } from '@dog-walker/mobile/data/invoices/requestInvoiceEmails.ts';
import { recordPayment } from '@dog-walker/mobile/data/payments/paymentCommands.ts';
import { sendReminders } from '@dog-walker/server/features/billing/emails/sendReminders.ts';
import { expect } from '@playwright/test';
import { buyAutopilot } from '../support/autopilot.ts';
import { addSentInvoice, payByCard, readInvoice } from '../support/billing.ts';
import { addLongInvoice, createSampleInvoice, loadInvoiceDocument } from '../support/browser/invoiceDocuments.ts';
import { syncDevices } from '../support/devices.ts';
import { capturePage } from './capturePage.ts';
import { test } from './screenshotTest.ts';
import { screenshotDirectory } from './writeIndex.ts';

test('pay page', async ({ page, server }) => {
  const { device, household, invoice } = await createSampleInvoice(server);
  async function captureUrl(url, state) {
    await syncDevices(device);
    await page.goto(url);
    await capturePage(page, state);
  }

  await captureUrl(`${server.url}/pay/unknown`, 'pay-page-unknown');
  await captureUrl(`${invoice.payLinkUrl}?checkout=cancelled`, 'pay-page-cancelled');
  await captureUrl(`${invoice.payLinkUrl}?checkout=completed`, 'pay-page-confirming');
  await captureUrl(invoice.payLinkUrl, 'pay-page');
  server.paymentProvider.isFailing = true;
  await page.getByRole('button').click();
  await page.getByRole('alert').waitFor();
  await capturePage(page, 'pay-page-provider-failure');
  server.paymentProvider.isFailing = false;

  await device.runCommand(recordPayment, {
    clientId: invoice.clientId,
    invoiceId: invoice.id,
    amountPence: 5000,
    method: 'cash',
  });
  server.clock.advanceTime(20 * DAY_MS);
  await captureUrl(invoice.payLinkUrl, 'pay-page-part-paid');
  await payByCard(server, invoice);
  await captureUrl(invoice.payLinkUrl, 'pay-page-paid');

  const { id } = await addSentInvoice(device, household, 3000);
  await syncDevices(device);
  await device.runCommand(voidInvoice, id);
  await captureUrl((await readInvoice(device, id)).payLinkUrl, 'pay-page-void');
  await page.setViewportSize({ width: 1100, height: 800 });
  await captureUrl(invoice.payLinkUrl, 'pay-page-desktop');
});

test('emails', async ({ page, server }) => {
  const { device, invoice } = await createSampleInvoice(server);
  await buyAutopilot(device);
  await requestInvoiceEmails(device, [invoice.id]);
  await expect.poll(() => server.queryRows('select id from invoices where "sentAt" is null')).toEqual([]);
  server.clock.advanceTime(15 * DAY_MS);
  await sendReminders(server.dependencies);

  for (const [index, state] of ['email-invoice', 'email-reminder'].entries()) {
    await page.setContent(server.mailbox.listMessagesTo('marta@example.com')[index].html);
    await capturePage(page, state);
  }
});

test('PDF', async ({ page, server }) => {
  const { device, invoice } = await createSampleInvoice(server);
  const longInvoice = await addLongInvoice(device);
  await page.setViewportSize({ width: 794, height: 1123 });

  for (const [{ id }, state] of [
    [invoice, 'invoice-pdf'],
    [longInvoice, 'invoice-pdf-long'],
  ]) {
    await loadInvoiceDocument({ page, server }, device, id);
    await page.pdf({ path: join(screenshotDirectory, `${state}.pdf`), preferCSSPageSize: true });
    await page.addStyleTag({ content: 'body { padding: 48pt }' });
    await capturePage(page, state);
  }
});
