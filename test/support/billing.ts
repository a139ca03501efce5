import { SECOND_MS } from '@dog-walker/domain/time/durations.ts';
import { getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import { createInvoices } from '@dog-walker/mobile/data/invoices/createInvoices.ts';
import { markInvoiceSent } from '@dog-walker/mobile/data/invoices/invoiceCommands.ts';
import { findInvoiceDetail } from '@dog-walker/mobile/data/invoices/invoiceDetail.ts';
import { getBalancesPence } from '@dog-walker/mobile/data/ledger/balances.ts';
import { createManualEntry } from '@dog-walker/mobile/data/ledger/manualEntryCommands.ts';
import { createOnboardingUrl } from '@dog-walker/mobile/data/payments/cardPaymentRequests.ts';
import { createSignedInDevice, syncDevices } from './devices.ts';
import { addClient } from './records.ts';

export const CLIENT_EMAIL = 'hannah@example.com';

export function getCurrentDate(device) {
  return getLondonDate(device.clock.getTime());
}

/** Returns the entry id. */
export function addCharge(device, { clientId }, amountPence, details = {}) {
  const defaults = { kind: 'charge', description: 'Day care', serviceDate: getCurrentDate(device) };
  return device.runCommand(createManualEntry, clientId, { ...defaults, amountPence, ...details });
}

/** Drafts an invoice for everything uninvoiced of `household`, after adding a charge of `amountPence` if it is given. */
export async function addInvoice(device, household, amountPence?) {
  if (amountPence) await addCharge(device, household, amountPence);
  const [invoice] = await device.runCommand(createInvoices, household.clientId);
  return invoice;
}

export async function addSentInvoice(device, household, amountPence?) {
  const invoice = await addInvoice(device, household, amountPence);
  await device.runCommand(markInvoiceSent, invoice.id, 'email');
  return invoice;
}

/** A signed-in phone and its synced, sent INV-0001: £50.00 for Hannah Clarke, due in 14 days. */
export async function createInvoicedDevice(server, deviceOptions = {}) {
  const device = await createSignedInDevice(server, deviceOptions);
  const household = await addClient(device, { email: CLIENT_EMAIL });
  const { id } = await addSentInvoice(device, household, 5000);
  await syncDevices(device);
  return { device, household, invoice: await readInvoice(device, id) };
}

/** The stored invoice with its derived state and amounts. */
export async function readInvoice(device, invoiceId) {
  return (await device.runQuery(findInvoiceDetail, invoiceId, getCurrentDate(device))).invoice;
}

export async function readBalancePence(device, { clientId }) {
  return (await device.runQuery(getBalancesPence, clientId)).get(clientId) ?? 0;
}

function getLastPathSegment(url) {
  return url.split('/').at(-1);
}

/** Completes the fake provider's onboarding. */
export async function enableCardPayments(server, device) {
  await server.paymentProvider.completeOnboarding(getLastPathSegment(await createOnboardingUrl(device.apiClient)));
  await syncDevices(device);
}

/** Like `createInvoicedDevice`, for a walker who takes card payments. */
export async function createPayableInvoice(server) {
  const testContext = await createInvoicedDevice(server);
  await enableCardPayments(server, testContext.device);
  return testContext;
}

/** Presses the card button of the pay page, and returns the id of the fake provider's checkout. */
export async function startCheckout({ payLinkUrl }) {
  const response = await fetch(payLinkUrl, { method: 'POST', redirect: 'manual' });
  return getLastPathSegment(response.headers.get('location'));
}

/** Returns the id of the fake provider's checkout. */
export async function payByCard(server, invoice) {
  const checkoutId = await startCheckout(invoice);
  await server.paymentProvider.completePayment(checkoutId);
  return checkoutId;
}

/** Pays `invoice` by card, then refunds `amountPence` of it. Returns the refund. */
export async function addCardRefund(server, invoice, amountPence) {
  return server.paymentProvider.refundPayment(await payByCard(server, invoice), amountPence);
}

/** `device` and then a second device invoice the synced entries, each with its own charge of `extraPence` if it is given. */
async function invoiceOnTwoDevices(server, device, household, extraPence?) {
  await syncDevices(device);
  const otherDevice = await createSignedInDevice(server);
  const invoice = await addInvoice(device, household, extraPence);
  otherDevice.clock.advanceTime(SECOND_MS);
  await addInvoice(otherDevice, household, extraPence);
  await syncDevices(device, otherDevice, device);
  return invoice;
}

/** Returns a £30.00 draft of `device` whose entry a second device has invoiced again. */
export async function addMismatchedInvoice(server, device, household) {
  await addCharge(device, household, 3000);
  return invoiceOnTwoDevices(server, device, household);
}

/** Returns a £30.00 draft of `device` with a charge and an equal discount that a second device has invoiced again. */
export async function addInvoiceWithZeroSumOverlap(server, device, household) {
  await addCharge(device, household, 500);
  await addCharge(device, household, 500, { kind: 'discount' });
  return invoiceOnTwoDevices(server, device, household, 3000);
}
