import { markInvoiceSent } from '@dog-walker/mobile/data/invoices/invoiceCommands.ts';
import { createOnboardingUrl } from '@dog-walker/mobile/data/payments/cardPaymentRequests.ts';
import { markInvoicePaid } from '@dog-walker/mobile/data/payments/markInvoicePaid.ts';
import { recordPayment } from '@dog-walker/mobile/data/payments/paymentCommands.ts';
import { writeOffDebt } from '@dog-walker/mobile/data/payments/writeOffDebt.ts';
import { updateBusinessDetails } from '@dog-walker/mobile/data/walker/walkerCommands.ts';
import { expect } from '@playwright/test';
import {
  addCardRefund,
  addInvoice,
  addMismatchedInvoice,
  addSentInvoice,
  enableCardPayments,
  payByCard,
  readInvoice,
} from '../support/billing.ts';
import { addLongInvoice, createSampleInvoice } from '../support/browser/invoiceDocuments.ts';
import { syncDevices } from '../support/devices.ts';
import { addClient, addLoggedVisit } from '../support/records.ts';
import { test } from './screenshotTest.ts';

test('ledger and statement', async ({ phone }) => {
  await phone.openDemoAccount();
  await phone.openTab('Ledger');
  await phone.captureScreen('ledger');
  await phone.scrollToEnd();
  await phone.captureScreen('ledger-invoices');
  await phone.pressControl(/^George Whitfield INV/);
  await phone.captureScreen('invoice-part-paid');
  await phone.scrollToEnd();
  await phone.captureScreen('invoice-history');
  await phone.pressControl('More');
  await phone.captureScreen('invoice-menu');
  await phone.pressControl('George’s statement');
  await phone.captureScreen('statement');
  await phone.pressControl('Payment');
  await phone.pressControl('Refund', 'radio');
  await phone.captureScreen('statement-refund');
  await phone.pressControl('Payment', 'radio');
  await phone.pressControl('Close');
  await phone.pressControl('Invoices', 'radio');
  await phone.captureScreen('statement-invoices');
  await phone.pressControl('Charge');
  await phone.pressControl('Add charge');
  await phone.captureScreen('statement-charge-errors');
  await phone.fillField('What it’s for', 'Worming tablets');
  await phone.fillField('Amount', '8.50');
  await phone.pressControl('Add charge');
  await phone.pressControl('Statement', 'radio');
  await phone.pressControl(/^Worming tablets/);
  await phone.captureScreen('statement-line-menu');
});

test('month end', async ({ phone }) => {
  await phone.openDemoAccount();
  await phone.openTab('Ledger');
  await phone.pressControl(/^See all \d clients/);
  await phone.captureScreen('ledger-ready-to-invoice');
  await phone.pressControl(/^Invoice all/);
  await phone.expectText(/^Send all/);
  await phone.captureScreen('ledger-drafted');
  await phone.pressControl(/^Send all/);
  await phone.captureScreen('send-all');
  await phone.setConditions({ isOnline: false });
  await phone.captureScreen('send-all-offline');
  await phone.setConditions({ isOnline: true });
  await phone.pressControl(/^Email \d invoices/);
  await phone.expectText(/^[78] of \d sent/);
  await phone.captureScreen('send-all-whatsapp');
  await phone.pressControl('WhatsApp Tom');
  await phone.expectText('All sent');
  await phone.captureScreen('send-all-done');
});

test('"Send all" shows an unsent invoice above the sent ones', async ({ phone, page }) => {
  await phone.openAccount(async (device) => {
    await addInvoice(device, await addClient(device, { phone: '+447700900101' }), 5000);
    await addInvoice(device, await addClient(device, { name: 'Tom Okafor' }), 3000);
  });
  await phone.openTab('Ledger');
  await phone.pressControl(/^Send all/);

  await phone.pressControl('WhatsApp Hannah');
  await phone.expectText('1 of 2 sent');
  await phone.captureScreen('send-all-remaining');

  // FlashList recycles its rows, so their order in the tree is not their order on screen.
  const getTop = async (name) => (await page.getByRole('button', { name }).boundingBox()).y;
  expect(await getTop(/^Tom Okafor/)).toBeLessThan(await getTop(/^Hannah Clarke/));
});

test('one invoice', async ({ phone, server }) => {
  await createSampleInvoice(server);
  await phone.openAccount();
  await phone.openTab('Ledger');
  await phone.pressControl('Paid', 'radio');
  await phone.captureScreen('ledger-no-results');
  await phone.pressControl('Draft', 'radio');
  await phone.pressControl(/^Marta Nowak/);
  await phone.captureScreen('invoice-draft');
  await phone.pressControl('Send');
  await phone.captureScreen('invoice-send');
  await phone.pressControl(/^Email/);
  await phone.expectText('Sent by email');
  await phone.pressControl('Mark paid');
  await phone.captureScreen('invoice-mark-paid');
  await phone.pressControl(/^Another amount/);
  await phone.fillField('Amount', '50');
  await phone.captureScreen('invoice-part-payment');
  await phone.fillField('Amount', '117');
  await phone.pressControl('Record payment');
  await phone.expectText(/^Left to pay$/);
  await phone.captureScreen('invoice-paid');
  await phone.pressControl('Undo payment of £117.00');
  await phone.expectText('Mark paid');
  await phone.scrollToStart();
  await phone.pressControl('More');
  await phone.pressControl(/^Void invoice/);
  await phone.captureScreen('invoice-void-confirmation');
  await phone.pressControl('Void invoice');
  await phone.expectText('Invoice again');
  await phone.captureScreen('invoice-void');
  await phone.setConditions({ isOnline: false });
  await phone.pressControl('Invoice again');
  await phone.expectText('INV-0002');
  await phone.pressControl('Send');
  await phone.captureScreen('invoice-send-offline');
  await phone.pressControl('I’ve sent it another way');
  await phone.pressControl('Remind');
  await phone.captureScreen('invoice-remind');
  await phone.pressControl('Close');
  await phone.pressControl('More');
  await phone.pressControl(/^Write off/);
  await phone.expectText(/^Left to pay$/);
  await phone.captureScreen('invoice-written-off');
});

