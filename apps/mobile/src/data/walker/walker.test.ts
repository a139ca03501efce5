import { createOfflineDevice, createSignedInDevice, syncDevices } from '@dog-walker/test/devices.ts';
import { addBooking, addClient } from '@dog-walker/test/records.ts';
import { test } from '@dog-walker/test/serverTest.ts';
import { describe, expect } from 'vitest';
import { logBookedVisits } from '../visits/logBookedVisits.ts';
import { createPriceListItem, deletePriceListItem, updatePriceListItem } from './priceListCommands.ts';
import { completeBusinessSetup } from './walkerCommands.ts';
import { listPriceListItems } from './walkerQueries.ts';

describe('Business setup', () => {
  test('without a half-hour rate creates no price list item', async () => {
    const device = await createOfflineDevice();

    await device.runCommand(completeBusinessSetup, { halfHourRatePence: null });

    expect(await device.runQuery(listPriceListItems)).toEqual([]);
  });

  test('on two devices creates one half-hour item', async ({ server }) => {
    const devices = [await createSignedInDevice(server), await createSignedInDevice(server)];
    for (const device of devices) await device.runCommand(completeBusinessSetup, { halfHourRatePence: 900 });

    await syncDevices(...devices);

    expect(await devices[1].runQuery(listPriceListItems)).toMatchObject([{ durationMin: 30, ratePence: 900 }]);
  });
});

describe('the price list', () => {
  function addItem(device, fields = {}) {
    const defaults = { name: 'Pop-in', durationMin: 20, ratePence: 1000, extraDogRatePence: null, isTracked: false };
    return device.runCommand(createPriceListItem, { ...defaults, ...fields });
  }

  async function addBookedItem(device) {
    const itemId = await addItem(device);
    const bookingKey = await addBooking(device, await addClient(device), { priceListItemId: itemId });
    return { itemId, bookingKey };
  }

  test('lists walks by duration before other services', async () => {
    const device = await createOfflineDevice();
    await addItem(device);
    await addItem(device, { name: 'Hike', durationMin: 120, isTracked: true });
    await addItem(device, { name: 'Short walk', durationMin: 30, isTracked: true });

    const items = await device.runQuery(listPriceListItems);

    expect(items.map((item) => item.name)).toEqual(['Short walk', 'Hike', 'Pop-in']);
  });

  test('omits a deleted item', async () => {
    const device = await createOfflineDevice();

    await device.runCommand(deletePriceListItem, await addItem(device));

    expect(await device.runQuery(listPriceListItems)).toEqual([]);
  });

  test('charges a changed rate for an existing booking', async () => {
    const device = await createOfflineDevice();
    const { itemId, bookingKey } = await addBookedItem(device);
    await device.runCommand(updatePriceListItem, itemId, { ratePence: 1100 });

    await device.runCommand(logBookedVisits, [bookingKey]);

    expect(await device.listRows('ledgerEntry')).toMatchObject([{ amountPence: 1100 }]);
  });

  test('charges the rate of a deleted item for an existing booking', async () => {
    const device = await createOfflineDevice();
    const { itemId, bookingKey } = await addBookedItem(device);
    await device.runCommand(deletePriceListItem, itemId);

    await device.runCommand(logBookedVisits, [bookingKey]);

    expect(await device.listRows('ledgerEntry')).toMatchObject([{ amountPence: 1000 }]);
  });
});
