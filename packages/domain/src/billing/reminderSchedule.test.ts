import { expect, test } from 'vitest';
import { isReminderDue } from './reminderSchedule.ts';

const invoice = { dueDate: '2027-06-30', sentAt: Date.parse('2027-06-16T12:00:00Z'), lastReminderAt: null };

test.each([
  ['2027-06-30T12:00:00Z', false],
  ['2027-07-01T07:59:00Z', false],
  ['2027-07-01T08:00:00Z', true],
  ['2027-07-01T16:59:00Z', true],
  ['2027-07-01T17:00:00Z', false],
])('the first reminder needs 09:00 to 18:00 in London after the due date: %s is %s', (time, isExpected) => {
  expect(isReminderDue(invoice, Date.parse(time))).toBe(isExpected);
});

test.each([
  ['2027-07-07T13:59:00Z', false],
  ['2027-07-07T14:00:00Z', true],
])('a new stage waits for 24 hours after the last reminder: %s is %s', (time, isExpected) => {
  const lastReminderAt = Date.parse('2027-07-06T14:00:00Z');

  expect(isReminderDue({ ...invoice, lastReminderAt }, Date.parse(time))).toBe(isExpected);
});

test('an invoice that was sent after its due date gets no reminder in its first 24 hours', () => {
  const sentAt = Date.parse('2027-07-03T10:00:00Z');

  expect(isReminderDue({ ...invoice, sentAt }, Date.parse('2027-07-03T10:15:00Z'))).toBe(false);
});

test('a draft gets no reminder', () => {
  expect(isReminderDue({ ...invoice, sentAt: null }, Date.parse('2027-07-03T10:00:00Z'))).toBe(false);
});
