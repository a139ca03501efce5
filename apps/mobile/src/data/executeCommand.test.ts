import { DAY_MS } from '@dog-walker/domain/time/durations.ts';
import { createOfflineDevice } from '@dog-walker/test/devices.ts';
import { addClient } from '@dog-walker/test/records.ts';
import { TEST_TIME } from '@dog-walker/test/testTime.ts';
import { expect, test } from 'vitest';
import { createClient, updateClient } from './clients/clientCommands.ts';

test('a create omits its null fields, apart from deletedAt', async () => {
  const device = await createOfflineDevice();

  await addClient(device, { dogNames: [] });

  const [{ payload }] = await device.listSyncOps();
  expect(payload).toEqual({
    name: 'Hannah Clarke',
    addressText: '',
    areRemindersEnabled: true,
    createdAt: TEST_TIME,
    deletedAt: null,
  });
});

test('an update queues only the fields that changed', async () => {
  const device = await createOfflineDevice();
  const { clientId } = await addClient(device);

  await device.runCommand(updateClient, clientId, { name: 'Hannah Clarke', vetName: 'Ashgrove' });

  expect((await device.listSyncOps()).at(-1).payload).toEqual({ vetName: 'Ashgrove' });
});

test('a command that throws leaves no row and no SyncOp', async () => {
  const device = await createOfflineDevice();

  await expect(addClient(device, { dogNames: ['Biscuit', 'a'.repeat(201)] })).rejects.toThrow(
    'Use 200 characters or fewer',
  );

  expect([...(await device.listRows('client')), ...(await device.listSyncOps())]).toEqual([]);
});

test('a failing command does not roll back a concurrent one', async () => {
  const device = await createOfflineDevice();
  const failingCommand = async (context) => {
    await createClient(context, { name: 'Rolled back' });
    throw new Error('Failure after a write');
  };

  await Promise.allSettled([device.runCommand(failingCommand), addClient(device)]);

  expect(await device.listRows('client')).toMatchObject([{ name: 'Hannah Clarke' }]);
});

test('a write after the clock is set back is still stamped later', async () => {
  const device = await createOfflineDevice();
  const { clientId } = await addClient(device);
  device.clock.advanceTime(-DAY_MS);

  await device.runCommand(updateClient, clientId, { name: 'Anna' });

  expect((await device.listSyncOps()).at(-1).createdAt).toBeGreaterThan(TEST_TIME);
});
