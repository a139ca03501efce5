import { DAY_MS } from '@dog-walker/domain/time/durations.ts';
import { describeSchedule } from '@dog-walker/test/describeSchedule.ts';
import { createOfflineDevice } from '@dog-walker/test/devices.ts';
import { addBooking, addClient, listBookingsOn } from '@dog-walker/test/records.ts';
import { changeAppState, fillField, openTab, pressControl, renderApp } from '@dog-walker/test/renderApp.tsx';
import { startBookedWalk } from '@dog-walker/test/walks.ts';
import { describe, expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { createPriceListItem } from '../../data/walker/priceListCommands.ts';

async function renderWithBooking(values = {}) {
  const device = await createOfflineDevice();
  await addBooking(device, await addClient(device), values);
  await renderApp(device);
  return device;
}

describe('Today', () => {
  test('skips a booking through the swipe’s accessibility action, with Undo', async () => {
    await renderWithBooking();
    const row = await screen.findByRole('button', { name: /^11:00, Biscuit/ });

    await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'Skip' } });
    await screen.findByText('Skipped');
    await pressControl('Undo');

    expect(await screen.findByText('Next')).toBeOnTheScreen();
  });

  test('completes the first step of a new account’s checklist', async () => {
    await renderApp(await createOfflineDevice());

    await pressControl('Add a client');
    await fillField('Owner’s name', 'Hannah Clarke');
    await pressControl('Save client');

    expect(await screen.findByRole('button', { name: 'Add a client, done' })).toBeOnTheScreen();
  });

  test('skips a selected group', async () => {
    const device = await renderWithBooking();
    await addBooking(device, await addClient(device, { name: 'Tom Okafor', dogNames: ['Otis'] }));

    await pressControl('Select');
    await pressControl(/^11:00, 2 dogs/);
    await pressControl('Skip');

    expect(await describeSchedule(device, '2027-01-13')).toEqual(['01-13 11:00 skipped', '01-13 11:00 skipped']);
  });

  test('moves to the new day on resume', async () => {
    const device = await renderWithBooking();
    await screen.findByText('Wednesday 13 January');

    device.clock.advanceTime(DAY_MS);
    await changeAppState('active');

    expect(await screen.findByText('Thursday 14 January')).toBeOnTheScreen();
  });

  test('counts yesterday’s booking as not logged', async () => {
    await renderWithBooking({ date: '2027-01-12' });

    expect(await screen.findByText('1 visit not logged yet')).toBeOnTheScreen();
  });

  test('counts today’s ended booking with yesterday’s, as the list of them does', async () => {
    const device = await createOfflineDevice();
    const household = await addClient(device);
    await addBooking(device, household, { date: '2027-01-12' });
    await addBooking(device, household, { time: '08:00' });
    await renderApp(device);

    await pressControl('2 visits not logged yet');

    expect(await screen.findByRole('button', { name: 'Log all 2 as booked' })).toBeOnTheScreen();
  });

  test('"Log all" leaves out a walk that is still running after its booked end', async () => {
    const device = await createOfflineDevice();
    const household = await addClient(device);
    await addBooking(device, household, { date: '2027-01-11' });
    await addBooking(device, household, { date: '2027-01-12' });
    await startBookedWalk(device, [{ key: await addBooking(device, household, { time: '09:00' }) }]);
    await renderApp(device);
    await pressControl('3 visits not logged yet');

    await pressControl('Log all 2 as booked');

    await screen.findByRole('button', { name: 'Undo' });
    expect(await device.listRows('visit')).toHaveLength(2);
  });

  test('moves to the new day at midnight', async () => {
    const device = await createOfflineDevice({ time: Date.parse('2027-01-13T23:59:59.500Z') });
    await renderApp(device);
    await screen.findByText('Wednesday 13 January');

    device.clock.advanceTime(500);

    expect(await screen.findByText('Thursday 14 January')).toBeOnTheScreen();
  });
});

