import { MINUTE_MS } from '@dog-walker/domain/time/durations.ts';
import { createSignedInDevice, syncDevices } from '../support/devices.ts';
import { TEST_TIME } from '../support/testTime.ts';
import { addBookedClient } from '../support/walks.ts';

/** Two devices that share a booking for two dogs. Until it syncs, `second` writes a minute later than `first`. */
export async function createDevicePair(server, bookingValues = {}) {
  const first = await createSignedInDevice(server);
  const client = await addBookedClient(first, { dogNames: ['Biscuit', 'Pepper'] }, bookingValues);
  await syncDevices(first);
  const second = await createSignedInDevice(server);
  second.clock.advanceTime(MINUTE_MS);
  return { first, second, client };
}

export function mergeChanges(server, ...devices) {
  server.clock.setTime(TEST_TIME + 10 * MINUTE_MS);
  return syncDevices(...devices, ...devices);
}
