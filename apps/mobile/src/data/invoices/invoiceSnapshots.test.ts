import { addInvoice } from '@dog-walker/test/billing.ts';
import { createOfflineDevice } from '@dog-walker/test/devices.ts';
import { addClient, addLoggedVisit } from '@dog-walker/test/records.ts';
import { expect, test } from 'vitest';

test('a walk line has the duration of its booking', async () => {
  const device = await createOfflineDevice();
  const household = await addClient(device);
  await addLoggedVisit(device, household, { durationMin: '45' });

  const invoice = await addInvoice(device, household);

  expect(invoice.lines).toMatchObject([{ durationMin: 45 }]);
});

test('a manual charge has no duration', async () => {
  const device = await createOfflineDevice();

  const invoice = await addInvoice(device, await addClient(device), 1000);

  expect(invoice.lines).toMatchObject([{ durationMin: null }]);
});

test('the recipient has each visited dog once, also when one sit entry covers two dogs', async () => {
  const device = await createOfflineDevice();
  const household = await addClient(device, { dogNames: ['Biscuit', 'Pepper'] });
  await addLoggedVisit(device, household, { type: 'sit', date: '2027-01-02', sitEndDate: '2027-01-03' });
  await addLoggedVisit(device, household, { type: 'sit', date: '2027-01-06', sitEndDate: '2027-01-09' });

  const invoice = await addInvoice(device, household);

  expect(invoice.recipient.dogNames).toEqual(['Biscuit', 'Pepper']);
});
