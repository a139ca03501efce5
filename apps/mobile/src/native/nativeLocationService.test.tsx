import { MINUTE_MS } from '@dog-walker/domain/time/durations.ts';
import { createOfflineDevice, restartDevice } from '@dog-walker/test/devices.ts';
import { pressControl, renderApp } from '@dog-walker/test/renderApp.tsx';
import { TEST_TIME } from '@dog-walker/test/testTime.ts';
import { addBookedClient, buildFixes, startBookedWalk } from '@dog-walker/test/walks.ts';
import { expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { startRuntime } from '../app/startRuntime.ts';
import { listWalkPoints } from '../data/walks/liveWalkQueries.ts';
import { nativeLocationService } from './nativeLocationService.ts';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn(async () => false) }));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: async () => {}, deactivateKeepAwake: async () => {} }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: jest.fn(async () => true),
  getForegroundPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
  startLocationUpdatesAsync: jest.fn(async () => {}),
  stopLocationUpdatesAsync: jest.fn(async () => {}),
}));

/** A phone with a running walk, whose process the system has started for the location task alone. */
async function startHeadlessProcess() {
  const fakeDevice = await createOfflineDevice();
  const device = { ...fakeDevice, services: { ...fakeDevice.services, location: nativeLocationService } };
  await startBookedWalk(device, [await addBookedClient(device)]);
  startRuntime(device.services);
  const [, runLocationTask] = TaskManager.defineTask.mock.calls.at(-1);
  return { device, runLocationTask };
}

function buildTaskBody(fixes) {
  const locations = fixes.map(({ lat, lng, t, accuracyM }) => ({
    coords: { latitude: lat, longitude: lng, accuracy: accuracyM },
    timestamp: t + 0.25,
  }));
  return { data: { locations }, error: null };
}

test('the location task stores points without a React tree', async () => {
  const { device, runLocationTask } = await startHeadlessProcess();

  await runLocationTask(buildTaskBody(buildFixes(TEST_TIME, 1)));

  expect(await device.runQuery(listWalkPoints)).toEqual([
    { lat: 51.5, lng: -0.1234, t: TEST_TIME },
    { lat: 51.5009, lng: -0.1234, t: TEST_TIME + 80_000 },
  ]);
});

test('an app killed at minute 20 and opened at minute 25 has the task’s points, shows 25:00 and tracks again', async () => {
  const { device, runLocationTask } = await startHeadlessProcess();
  await runLocationTask(buildTaskBody(buildFixes(TEST_TIME, 15)));
  device.clock.advanceTime(25 * MINUTE_MS);

  await renderApp(await restartDevice(device));

  expect(await screen.findByText('25:00')).toBeOnTheScreen();
  await waitFor(() =>
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
      'walk-location',
      expect.objectContaining({ foregroundService: expect.any(Object), pausesUpdatesAutomatically: false }),
    ),
  );
  await pressControl('Walk in progress, Biscuit');
  expect(await screen.findByText('0.93')).toBeOnTheScreen();
});

test('the location task ignores an error event', async () => {
  const { runLocationTask } = await startHeadlessProcess();

  await expect(runLocationTask({ data: null, error: { code: 0, message: 'kCLErrorDomain' } })).resolves.toBeUndefined();
});

test.each([
  ['notAsked', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: true }],
  ['blocked', { status: 'denied', granted: false, canAskAgain: false }],
  ['approximate', { status: 'granted', granted: true, ios: { accuracy: 'reduced' } }],
  ['approximate', { status: 'granted', granted: true, android: { accuracy: 'coarse' } }],
  ['precise', { status: 'granted', granted: true, android: { accuracy: 'fine' } }],
])('getAccess is %s for %j', async (expectedAccess, permission) => {
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce(permission);

  expect(await nativeLocationService.getAccess()).toBe(expectedAccess);
});

test('getAccess is servicesOff when location services are off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);

  expect(await nativeLocationService.getAccess()).toBe('servicesOff');
});

test.each([
  [true, 1],
  [false, 0],
])('stopTracking with isTaskRegisteredAsync %s stops updates %i times', async (isRegistered, expectedCount) => {
  TaskManager.isTaskRegisteredAsync.mockResolvedValueOnce(isRegistered);

  await nativeLocationService.stopTracking();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCount);
});
