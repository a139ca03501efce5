import { DAY_MS, MINUTE_MS } from '@dog-walker/domain/time/durations.ts';
import { updateClient } from '@dog-walker/mobile/data/clients/clientCommands.ts';
import { expect } from 'vitest';
import { createSignedInDevice, syncDevices } from '../support/devices.ts';
import { addClient } from '../support/records.ts';
import { test } from '../support/serverTest.ts';

/** Lets one push of `device` time out, and returns a function that delivers it. */
async function delayPush(device) {
  const sendRequest = device.services.fetch;
  let deliverPush;
  device.services.fetch = async (url, options) => {
    deliverPush = async () => (await sendRequest(url, options)).json();
    throw new TypeError('Network request failed');
  };
  await device.syncEngine.runSync();
  device.services.fetch = sendRequest;
  return deliverPush;
}

test('a push from a fast clock that arrives after its retry does not overwrite a later edit', async ({ server }) => {
  const device = await createSignedInDevice(server);
  device.clock.advanceTime(DAY_MS);
  const { clientId } = await addClient(device, { name: 'Hannah' });
  const deliverPush = await delayPush(device);
  await device.runCommand(updateClient, clientId, { name: 'Anna' });
  await syncDevices(device);
  server.clock.advanceTime(MINUTE_MS);

  await deliverPush();

  expect(await server.queryRows('select name from clients')).toEqual([{ name: 'Anna' }]);
});
