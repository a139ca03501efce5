import { createInvoices } from '@dog-walker/mobile/data/invoices/createInvoices.ts';
import { markInvoiceSent, voidInvoice } from '@dog-walker/mobile/data/invoices/invoiceCommands.ts';
import { markInvoicePaid } from '@dog-walker/mobile/data/payments/markInvoicePaid.ts';
import { deletePayment, recordPayment } from '@dog-walker/mobile/data/payments/paymentCommands.ts';
import { difference } from 'es-toolkit';
import { addCharge } from '../../support/billing.ts';
import { pickRow } from '../pickRecords.ts';
import { runWithUndo } from './undoActions.ts';

function pickInvoice(simulation, device) {
  return pickRow(simulation, device, 'invoice', ({ voidedAt }) => voidedAt === null);
}

/** Bypasses the app's connection, so that a kill cannot interrupt it. */
function listPaymentIds({ sqlite }, invoiceId) {
  const statement = sqlite.prepare('select id from payments where invoiceId = ? and deletedAt is null order by id');
  return statement.all(invoiceId).map(({ id }) => id);
}

async function addManualEntry(simulation, device) {
  const { id: clientId } = await pickRow(simulation, device, 'client');
  await addCharge(device, { clientId }, 500, { kind: simulation.random.pickItem(['charge', 'discount']) });
}

async function invoiceAllClients(_simulation, device) {
  await device.runCommand(createInvoices);
}

async function invoiceClient(simulation, device) {
  await device.runCommand(createInvoices, (await pickRow(simulation, device, 'client')).id);
}

async function sendInvoice(simulation, device) {
  await runWithUndo(device, markInvoiceSent, (await pickInvoice(simulation, device)).id, 'email');
}

async function voidActiveInvoice(simulation, device) {
  await device.runCommand(voidInvoice, (await pickInvoice(simulation, device)).id);
}

async function recordFullPayment(simulation, device) {
  const { id: invoiceId } = await pickInvoice(simulation, device);
  const knownPaymentIds = listPaymentIds(device, invoiceId);
  await runWithUndo(device, markInvoicePaid, invoiceId);
  const [paymentId] = difference(listPaymentIds(device, invoiceId), knownPaymentIds);
  simulation.fullPayments.push({ invoiceId, knownPaymentIds, paymentId });
}

async function recordPartPayment(simulation, device) {
  const { id: invoiceId, clientId } = await pickInvoice(simulation, device);
  await runWithUndo(device, recordPayment, { clientId, invoiceId, amountPence: 300, method: 'cash' });
}

async function removePayment(simulation, device) {
  const { id } = await pickRow(simulation, device, 'payment', ({ method }) => method !== 'card');
  await runWithUndo(device, deletePayment, id);
}

export const billingActions = [
  [3, addManualEntry],
  [3, invoiceAllClients],
  [4, invoiceClient],
  [3, sendInvoice],
  [7, voidActiveInvoice],
  [6, recordFullPayment],
  [2, recordPartPayment],
  [3, removePayment],
];
