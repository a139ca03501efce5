import { normalizePhoneNumber } from '@dog-walker/domain/phoneNumber.ts';
import { addInvoice } from '@dog-walker/test/billing.ts';
import { createOfflineDevice, createSignedInDevice } from '@dog-walker/test/devices.ts';
import { addClient } from '@dog-walker/test/records.ts';
import { test } from '@dog-walker/test/serverTest.ts';
import { expect } from 'vitest';
import { updateClient } from '../clients/clientCommands.ts';
import { recordPayment } from '../payments/paymentCommands.ts';
import { updateBusinessDetails } from '../walker/walkerCommands.ts';
import { composeInvoiceMessage } from './composeInvoiceMessage.ts';

const contact = { email: 'hannah@example.com', phone: '+447700900101' };

function composeMessage(device, invoice, channel, purpose = 'invoice') {
  return composeInvoiceMessage(device, device.services, { invoiceId: invoice.id, channel, purpose });
}

function getOpenedUrl(device) {
  return device.services.linking.history.getState().openedUrls.at(-1);
}

function getWhatsAppText(device) {
  return new URL(getOpenedUrl(device)).searchParams.get('text');
}

test('a WhatsApp message has the total, due date, pay link, bank details and reference', async ({ server }) => {
  const device = await createSignedInDevice(server);
  const invoice = await addInvoice(device, await addClient(device, contact), 5000);

  await composeMessage(device, invoice, 'whatsapp');

  expect(getWhatsAppText(device).split('\n\n')).toEqual([
    'Hi Hannah,',
    'Here’s invoice INV-0001 for £50.00, due on 27 January 2027.',
    expect.stringMatching(/^View and pay: http:\/\/127\.0\.0\.1:\d+\/pay\/[0-9a-f]{32}$/),
    'Bank transfer:\nS Reed 00-00-00 00000000\nReference: INV-0001',
    'Thank you,\nSam Reed\nMuddy Paws',
  ]);
});

test.each([
  ['07700 900123', 'https://wa.me/447700900123'],
  ['+44 (0)7700 900123', 'https://wa.me/447700900123'],
  ['0044 7700 900123', 'https://wa.me/447700900123'],
  ['+353 85 012 3456', 'https://wa.me/353850123456'],
])('the number %s opens %s', async (typedNumber, expectedUrl) => {
  const device = await createOfflineDevice();
  const invoice = await addInvoice(device, await addClient(device, { phone: normalizePhoneNumber(typedNumber) }), 5000);

  await composeMessage(device, invoice, 'whatsapp');

  expect(getOpenedUrl(device).split('?text=')[0]).toBe(expectedUrl);
});

test('the message goes without a pay link when the server does not respond', async () => {
  const device = await createOfflineDevice();
  const invoice = await addInvoice(device, await addClient(device, contact), 5000);
  device.services.fetch = (_url, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

  await composeMessage(device, invoice, 'whatsapp');
  await device.syncEngine.disable();

  expect(getWhatsAppText(device)).toContain('27 January 2027.\n\nBank transfer:');
});

test('a reminder quotes the amount still due', async () => {
  const device = await createOfflineDevice();
  const invoice = await addInvoice(device, await addClient(device, contact), 5000);
  await device.runCommand(recordPayment, { clientId: invoice.clientId, amountPence: 1000, method: 'cash' });

  await composeMessage(device, invoice, 'whatsapp', 'reminder');

  expect(getWhatsAppText(device)).toContain('£40.00 is still to pay on invoice INV-0001');
});

test('offline, an email opens for the client’s current address with the PDF attached', async () => {
  const device = await createOfflineDevice();
  const invoice = await addInvoice(device, await addClient(device, contact), 5000);
  await device.runCommand(updateClient, invoice.clientId, { email: 'new@example.com' });

  await composeMessage(device, invoice, 'email');

  expect(device.services.mailComposer.history.getState().drafts).toMatchObject([
    {
      to: 'new@example.com',
      subject: 'Invoice INV-0001 from Muddy Paws',
      attachment: { name: 'Invoice-INV-0001.pdf' },
    },
  ]);
});

test('without a mail account, the PDF goes to the share sheet', async () => {
  const device = await createOfflineDevice();
  const invoice = await addInvoice(device, await addClient(device, contact), 5000);
  device.controls.setState({ hasMailAccount: false });

  await composeMessage(device, invoice, 'email');

  expect(device.services.sharing.history.getState().sharedFiles).toMatchObject([{ name: 'Invoice-INV-0001.pdf' }]);
});

test('a slash in the invoice prefix does not reach the file name', async () => {
  const device = await createOfflineDevice();
  await device.runCommand(updateBusinessDetails, { invoicePrefix: '/27/' });
  const invoice = await addInvoice(device, await addClient(device, contact), 5000);

  await composeMessage(device, invoice, 'email');

  expect(device.services.mailComposer.history.getState().drafts[0].attachment.name).toBe('Invoice--27-0001.pdf');
});
