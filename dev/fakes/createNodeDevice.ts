import { DatabaseSync } from 'node:sqlite';
import type { EpochMs } from '@dog-walker/domain/time/londonTime.ts';
import { createStore } from 'zustand/vanilla';
import { createFakeServices, type FakeServices } from './createFakeServices.ts';
import { defaultDeviceConditions, type DeviceControls } from './deviceControls.ts';
import { FakeClock } from './FakeClock.ts';
import { openNodeSqliteConnection } from './openNodeSqliteConnection.ts';

/** A phone's storage and fakes in Node. It outlives the runtimes that are created on its `services`. */
export interface NodeDevice {
  services: FakeServices;
  controls: DeviceControls;
  clock: FakeClock;
  sqlite: DatabaseSync;
}

export function createNodeDevice(apiUrl: string, time: EpochMs, databasePath = ':memory:'): NodeDevice {
  const sqlite = new DatabaseSync(databasePath);
  const clock = new FakeClock(time);
  const controls = createStore(() => defaultDeviceConditions);
  const services = createFakeServices({
    apiUrl,
    clock,
    controls,
    createStringStore: () => createStore(() => ({})),
    openSqliteConnection: () => openNodeSqliteConnection(sqlite),
  });
  return { services, controls, clock, sqlite };
}
