import { voidInvoice } from '@dog-walker/mobile/data/invoices/invoiceCommands.ts';
import { writeOffDebt } from '@dog-walker/mobile/data/payments/writeOffDebt.ts';
import { expect } from 'vitest';
import { addInvoice, addSentInvoice, readInvoice } from '../support/billing.ts';
import { syncDevices } from '../support/devices.ts';
import { test } from '../support/serverTest.ts';
import { createDevicePair, mergeChanges } from './devicePair.ts';

test('the write-off of an invoice that another device voided is a write-off on the new invoice', async ({ server }) => {
  const { first, second, client } = await createDevicePair(server);
  const { id: invoiceId, clientId } = await addSentInvoice(first, client, 5000);
  await syncDevices(first, second);
  await first.runCommand(voidInvoice, invoiceId);
  await second.runCommand(writeOffDebt, { clientId, invoiceId, amountPence: 5000 });
  await mergeChanges(server, first, second);

  const newInvoice = await addInvoice(first, client);

  expect(await readInvoice(first, newInvoice.id)).toMatchObject({ writtenOffPence: 5000, creditAppliedPence: 0 });
});