describe('the Booking editor', () => {
  test('selects the first client when it is added from the editor', async () => {
    await renderApp(await createOfflineDevice());
    await pressControl('Book a walk');

    await pressControl('Add your first client');
    await fillField('Owner’s name', 'Hannah Clarke');
    await fillField('Dog’s name', 'Biscuit');
    await pressControl('Save client');

    expect(await screen.findByRole('checkbox', { name: 'Biscuit', checked: true })).toBeOnTheScreen();
  });

  test('previews the dates of alternate Mondays from a Wednesday', async () => {
    await renderWithBooking();

    await pressControl('New booking');
    await pressControl('Every 2 weeks', 'radio');
    await pressControl('Monday', 'checkbox');
    await pressControl('Wednesday', 'checkbox');

    expect(screen.getByText('25 Jan, then 8, 22 Feb, 8 Mar')).toBeOnTheScreen();
  });

  test.each([
    ['This one', [2000, null]],
    ['This and future', [2000, 2000]],
  ])('applies an edit to "%s"', async (scope, expectedRates) => {
    const device = await renderWithBooking({ intervalWeeks: 1 });

    await pressControl(/^11:00, Biscuit/);
    await pressControl('Edit booking');
    await fillField('Usual rate, per dog', '20');
    await pressControl(/^Save booking/);
    await pressControl(new RegExp(scope));

    expect((await listBookingsOn(device, '2027-01-13', '2027-01-20')).map((booking) => booking.ratePence)).toEqual(
      expectedRates,
    );
  });

  test('offers a service from the price list at its rate', async () => {
    await renderWithBooking();
    await openTab('Settings');
    await pressControl(/^Price list/);
    await pressControl('Add a service');
    await fillField('Name', 'Pop-in');
    await fillField('Length in minutes', '20');
    await fillField('Rate, per dog', '9.50');
    await pressControl('Save service');
    await pressControl('Back');

    await openTab('Today');
    await pressControl('New booking');
    await pressControl('Pop-in', 'radio');

    expect(screen.getByRole('button', { name: 'Save booking · £9.50' })).toBeOnTheScreen();
  });
});

test('a tap on a free time in the Calendar books that time', async () => {
  const device = await renderWithBooking();

  await openTab('Calendar');
  await pressControl('Friday 15 January');
  await pressControl('Book Fri 15 Jan at 14:30');
  await pressControl(/^Save booking/);

  expect(await describeSchedule(device, '2027-01-15')).toEqual(['01-15 14:30']);
});

test('a group in the Calendar opens the Booking editor at its time', async () => {
  const device = await renderWithBooking({ time: '14:00' });
  await addBooking(device, await addClient(device, { name: 'Tom Okafor', dogNames: ['Otis'] }), { time: '14:00' });
  await openTab('Calendar');
  await pressControl('Wed 13 Jan, 14:00, Biscuit & Otis');

  await pressControl('Add a dog to this walk');

  expect(await screen.findByRole('button', { name: 'Start time, 14:00' })).toBeOnTheScreen();
});

test('a covered block in the Calendar lists the walk that covers it', async () => {
  const device = await renderWithBooking({ time: '14:00' });
  await addBooking(device, await addClient(device, { name: 'Tom Okafor', dogNames: ['Otis'] }), { time: '14:10' });
  await openTab('Calendar');

  await pressControl('Wed 13 Jan, 14:00, Biscuit');

  expect(await screen.findByText('Wed 13 Jan, 14:10')).toBeOnTheScreen();
});

test('a Calendar block names a medical alert', async () => {
  const device = await createOfflineDevice();
  await addBooking(device, await addClient(device, { dogs: [{ name: 'Pepper', medicalNotes: 'Chicken allergy' }] }));
  await renderApp(device);

  await openTab('Calendar');

  expect(await screen.findByRole('button', { name: 'Wed 13 Jan, 11:00, Pepper, medical alert' })).toBeOnTheScreen();
});

test('the time picker sets any minute', async () => {
  await renderWithBooking();
  await pressControl('New booking');
  await pressControl(/^Start time/);

  await pressControl('Hour 14', 'radio');
  await pressControl('Minute 45', 'radio');
  await pressControl('One minute later');
  await pressControl('Set to 14:46');

  expect(screen.getByRole('button', { name: 'Start time, 14:46' })).toBeOnTheScreen();
});

test('the time-off editor skips the occurrences of the next seven days by default', async () => {
  const device = await renderWithBooking({ intervalWeeks: 1 });

  await openTab('Settings');
  await pressControl(/^Time off/);
  await pressControl('Add time off');
  await pressControl('Save time off');

  expect(await describeSchedule(device, '2027-01-13', '2027-01-27')).toEqual(['01-13 11:00', '01-27 11:00']);
});

test('the time-off editor skips a selected one-off booking', async () => {
  const device = await renderWithBooking({ date: '2027-01-15' });
  await openTab('Settings');
  await pressControl(/^Time off/);
  await pressControl('Add time off');

  await pressControl('Skip Biscuit, Fri 15 Jan', 'checkbox');
  await pressControl('Save time off');

  expect(await describeSchedule(device, '2027-01-15')).toEqual(['01-15 11:00 skipped']);
});

test('removing an edited service returns to the price list without a discard confirmation', async () => {
  const device = await createOfflineDevice();
  const item = { name: 'Pop-in', durationMin: 20, ratePence: 950, extraDogRatePence: null, isTracked: false };
  await device.runCommand(createPriceListItem, item);
  await renderApp(device);
  await openTab('Settings');
  await pressControl(/^Price list/);
  await pressControl(/^Pop-in/);
  await fillField('Name', 'Visit');

  await pressControl('Remove from price list');

  expect(await screen.findByText('None yet')).toBeOnTheScreen();
});
