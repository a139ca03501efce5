import { updateServerRow } from '@dog-walker/server/features/sync/versionedRows.ts';
import { withWalkerLock } from '@dog-walker/server/features/sync/withWalkerLock.ts';
import { syncDevices } from './devices.ts';

/** Sets `Walker.isSubscribed` on the server, without a purchase. */
export async function setSubscribed(server, device, isSubscribed) {
  const [{ id }] = await device.listRows('walker');
  await withWalkerLock(server.dependencies, id, (lock) => updateServerRow(lock, 'walker', id, { isSubscribed }));
  await syncDevices(device);
}
