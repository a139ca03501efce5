import { HOUR_MS } from '@dog-walker/domain/time/durations.ts';
import { createOfflineDevice, restartDevice } from '@dog-walker/test/devices.ts';
import { addClient, addLoggedVisit } from '@dog-walker/test/records.ts';
import { fillField, pressControl, renderApp } from '@dog-walker/test/renderApp.tsx';
import { addBookedClient, addBookedGroup } from '@dog-walker/test/walks.ts';
import { expect, jest, test } from '@jest/globals';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { updateDog } from '../../data/dogs/dogCommands.ts';
import { createInvoices } from '../../data/invoices/createInvoices.ts';
import { listStoredDrafts } from '../../data/visits/storedDrafts.ts';

async function openDueVisitLog(device) {
  device.clock.advanceTime(HOUR_MS);
  await renderApp(device);
  await pressControl('Log without tracking');
}

test('a typed note survives a killed app', async () => {
  const device = await createOfflineDevice();
  await addBookedClient(device);
  await openDueVisitLog(device);
  await fillField('How did Biscuit get on?', 'Great recall');

  await renderApp(await restartDevice(device));

  await pressControl('Log without tracking');
  expect(await screen.findByLabelText('How did Biscuit get on?')).toHaveDisplayValue('Great recall');
});

test('a text change that arrives after saving leaves no draft', async () => {
  const device = await createOfflineDevice();
  await addBookedClient(device);
  await openDueVisitLog(device);
  const { onChangeText } = (await screen.findByLabelText('How did Biscuit get on?')).props;
  await pressControl('Save visit');
  await screen.findByText('Walk saved');

  await act(() => onChangeText('Great recall'));

  expect(await device.runQuery(listStoredDrafts)).toEqual([]);
});

test('leaving a dog out lowers the charge that is shown before saving', async () => {
  const device = await createOfflineDevice();
  await addBookedClient(device, { dogNames: ['Biscuit', 'Pepper'] });
  await openDueVisitLog(device);

  await pressControl('Leave out Pepper');

  expect(await screen.findByText('Adds £12.00 to Hannah Clarke’s account')).toBeOnTheScreen();
});

test('a visit without a booking appears on Today', async () => {
  const device = await createOfflineDevice();
  await addClient(device);
  await renderApp(device);
  await pressControl('Log a visit');
  await pressControl('Log a finished visit');

  await pressControl('Save visit');

  await pressControl('Done');
  expect(await screen.findByRole('button', { name: '09:40, Biscuit, Hannah Clarke, Done' })).toBeOnTheScreen();
});

test('logging without a booking first offers the client’s unlogged booking of the day', async () => {
  const device = await createOfflineDevice();
  const { key } = await addBookedClient(device);
  await renderApp(device);
  await pressControl('Log a visit');

  await pressControl(/^Log the 11:00 booking/);

  await pressControl('Save visit');
  await screen.findByText('Walk saved');
  expect(await device.listRows('visit')).toMatchObject([{ bookingId: key.id }]);
});

async function saveGroupWalk() {
  const device = await createOfflineDevice();
  await addBookedGroup(device);
  await openDueVisitLog(device);
  await pressControl('Save visits');
  return device;
}

test('a report that is sent by WhatsApp without a connection counts as shared', async () => {
  const device = await saveGroupWalk();

  await pressControl('Send report to Hannah Clarke');

  expect(await screen.findByText('1 of 3 shared')).toBeOnTheScreen();
  expect(decodeURIComponent(device.services.linking.history.getState().openedUrls[0])).toMatch(
    /^https:\/\/wa\.me\/447700900101\?text=Hi Hannah, here’s how Biscuit’s walk went: \/r\/[0-9a-f]{32}$/,
  );
});

test('the list of reports marks a dog with medical notes', async () => {
  const device = await createOfflineDevice();
  const [, priya] = await addBookedGroup(device);
  await device.runCommand(updateDog, priya.dogIds[0], { medicalNotes: 'Chicken allergy' });
  await openDueVisitLog(device);

  await pressControl('Save visits');

  await screen.findByText('Group walk saved');
  const row = screen.getByRole('button', { name: /Priya Shah.*Mabel/ });
  expect(within(row).getByLabelText('Medical alert')).toBeOnTheScreen();
});

test('a dismissed share sheet leaves the report unshared', async () => {
  const device = await saveGroupWalk();
  const shareText = jest.spyOn(device.services.sharing, 'shareText').mockResolvedValue(false);

  await pressControl('Send report to Priya Shah');

  await waitFor(() => expect(shareText).toHaveBeenCalled());
  await waitFor(async () =>
    expect((await device.listRows('visit')).map((visit) => visit.reportToken)).toEqual([null, null, null]),
  );
});

test('Visit detail shows an edited note', async () => {
  const device = await createOfflineDevice();
  await addLoggedVisit(device, await addClient(device));
  await renderApp(device);
  await pressControl(/^11:00, Biscuit/);
  await pressControl('Edit visit');
  await fillField('How did Biscuit get on?', 'Found a ball');

  await pressControl('Save changes');

  expect(await screen.findByText('Found a ball')).toBeOnTheScreen();
});

test('Visit detail names the invoice instead of offering edit and delete', async () => {
  const device = await createOfflineDevice();
  await addLoggedVisit(device, await addClient(device));
  await device.runCommand(createInvoices);
  await renderApp(device);

  await pressControl(/^11:00, Biscuit/);

  expect(await screen.findByText('Can’t be changed while on INV-0001')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Edit|Delete) visit$/ })).toBeNull();
});
