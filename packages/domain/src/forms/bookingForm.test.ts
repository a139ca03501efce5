import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { bookingFormSchema } from './bookingForm.ts';
import { getNewBookingFormValues, moveBookingDate } from './bookingFormValues.ts';

const wednesdayWalk = {
  ...getNewBookingFormValues({ date: '2027-01-13', time: '11:00' }),
  clientId: randomUUID(),
  dogIds: [randomUUID()],
};

test.each([
  [{ clientId: null }, 'Choose a client'],
  [{ dogIds: [] }, 'Choose at least one dog'],
  [{ intervalWeeks: 1, weekdays: [] }, 'Choose at least one day'],
  [{ intervalWeeks: 1, weekdays: [5], repeatEndDate: '2027-01-14' }, 'This ends before the first visit'],
  [{ type: 'sit', sitEndDate: '2027-01-13' }, 'A sit must end after it starts'],
  [
    { type: 'sit', sitEndDate: '2027-01-16', intervalWeeks: 1, weekdays: [3, 5] },
    'Each stay must end before the next one starts, so within 2 nights',
  ],
  [
    { type: 'sit', sitEndDate: '2027-01-15', sitEndTime: '12:00', intervalWeeks: 1, weekdays: [3, 5] },
    'Each stay must end before the next one starts, so by 11:00',
  ],
])('%j has the message %j', (values, expected) => {
  expect(bookingFormSchema.safeParse({ ...wednesdayWalk, ...values }).error.issues[0].message).toBe(expected);
});

test('moving the start date moves the end of a sit and the repeat day with it', () => {
  expect(moveBookingDate(wednesdayWalk, '2027-01-15')).toEqual({
    date: '2027-01-15',
    sitEndDate: '2027-01-16',
    weekdays: [5],
  });
});