test('invoices that need attention', async ({ phone, server }) => {
  await phone.openAccount(async (device) => {
    await addMismatchedInvoice(server, device, await addClient(device));
    const { id } = await addSentInvoice(device, await addClient(device, { name: 'Tom Okafor' }), 5000);
    await addInvoice(device, await addClient(device, { name: 'Priya Shah', email: 'priya@example.com' }), 4500);
    await addLongInvoice(device);
    await enableCardPayments(server, device);
    await device.runCommand(markInvoicePaid, id);
    await payByCard(server, await readInvoice(device, id));
    await server.queryRows(`update invoices set "emailStatus" = 'failed' where "totalPence" = 4500`);
  });
  await phone.openTab('Ledger');
  await phone.captureScreen('ledger-needs-attention');
  for (const [rowName, state] of [
    [/No longer matches/, 'invoice-mismatched'],
    [/paid twice/, 'invoice-paid-twice'],
    [/Email failed/, 'invoice-email-failed'],
    [/^Żaneta/, 'invoice-long'],
  ]) {
    await phone.pressControl(rowName);
    await phone.captureScreen(state);
    await phone.pressControl('Back');
    await phone.scrollToEnd();
  }
  await phone.captureScreen('ledger-long-names');
  await phone.pressControl(/^Send all/);
  await phone.captureScreen('send-all-problems');
});

test('an invoice that was written off and then paid by card', async ({ phone, server }) => {
  const { device, invoice } = await createSampleInvoice(server);
  const { id: invoiceId, clientId, totalPence: amountPence } = invoice;
  await device.runCommand(writeOffDebt, { clientId, invoiceId, amountPence });
  await payByCard(server, invoice);
  await syncDevices(device);
  await phone.openAccount();
  await phone.openTab('Ledger');
  await phone.pressControl(/^INV-0001/);
  await phone.captureScreen('invoice-paid-after-write-off');
});

test('a card refund', async ({ phone, server }) => {
  const { device, invoice } = await createSampleInvoice(server);
  const { clientId } = await addSentInvoice(device, await addClient(device, { name: 'Tom Okafor' }), 5000);
  await device.runCommand(writeOffDebt, { clientId, amountPence: 5000 });
  await device.runCommand(markInvoiceSent, invoice.id, 'email');
  await syncDevices(device);
  await addCardRefund(server, invoice, 1200);
  await phone.openAccount();
  await phone.openTab('Ledger');
  await phone.pressControl(/^Marta Nowak/);
  await phone.captureScreen('invoice-refunded');
  await phone.pressControl('Write off £12.00');
  await phone.expectText('Part written off');
  await phone.scrollToEnd();
  await phone.captureScreen('invoice-refunded-history');
  await phone.pressControl('Back');
  await phone.pressControl('Paid', 'radio');
  await phone.expectText('Tom Okafor');
  await phone.scrollToEnd();
  await phone.captureScreen('ledger-written-off');
});

test('an invoice whose rows have not all been pulled', async ({ phone, server }) => {
  await createSampleInvoice(server);
  await server.queryRows('delete from clients');
  await phone.openAccount();
  await phone.openTab('Ledger');
  await phone.pressControl(/^Marta Nowak/);
  await phone.captureScreen('invoice-not-pulled');
});

test('first invoice on a second phone', async ({ phone }) => {
  await phone.openAccount(async (device) => {
    await device.runCommand(updateBusinessDetails, { bankText: '' });
    await addLoggedVisit(device, await addClient(device));
    const { clientId } = await addClient(device, { name: 'Tom Okafor' });
    await device.runCommand(recordPayment, { clientId, amountPence: 6000, method: 'cash' });
  });
  await phone.openTab('Ledger');
  await phone.captureScreen('ledger-first-invoice');
  await phone.pressControl(/^Tom Okafor/);
  await phone.captureScreen('statement-credit');
  await phone.pressControl('Payment');
  await phone.pressControl('Write-off', 'radio');
  await phone.fillField('Amount', '10');
  await phone.pressControl('Record write-off');
  await phone.captureScreen('statement-write-off-refused');
});

test('first use and card payments', async ({ phone, server }) => {
  const device = await phone.openAccount(addClient);
  await phone.openTab('Ledger');
  await phone.captureScreen('ledger-empty');
  await phone.openTab('Settings');
  for (const [applyCondition, state] of [
    [() => phone.setConditions({ isOnline: false }), 'card-payments-offline'],
    [() => phone.setConditions({ isOnline: true }), 'card-payments'],
    [() => createOnboardingUrl(device.apiClient), 'card-payments-incomplete'],
    [() => enableCardPayments(server, device), 'card-payments-on'],
    [() => (server.dependencies.paymentProvider = null), 'card-payments-unavailable'],
  ]) {
    await applyCondition();
    await phone.pressControl(/^Take card payments/);
    await phone.captureScreen(state);
    await phone.pressControl('Back');
  }
  await phone.openTab('Clients');
  await phone.pressControl(/Hannah Clarke/);
  await phone.pressControl('See all charges and payments');
  await phone.captureScreen('statement-empty');
});
