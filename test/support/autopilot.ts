import { updateBookingPage } from '@dog-walker/mobile/data/autopilot/bookingPageCommands.ts';
import { claimBookingSlug } from '@dog-walker/mobile/data/autopilot/bookingSlug.ts';
import { getWalker } from '@dog-walker/mobile/data/walker/walkerQueries.ts';
import { createSignedInDevice, syncDevices } from './devices.ts';

export const REQUESTER_EMAIL = 'nina@example.com';

/** A 60-minute walk on the day after `TEST_DATE`. */
const requestValues = {
  start: '2027-01-14T14:00',
  name: 'Nina Foster',
  email: REQUESTER_EMAIL,
  addressText: '12 Berkeley Road, Bristol',
  dogNames: 'Bertie',
};

export function getSubscriptionService(device) {
  return device.services.createSubscriptionService(device.apiClient);
}

/** Buys Autopilot in the fake store and syncs. Returns the PurchaseResult. */
export async function buyAutopilot(device) {
  const result = await getSubscriptionService(device).purchase((await device.runQuery(getWalker)).id);
  await syncDevices(device);
  return result;
}

export async function expireSubscription(device) {
  await getSubscriptionService(device).openManagement();
  await syncDevices(device);
}

export async function createSubscribedDevice(server, options?) {
  const device = await createSignedInDevice(server, options);
  await buyAutopilot(device);
  return device;
}

/** Subscribes and publishes /b/muddy-paws, by default open from Monday to Friday, 09:00 to 17:00. Returns the device. */
export async function publishBookingPage(server, settings = {}) {
  const device = await createSubscribedDevice(server);
  await device.runCommand(updateBookingPage, { isBookingPageEnabled: true, ...settings });
  await claimBookingSlug(device, 'muddy-paws');
  return device;
}

/** Posts the request form as a browser does, and follows the redirect. */
export async function submitRequest(server, values = {}) {
  const body = new URLSearchParams({ ...requestValues, ...values });
  const response = await fetch(`${server.url}/b/muddy-paws/request`, {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: body.toString(),
  });
  return { status: response.status, url: response.url, html: await response.text() };
}

/** Submits a request and syncs `device`. Returns the booking id. */
export async function receiveRequest(server, device, values = {}) {
  const { status, url } = await submitRequest(server, values);
  if (status !== 200) throw new Error(`The request received status ${status}`);
  await syncDevices(device);
  return url.split('/').at(-1);
}
