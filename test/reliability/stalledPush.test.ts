import { once } from 'node:events';
import { request } from 'node:http';
import { DAY_MS, MINUTE_MS } from '@dog-walker/domain/time/durations.ts';
import { updateClient } from '@dog-walker/mobile/data/clients/clientCommands.ts';
import { expect } from 'vitest';
import { createSignedInDevice, syncDevices } from '../support/devices.ts';
import { addClient } from '../support/records.ts';
import { test } from '../support/serverTest.ts';

/** Sends only the headers of the next push of `device`, and returns a function that sends its body. */
async function startStalledPush(server, device) {
  const body = JSON.stringify({ ops: await device.listSyncOps() });
  const pushRequest = request(`${server.url}/sync/push`, {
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

test('a push whose body arrives after its retry does not overwrite a later edit', async ({ server }) => {
  const device = await createSignedInDevice(server);
  device.clock.advanceTime(DAY_MS);
  const { clientId } = await addClient(device, { name: 'Hannah' });
  const sendPushBody = await startStalledPush(server, device);
  await device.runCommand(updateClient, clientId, { name: 'Anna' });
  await syncDevices(device);
  server.clock.advanceTime(MINUTE_MS);

  await sendPushBody();

  expect(await server.queryRows('select name from clients')).toEqual([{ name: 'Anna' }]);
});
