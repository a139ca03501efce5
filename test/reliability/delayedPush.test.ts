import { once } from 'node:events';
import { request } from 'node:http';
import { DAY_MS, MINUTE_MS } from '@dog-walker/domain/time/durations.ts';
import { updateClient } from '@dog-walker/mobile/data/clients/clientCommands.ts';
import { expect } from 'vitest';
import { createSignedInDevice, syncDevices } from '../support/devices.ts';
import { addClient } from '../support/records.ts';
import { test } from '../support/serverTest.ts';

/** Lets one push of `device` time out, and returns a function that delivers it. */
async function delayPushRequest(device) {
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

/** Sends only the headers of the next push of `device`, and returns a function that sends its body. */
async function delayPushBody(device) {
  const body = JSON.stringify({ ops: await device.listSyncOps() });
  const pushRequest = request(`${device.services.apiUrl}/sync/push`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${device.credentialStore.getCredentials().sessionToken}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(pushRequest, 'continue');
  return async () => {
    const [response] = await once(pushRequest.end(body), 'response');
    await response.toArray();
  };
}

test.for([
  ['request', delayPushRequest],
  ['body', delayPushBody],
])('a push whose %s arrives after its retry does not overwrite a later edit', async ([, delayPush], { server }) => {
  const device = await createSignedInDevice(server);
  // The server clamps a future time on arrival, which makes the delayed push the latest write.
  device.clock.advanceTime(DAY_MS);
  const { clientId } = await addClient(device, { name: 'Hannah' });
  const deliverPush = await delayPush(device);
  await device.runCommand(updateClient, clientId, { name: 'Anna' });
  await syncDevices(device);
  server.clock.advanceTime(MINUTE_MS);

  await deliverPush();

  expect(await server.queryRows('select name from clients')).toEqual([{ name: 'Anna' }]);
});
