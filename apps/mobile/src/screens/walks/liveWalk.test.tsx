import { HOUR_MS } from '@dog-walker/domain/time/durations.ts';
import { createOfflineDevice, restartDevice } from '@dog-walker/test/devices.ts';
import { addClient } from '@dog-walker/test/records.ts';
import { changeAppState, pressControl, renderApp } from '@dog-walker/test/renderApp.tsx';
import { addBookedClient, addBookedGroup } from '@dog-walker/test/walks.ts';
import { expect, test } from '@jest/globals';
import { screen, waitFor, within } from '@testing-library/react-native';
import { updateDog } from '../../data/dogs/dogCommands.ts';

async function createBookedDevice(householdCount = 1) {
  const device = await createOfflineDevice();
  for (let index = 0; index < householdCount; index++) await addBookedClient(device, { name: `Client ${index}` });
  return device;
}

async function startNextWalk(device) {
  await renderApp(device);
  await pressControl('Start walk');
  await screen.findByRole('button', { name: 'Stop' });
}

test.each([1, 5])('a walk for %i households takes 1 tap to start from Today and 2 to log', async (householdCount) => {
  const device = await createBookedDevice(householdCount);
  await renderApp(device);

  await pressControl('Start walk');
  await waitFor(() => expect(device.services.location.isTracking).toBe(true));
  await pressControl('Stop');
  await pressControl(/^Save visit/);

  await screen.findByText(/walk saved/i);
  expect(await device.listRows('visit')).toHaveLength(householdCount);
});

test.each([1, 5])(
  'an untracked walk for %i households takes 2 taps to log from Today afterwards',
  async (householdCount) => {
    const device = await createBookedDevice(householdCount);
    device.clock.advanceTime(3 * HOUR_MS);
    await renderApp(device);

    await pressControl(/^Log the 11:00/);
    await pressControl(/^Save visit/);

    await screen.findByText(/walk saved/i);
    expect(await device.listRows('visit')).toHaveLength(householdCount);
  },
);

test('location is explained before the system prompt', async () => {
  const device = await createBookedDevice();
  device.controls.setState({ location: 'notAsked' });
  await startNextWalk(device);
  await screen.findByText('Record your route');
  expect(device.services.location.promptCount).toBe(0);

  await pressControl('Continue');

  expect(await screen.findByText('Finding your position…')).toBeOnTheScreen();
  expect(device.services.location.promptCount).toBe(1);
});

test('a permission that is revoked during a walk offers the system settings', async () => {
  const device = await createBookedDevice();
  await startNextWalk(device);
  device.controls.setState({ location: 'blocked' });
  await changeAppState('active');

  await pressControl('Open settings');

  expect(device.services.linking.history.getState().openedUrls).toEqual(['app-settings:']);
});

test('the screen stays awake on Live walk only', async () => {
  const device = await createBookedDevice();
  await startNextWalk(device);
  await waitFor(() => expect(device.services.location.isScreenKeptAwake).toBe(true));

  await pressControl('Hide walk');

  await screen.findByRole('button', { name: 'Walk in progress, Biscuit' });
  expect(device.services.location.isScreenKeptAwake).toBe(false);
});

test('tracking continues while Live walk is hidden', async () => {
  const device = await createBookedDevice();
  await startNextWalk(device);
  await waitFor(() => expect(device.services.location.isTracking).toBe(true));

  await pressControl('Hide walk');

  await screen.findByRole('button', { name: 'Walk in progress, Biscuit' });
  expect(device.services.location.isTracking).toBe(true);
});

test('a reminder is scheduled for 30 minutes past the booked length', async () => {
  const device = await createBookedDevice();

  await startNextWalk(device);

  await waitFor(() =>
    expect(device.services.notifications.scheduled.get('walk_overrun')?.time).toBe(Date.parse('2027-01-13T12:10:01Z')),
  );
});

test('Stop ends the tracking', async () => {
  const device = await createBookedDevice();
  await startNextWalk(device);
  await waitFor(() => expect(device.services.location.isTracking).toBe(true));

  await pressControl('Stop');

  await waitFor(() => expect(device.services.location.isTracking).toBe(false));
});

test('Stop cancels the reminder', async () => {
  const device = await createBookedDevice();
  await startNextWalk(device);
  await waitFor(() => expect(device.services.notifications.scheduled.size).toBe(1));

  await pressControl('Stop');

  await waitFor(() => expect(device.services.notifications.scheduled.size).toBe(0));
});

test('a stopped walk can be resumed from the Visit log', async () => {
  const device = await createBookedDevice();
  await startNextWalk(device);
  await pressControl('Stop');

  await pressControl('Keep walking');

  expect(await screen.findByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  await waitFor(() => expect(device.services.location.isTracking).toBe(true));
});

test('a flag for a dog that was added during the walk is in the Visit log', async () => {
  const device = await createBookedDevice();
  await addClient(device, { name: 'Tom Okafor', dogNames: ['Otis'] });
  await startNextWalk(device);
  await pressControl('Add a dog');
  await pressControl(/^Otis/);
  await pressControl('Otis: Poo', 'checkbox');

  await pressControl('Stop');

  await screen.findByText('Adds £24.00 across 2 clients');
  expect(screen.getByRole('checkbox', { name: 'Otis: Poo' })).toBeChecked();
});

test('"Not today" in the pick-up list removes a household from the running walk', async () => {
  const device = await createOfflineDevice();
  await addBookedGroup(device);
  await startNextWalk(device);
  await pressControl('Pick-ups');
  await pressControl(/^Biscuit/);

  await pressControl('Not today: Biscuit');

  expect(await screen.findByText('2 pick-ups · 2 dogs')).toBeOnTheScreen();
});

async function takeGroupPhoto() {
  const device = await createOfflineDevice();
  await addBookedGroup(device);
  await startNextWalk(device);
  await pressControl('Photo');
  await screen.findByText('Who gets this photo?');
  return device;
}

async function saveAndCountPhotos(device) {
  await pressControl('Save visits');
  await screen.findByText('Group walk saved');
  const links = await device.listRows('visitPhoto');
  return (await device.listRows('visit')).map(({ id }) => links.filter((link) => link.visitId === id).length);
}

test('a photo on a group walk goes to the chosen clients only', async () => {
  const device = await takeGroupPhoto();

  await pressControl(/^Otis/, 'checkbox');
  await pressControl('Done');

  await pressControl('Stop');
  expect(await saveAndCountPhotos(device)).toEqual([0, 0, 1]);
});

test('a photo without a recipient survives a killed app, and gets one in the Visit log', async () => {
  const device = await restartDevice(await takeGroupPhoto());
  await renderApp(device);
  await pressControl(/^Walk in progress/);
  await pressControl('Stop');

  await pressControl('Photo 1, Who gets it?');
  await pressControl(/^Otis/, 'checkbox');
  await pressControl('Done');

  expect(await saveAndCountPhotos(device)).toEqual([0, 0, 1]);
});

test('the list of photo recipients marks a dog with medical notes', async () => {
  const device = await createOfflineDevice();
  const [, priya] = await addBookedGroup(device);
  await device.runCommand(updateDog, priya.dogIds[0], { medicalNotes: 'Chicken allergy' });
  await startNextWalk(device);

  await pressControl('Photo');

  const row = await screen.findByRole('checkbox', { name: /Priya Shah/ });
  expect(within(row).getByLabelText('Medical alert')).toBeOnTheScreen();
});
