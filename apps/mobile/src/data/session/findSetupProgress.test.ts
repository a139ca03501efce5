import { addSentInvoice } from '@dog-walker/test/billing.ts';
import { createOfflineDevice } from '@dog-walker/test/devices.ts';
import { addBooking, addClient, addLoggedVisit } from '@dog-walker/test/records.ts';
import { TEST_DATE } from '@dog-walker/test/testTime.ts';
import { expect, test } from 'vitest';
import { findSetupProgress } from './findSetupProgress.ts';

test('a new account has completed no step', async () => {
  const device = await createOfflineDevice();

  const progress = await device.runQuery(findSetupProgress, TEST_DATE);

  expect(progress).toEqual({ hasClient: false, hasBooking: false, hasSentInvoice: false });
});

test.each([
  ['one-off', null],
  ['weekly', 1],
])('a %s booking completes the booking step', async (_description, intervalWeeks) => {
  const device = await createOfflineDevice();
  await addBooking(device, await addClient(device), { intervalWeeks });

  const progress = await device.runQuery(findSetupProgress, TEST_DATE);

  expect(progress).toEqual({ hasClient: true, hasBooking: true, hasSentInvoice: false });
});

test('the first sent invoice ends the setup', async () => {
  const device = await createOfflineDevice();
  const household = await addClient(device);
  await addLoggedVisit(device, household);

  await addSentInvoice(device, household);

  expect(await device.runQuery(findSetupProgress, TEST_DATE)).toBeNull();
});

test('an incomplete setup ends after six weeks', async () => {
  const device = await createOfflineDevice();

  expect(await device.runQuery(findSetupProgress, '2027-02-25')).toBeNull();
});
