import { deriveCardPaymentId } from '@dog-walker/domain/ids.ts';
import { NoTargetError, pickRow, pickTarget, simulatedDates } from '../pickRecords.ts';

/** Returns the last path segment of the redirect, or undefined if the server answers with a page. */
async function submitForm({ server }, path, values = {}) {
  const options = { method: 'POST', body: new URLSearchParams(values), redirect: 'manual' };
  const response = await fetch(server.url + path, options);
  await response.arrayBuffer();
  return response.headers.get('location')?.split('/').at(-1);
}

async function requestBooking(simulation) {
  const { random, slug, requestIds } = simulation;
  const bookingId = await submitForm(simulation, `/b/${slug}/request`, {
    start: `${simulatedDates.at(-1)}T${random.pickItem(['13:00', '14:00', '15:00', '16:00'])}`,
    name: `Requester ${requestIds.length}`,
    email: 'requester@example.com',
    addressText: '12 Berkeley Road',
    dogNames: `Bertie ${requestIds.length}`,
  });
  if (!bookingId) throw new NoTargetError();
  requestIds.push(bookingId);
}

async function startCardCheckout(simulation, device) {
  const { payLinkUrl } = await pickRow(simulation, device, 'invoice', (row) => row.payLinkUrl && !row.voidedAt);
  const checkoutId = await submitForm(simulation, new URL(payLinkUrl).pathname);
  if (!simulation.server.paymentProvider.checkouts.has(checkoutId)) throw new NoTargetError();
  simulation.checkoutIds.push(checkoutId);
}

/** Picking a completed checkout repeats its callback. */
async function completeCardPayment(simulation) {
  const checkoutId = pickTarget(simulation, simulation.checkoutIds);
  await simulation.server.paymentProvider.completePayment(checkoutId);
  simulation.history.recordSave('server', 'payment', deriveCardPaymentId(checkoutId));
}

function restartServer({ server }) {
  return server.restart();
}

export const serverActions = [
  [4, requestBooking],
  [10, startCardCheckout],
  [8, completeCardPayment],
  [1, restartServer],
];
