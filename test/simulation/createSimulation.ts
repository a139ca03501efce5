import { updateBookingPage } from '@dog-walker/mobile/data/autopilot/bookingPageCommands.ts';
import { claimBookingSlug } from '@dog-walker/mobile/data/autopilot/bookingSlug.ts';
import { buyAutopilot } from '../support/autopilot.ts';
import { addSentInvoice, enableCardPayments } from '../support/billing.ts';
import { createSignedInDevice, restartDevice, syncDevices } from '../support/devices.ts';
import { addBooking, addClient } from '../support/records.ts';
import { createRandom } from './createRandom.ts';
import { interceptStatements } from './deviceFaults.ts';
import { SaveHistory } from './SaveHistory.ts';

const DEVICE_NAMES = ['A', 'B', 'C'];

async function createSimulatedDevice({ server, seed, unexpectedErrors }, name) {
  const device = await createSignedInDevice(server, { email: `walker-${seed}@example.com` });
  const killTrigger = interceptStatements(device.services);
  device.services.getRandomBytes = createRandom(`${seed}/${name}`).getBytes;
  device.services.reportError = (error) => killTrigger.hasFired() || unexpectedErrors.push(error);
  return restartDevice({ ...device, name, killTrigger, undoLastCommand: null });
}

async function setUpAccount({ server, slug, devices }) {
  const [device] = devices;
  await buyAutopilot(device);
  await device.runCommand(updateBookingPage, { isBookingPageEnabled: true, offersWalksDuringSits: true });
  await claimBookingSlug(device, slug);
  await enableCardPayments(server, device);
  const household = await addClient(device, { dogNames: ['Biscuit', 'Pepper'] });
  await addSentInvoice(device, household, 5000);
  await addBooking(device, household);
  await addBooking(device, household, { type: 'sit' });
  await addBooking(device, await addClient(device, { name: 'Priya Shah', dogNames: ['Mabel', 'Otis', 'Rolo'] }), {
    intervalWeeks: 1,
    weekdays: [3, 4],
  });
  await syncDevices(...devices);
}

/** A new subscribed walker on three synced devices, with few records so that the devices often change the same one. */
export async function createSimulation(server, seed) {
  const simulation = {
    server,
    seed,
    slug: `walker-${seed}`,
    random: createRandom(seed),
    history: new SaveHistory(),
    devices: [],
    requestIds: [],
    checkoutIds: [],
    fullPayments: [],
    delayedPushes: [],
    unexpectedErrors: [],
    trace: [],
  };
  for (const name of DEVICE_NAMES) simulation.devices.push(await createSimulatedDevice(simulation, name));
  await setUpAccount(simulation);
  return simulation;
}
