import {
  addCardRefund,
  addInvoice,
  addSentInvoice,
  createPayableInvoice,
  payByCard,
  readInvoice,
} from '@dog-walker/test/billing.ts';
import { createOfflineDevice, createSignedInDevice, restartDevice } from '@dog-walker/test/devices.ts';
import { addClient } from '@dog-walker/test/records.ts';
import {
  changeAppState,
  fillField,
  openTab,
  pressControl,
  renderApp,
  startServer,
} from '@dog-walker/test/renderApp.tsx';
import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { markInvoicePaid } from '../../data/payments/markInvoicePaid.ts';
import { writeOffDebt } from '../../data/payments/writeOffDebt.ts';

async function openInvoice(addRecord = addInvoice) {
  const device = await createOfflineDevice();
  const household = await addClient(device, { email: 'hannah@example.com', phone: '+447700900101' });
  const { id } = await addRecord(device, household, 5000);
  await renderApp(device);
  await openTab('Ledger');
  await pressControl(/^Hannah Clarke/);
  return { device, invoiceId: id };
}

test('Undo after sending an email makes the invoice a draft again', async () => {
  await openInvoice();
  await pressControl('Send');
  await pressControl(/^Email/);
  await screen.findByText('Sent by email');

  await pressControl('Undo');

  expect(await screen.findByText('Draft')).toBeOnTheScreen();
});

test('a cancelled email leaves the invoice a draft', async () => {
  const { device, invoiceId } = await openInvoice();
  const { mailComposer } = device.services;
  mailComposer.isCancelled = true;

  await pressControl('Send');
  await pressControl(/^Email/);

  await waitFor(() => expect(mailComposer.history.getState().drafts).toHaveLength(1));
  await screen.findByRole('button', { name: 'Send', busy: false });
  expect((await readInvoice(device, invoiceId)).state).toBe('draft');
});

test('a walker without a subscription can send a reminder', async () => {
  const { device } = await openInvoice(addSentInvoice);

  await pressControl('Remind');
  await pressControl(/^Email/);

  await waitFor(() =>
    expect(device.services.mailComposer.history.getState().drafts).toMatchObject([
      { subject: 'Reminder: invoice INV-0001 from Muddy Paws' },
    ]),
  );
});

test('a part payment reduces what is left to pay', async () => {
  await openInvoice(addSentInvoice);
  await pressControl('Mark paid');
  await pressControl(/^Another amount or date/);

  await fillField('Amount', '20');
  await pressControl('Record payment');

  expect((await screen.findByText('Left to pay')).parent).toHaveTextContent('Left to pay£30.00');
});

test('a voided invoice returns its entries to "Ready to invoice"', async () => {
  await openInvoice();
  await pressControl('More');
  await pressControl(/^Void invoice/);

  await pressControl('Void invoice');

  await pressControl('Back');
  expect(await screen.findByRole('button', { name: 'Invoice all · £50.00' })).toBeOnTheScreen();
});

test('a voided invoice can be issued again from its own screen', async () => {
  await openInvoice();
  await pressControl('More');
  await pressControl(/^Void invoice/);
  await pressControl('Void invoice');

  await pressControl('Invoice again');

  expect(await screen.findByRole('heading', { name: 'INV-0002' })).toBeOnTheScreen();
});

test('a notification for an invoice that has not been pulled says so', async () => {
  const device = await createOfflineDevice();
  device.services.notifications.openNotification({
    type: 'invoice_paid',
    invoiceId: device.createId(),
    amountPence: 5000,
  });

  await renderApp(device);

  expect(await screen.findByText('Not on this phone yet')).toBeOnTheScreen();
});

test('a write-off that a card payment followed cannot be kept as credit', async () => {
  const server = await startServer();
  const { device, invoice } = await createPayableInvoice(server);
  await device.runCommand(writeOffDebt, { clientId: invoice.clientId, invoiceId: invoice.id, amountPence: 5000 });
  await payByCard(server, invoice);
  await renderApp(device);
  await openTab('Ledger');

  await pressControl(/^INV-0001/);

  await screen.findByRole('button', { name: 'Undo the write-off' });
  expect(screen.queryByRole('button', { name: 'Keep the credit' })).toBeNull();
});

test('"Needs attention" leads to undoing a duplicate payment', async () => {
  const server = await startServer();
  const { device, invoice } = await createPayableInvoice(server);
  await device.runCommand(markInvoicePaid, invoice.id);
  await payByCard(server, invoice);
  await renderApp(device);
  await openTab('Ledger');
  await pressControl(/May have been paid twice/);

  await pressControl('Undo the one I recorded');

  await screen.findByText('Payment removed');
  expect(await device.listRows('payment')).toMatchObject([{ method: 'card' }]);
});

test('a refunded invoice offers to write off the refund', async () => {
  const server = await startServer();
  const { device, invoice } = await createPayableInvoice(server);
  await addCardRefund(server, invoice, 1000);
  await renderApp(device);
  await openTab('Ledger');
  await pressControl(/^Hannah Clarke.*£10.00/);

  await pressControl('Write off £10.00');

  expect(await screen.findByText('Part written off')).toBeOnTheScreen();
});

test('offline, "Send all" resumes with the next client after a restart', async () => {
  const device = await createOfflineDevice();
  await addInvoice(device, await addClient(device, { email: 'hannah@example.com' }), 5000);
  await addInvoice(device, await addClient(device, { name: 'Tom Okafor', phone: '+447700900103' }), 3000);
  await renderApp(device);
  await openTab('Ledger');
  await pressControl('Send all · 2 invoices');
  await pressControl('Email Hannah');
  await screen.findByText('1 of 2 sent');

  await renderApp(await restartDevice(device));
  await openTab('Ledger');
  await pressControl('Send all · 1 invoice');
  await pressControl('WhatsApp Tom');

  expect(await screen.findByText('All sent')).toBeOnTheScreen();
});

test('card payments are on when the walker returns from the provider’s onboarding', async () => {
  const server = await startServer();
  const device = await createSignedInDevice(server);
  const { history } = device.services.linking;
  await renderApp(device);
  await openTab('Settings');
  await pressControl(/^Take card payments/);
  await pressControl('Set up with Stripe');
  await waitFor(() => expect(history.getState().openedUrls).toHaveLength(1));

  await fetch(history.getState().openedUrls[0], { method: 'POST' });
  await changeAppState('active');

  expect(await screen.findByRole('switch', { name: 'Card payments' })).toBeChecked();
});
