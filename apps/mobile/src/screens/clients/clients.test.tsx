import { describeSchedule } from '@dog-walker/test/describeSchedule.ts';
import { createOfflineDevice } from '@dog-walker/test/devices.ts';
import { addBooking, addClient, addLoggedVisit } from '@dog-walker/test/records.ts';
import { changeAppState, fillField, openTab, pressControl, renderApp } from '@dog-walker/test/renderApp.tsx';
import { describe, expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { encryptEntryInstructions } from '../../data/clients/entryInstructions.ts';

const ENTRY_CODE = 'Key safe 4827';

async function createDeviceWithClient() {
  const device = await createOfflineDevice();
  const household = await addClient(device, {
    phone: '+447700900101',
    email: 'hannah@example.com',
    addressText: '14 Alder Road',
    entryInstructions: encryptEntryInstructions(device, ENTRY_CODE),
  });
  return { device, household };
}

async function openClientDetail(device) {
  await renderApp(device);
  await openTab('Clients');
  await pressControl(/^Hannah Clarke/);
}

async function openNewClient() {
  const device = await createOfflineDevice();
  await renderApp(device);
  await openTab('Clients');
  await pressControl('Add client');
  return device;
}

describe('the Client editor', () => {
  test('saves a picked contact with its first dog', async () => {
    const device = await openNewClient();

    await pressControl('Choose from contacts');
    await fillField('Dog’s name', 'Juno');
    await pressControl('Save client');

    expect(await device.listRows('client')).toMatchObject([{ name: 'Zoë Marsh', phone: '+447700900456' }]);
    expect(await device.listRows('dog')).toMatchObject([{ name: 'Juno' }]);
  });

  test('encrypts the entry instructions that are typed', async () => {
    const device = await openNewClient();

    await fillField('Owner’s name', 'Hannah Clarke');
    await fillField('Entry instructions', ENTRY_CODE);
    await pressControl('Save client');

    expect((await device.listRows('client'))[0].entryInstructions).toMatch(/^[0-9a-f]{82}$/);
  });

  test('creates one client on a double tap', async () => {
    const device = await openNewClient();
    await fillField('Owner’s name', 'Hannah Clarke');
    const saveButton = screen.getByRole('button', { name: 'Save client' });
    const slowWrite = Promise.withResolvers();
    void device.database.write(() => slowWrite.promise);

    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);
    slowWrite.resolve();

    await screen.findByText('Hannah Clarke added');
    expect(await device.listRows('client')).toHaveLength(1);
  });

  test('announces a field error on iOS, which has no live regions', async () => {
    await openNewClient();
    AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();

    await pressControl('Save client');

    const announcements = AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
    expect(announcements).toEqual(Platform.select({ ios: ['Enter the owner’s name'], android: [] }));
  });

  test('asks before discarding edits', async () => {
    await openNewClient();
    await fillField('Owner’s name', 'Hannah');

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Owner’s name')).toHaveDisplayValue('Hannah');
  });

  test('keeps the form and says why when the disk is full', async () => {
    const device = await openNewClient();
    await fillField('Owner’s name', 'Hannah');
    await fillField('Address', 'a'.repeat(10_000));
    device.sqlite.exec('pragma max_page_count = 1');

    await pressControl('Save client');

    expect(await screen.findByText(/^Your phone’s storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Owner’s name')).toHaveDisplayValue('Hannah');
  });
});

describe('Client detail', () => {
  test.each([
    ['Call', /^tel:\+447700900101$/],
    ['WhatsApp', /^https:\/\/wa\.me\/447700900101$/],
    ['Email', /^mailto:hannah@example\.com$/],
    ['Directions', /=14%20Alder%20Road$/],
  ])('opens %s in one tap', async (label, expectedUrl) => {
    const { device } = await createDeviceWithClient();
    await openClientDetail(device);

    await pressControl(new RegExp(label));

    expect(device.services.linking.history.getState().openedUrls).toEqual([expect.stringMatching(expectedUrl)]);
  });

  test('books a walk at the suggested time in two taps', async () => {
    const { device } = await createDeviceWithClient();
    await openClientDetail(device);

    await pressControl('Book');
    await pressControl('Save booking · £12.00');

    expect(await describeSchedule(device, '2027-01-13')).toEqual(['01-13 11:00']);
  });

  test('counts a client’s unlogged bookings before deleting it', async () => {
    const { device, household } = await createDeviceWithClient();
    await addBooking(device, household, { date: '2027-01-12' });
    await addBooking(device, await addClient(device, { name: 'Tom Okafor' }), { date: '2027-01-12' });
    await openClientDetail(device);

    await pressControl('Delete client');

    expect(
      await screen.findByText('1 visit not logged yet, which can’t be charged after you delete.'),
    ).toBeOnTheScreen();
  });

  test('says what a client owes before deleting it', async () => {
    const { device, household } = await createDeviceWithClient();
    await addLoggedVisit(device, household);
    await openClientDetail(device);

    await pressControl('Delete client');

    expect(
      await screen.findByText('Hannah owes £12.00. £12.00 hasn’t been invoiced. That stays in your Ledger.'),
    ).toBeOnTheScreen();
  });
});

describe('entry instructions', () => {
  async function showEntryCodeOnToday(conditions = {}) {
    const { device, household } = await createDeviceWithClient();
    await addBooking(device, household);
    device.controls.setState(conditions);
    await renderApp(device);
    await pressControl('Show entry instructions');
  }

  test('of the next visit take one tap and the unlock from Today', async () => {
    await showEntryCodeOnToday();

    expect(await screen.findByText(ENTRY_CODE)).toBeOnTheScreen();
  });

  test('mask again on leaving the app', async () => {
    await showEntryCodeOnToday();
    await screen.findByText(ENTRY_CODE);

    await changeAppState('background');

    expect(screen.queryByText(ENTRY_CODE)).toBeNull();
  });

  test('mask again on leaving the screen', async () => {
    await showEntryCodeOnToday();
    await screen.findByText(ENTRY_CODE);

    await openTab('Settings');
    await openTab('Today');

    expect(screen.queryByText(ENTRY_CODE)).toBeNull();
  });

  test.each([
    ['the app', () => changeAppState('background')],
    ['the screen', ({ services }) => act(() => services.notifications.openNotification({ type: 'walk_overrun' }))],
  ])('mask in their editor on leaving %s', async (_description, leaveEditor) => {
    const { device } = await createDeviceWithClient();
    await openClientDetail(device);
    await pressControl('Show entry instructions');
    await pressControl('Edit entry instructions');
    await screen.findByDisplayValue(ENTRY_CODE);

    await leaveEditor(device);

    expect(screen.queryByDisplayValue(ENTRY_CODE, { includeHiddenElements: true })).toBeNull();
  });

  test('tell a phone without a screen lock to set one', async () => {
    await showEntryCodeOnToday({ unlockResult: 'noScreenLock' });

    expect(await screen.findByText(/^Entry codes need a screen lock/)).toBeOnTheScreen();
  });
});
