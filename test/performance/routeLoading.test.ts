import { findClientDetail } from '@dog-walker/mobile/data/clients/findClientDetail.ts';
import { getClientList } from '@dog-walker/mobile/data/clients/getClientList.ts';
import { getIncomeOutline } from '@dog-walker/mobile/data/income/incomeQueries.ts';
import { findStatement } from '@dog-walker/mobile/data/ledger/findStatement.ts';
import { getLedgerOverview } from '@dog-walker/mobile/data/ledger/getLedgerOverview.ts';
import { getCalendarWeek } from '@dog-walker/mobile/data/schedule/getCalendarWeek.ts';
import { getDayOverview } from '@dog-walker/mobile/data/schedule/getDayOverview.ts';
import { findVisitOverview } from '@dog-walker/mobile/data/visits/findVisitOverview.ts';
import { listVisitSummaries } from '@dog-walker/mobile/data/visits/visitQueries.ts';
import { expect, test } from 'vitest';
import { createOfflineDevice } from '../support/devices.ts';
import { TEST_DATE } from '../support/testTime.ts';
import { addBookedClient, addTrackedWalk } from '../support/walks.ts';

/** Logs a tracked walk, then drops the table of routes so that any query that reads it fails. */
async function createDeviceWithoutRoutes() {
  const device = await createOfflineDevice();
  const bookedClient = await addBookedClient(device);
  await addTrackedWalk(device, [bookedClient]);
  device.sqlite.exec('drop table routes');
  return { device, ...bookedClient };
}

test.each([
  ['Today', (reader) => getDayOverview(reader, TEST_DATE)],
  ['Calendar', (reader) => getCalendarWeek(reader, TEST_DATE)],
  ['Clients', (reader) => getClientList(reader, TEST_DATE)],
  ['Client detail', (reader, clientId) => findClientDetail(reader, clientId, TEST_DATE)],
  ['the list of visits', (reader, clientId) => listVisitSummaries(reader, clientId)],
  ['Ledger', (reader) => getLedgerOverview(reader, TEST_DATE)],
  ['Statement', (reader, clientId) => findStatement(reader, clientId, TEST_DATE)],
  ['Income', (reader) => getIncomeOutline(reader, TEST_DATE)],
])('%s reads no route', async (_screenName, query) => {
  const { device, clientId } = await createDeviceWithoutRoutes();

  await expect(device.runQuery(query, clientId)).resolves.not.toBeNull();
});

test('Visit detail reads the route that it draws', async () => {
  const { device, visitId } = await createDeviceWithoutRoutes();

  await expect(device.runQuery(findVisitOverview, visitId)).rejects.toThrow('no such table: routes');
});
