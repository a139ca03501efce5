import { DAY_MS } from '@dog-walker/domain/time/durations.ts';
import { restartDevice } from '../support/devices.ts';

const MAX_STATEMENT_COUNT_BEFORE_KILL = 40;

/** Returns a trigger. Once its `remainingStatementCount` is used up, no SQL statement runs, not even a rollback. */
export function interceptStatements(services) {
  const { openSqliteConnection } = services;
  const killTrigger = { remainingStatementCount: Infinity, hasFired: () => killTrigger.remainingStatementCount < 0 };
  services.openSqliteConnection = async () => {
    const connection = await openSqliteConnection();
    return {
      ...connection,
      async query(...queryArguments) {
        killTrigger.remainingStatementCount--;
        if (killTrigger.hasFired()) throw new Error('The app process was killed');
        return connection.query(...queryArguments);
      },
    };
  };
  return killTrigger;
}

/** The kill happens inside one of the device's next commands or syncs. */
export function scheduleAppKill({ random }, device) {
  device.killTrigger.remainingStatementCount = random.getInteger(MAX_STATEMENT_COUNT_BEFORE_KILL);
}

export async function relaunchApp(device) {
  // SQLite discards the open transaction of a killed process.
  if (device.sqlite.isTransaction) device.sqlite.exec('rollback');
  device.killTrigger.remainingStatementCount = Infinity;
  Object.assign(device, await restartDevice(device), { undoLastCommand: null });
}

export function changeClock({ server, random }, device) {
  device.clock.setTime(server.clock.getTime() + random.pickItem([-DAY_MS, 0, DAY_MS]));
}
