import { buildInitialWalker } from '@dog-walker/domain/model/buildInitialWalker.ts';
import { createNodeDevice } from '@dog-walker/fakes/createNodeDevice.ts';
import { createAppRuntime } from '@dog-walker/mobile/data/createAppRuntime.ts';
import { restoreSession } from '@dog-walker/mobile/data/session/restoreSession.ts';
import { signIn } from '@dog-walker/mobile/data/session/signIn.ts';
import { completeBusinessSetup } from '@dog-walker/mobile/data/walker/walkerCommands.ts';
import { replaceRows } from '@dog-walker/mobile/database/replaceRows.ts';
import { syncedTables } from '@dog-walker/mobile/database/syncedTables.ts';
import { syncOps, syncState } from '@dog-walker/mobile/database/tables/sync.ts';
import { isNull } from 'drizzle-orm';
import { TEST_TIME } from './testTime.ts';

export const WALKER_EMAIL = 'walker@example.com';

const businessSetup = {
  businessName: 'Muddy Paws',
  name: 'Sam Reed',
  phone: '+447700900123',
  addressText: '3 Orchard Lane\nBristol',
  defaultWalkRatePence: 1200,
  defaultSitRatePerNightPence: 3500,
  halfHourRatePence: null,
  bankText: 'S Reed 00-00-00 00000000',
  termsDays: 14,
  invoicePrefix: 'INV-',
  nextInvoiceNo: 1,
};

/** A signed-out phone without screens: an AppRuntime on real SQLite, with its fakes. */
export function createDevice(apiUrl, { time = TEST_TIME, databasePath } = {}) {
  const nodeDevice = createNodeDevice(apiUrl, time, databasePath);
  const runtime = createAppRuntime(nodeDevice.services);
  return {
    ...nodeDevice,
    ...runtime,
    setOnline: (isOnline) => nodeDevice.controls.setState({ isOnline }),
    runQuery: (query, ...queryArguments) => runtime.database.read((reader) => query(reader, ...queryArguments)),
    /** The rows of `entity` that are not deleted. */
    listRows: (entity) =>
      runtime.database.read((reader) =>
        reader.select().from(syncedTables[entity]).where(isNull(syncedTables[entity].deletedAt)),
      ),
    listSyncOps: () => runtime.database.read((reader) => reader.select().from(syncOps)),
  };
}

/** Syncs each of `devices` in turn, and throws if a sync fails. */
export async function syncDevices(...devices) {
  for (const { syncEngine } of devices) {
    if (!(await syncEngine.runSync())) throw new Error(`Sync failed: ${syncEngine.progress.getState().failure}`);
  }
}

/** Signs in to `server` and downloads the account. The first device of an account also sets up the business. */
export async function createSignedInDevice(server, { email = WALKER_EMAIL, ...options } = {}) {
  const device = createDevice(server.url, { time: server.clock.getTime(), ...options });
  await signIn(device, email, await server.createSignInCode(email));
  await syncDevices(device);
  const [walker] = await device.listRows('walker');
  if (walker.setupCompletedAt === null) {
    await device.runCommand(completeBusinessSetup, businessSetup);
    await syncDevices(device);
  }
  return device;
}

/** A set-up phone in aeroplane mode with an empty queue, for tests that need no server. A walk costs £12. */
export async function createOfflineDevice(options = {}) {
  const device = createDevice('', options);
  const walkerId = device.createId();
  const credentials = {
    authSubject: walkerId,
    sessionToken: 'session',
    refreshToken: 'refresh',
    dataKey: 'ab'.repeat(32),
  };
  device.setOnline(false);

  await device.database.write(async (transaction) => {
    await transaction
      .insert(syncState)
      .values({ walkerId, email: WALKER_EMAIL, invoiceNumberSuffix: '', lastSyncAt: device.clock.getTime() });
    await replaceRows(transaction, syncedTables.walker, [buildInitialWalker(walkerId, WALKER_EMAIL)]);
  });
  await device.credentialStore.saveCredentials(credentials);
  await device.runCommand(completeBusinessSetup, businessSetup);
  await device.database.write((transaction) => transaction.delete(syncOps));
  return device;
}

/** The same phone after its process has ended: a new runtime on the same storage. */
export async function restartDevice(device) {
  const restartedDevice = { ...device, ...createAppRuntime(device.services) };
  await restoreSession(restartedDevice);
  return restartedDevice;
}
