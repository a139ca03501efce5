import { expect, test } from 'vitest';
import { bookingSlugSchema, suggestBookingSlug } from '../api/bookingSlug.ts';
import { workingHoursFormSchema } from './bookingPageForm.ts';

test.each([
  ['Muddy Paws Bristol', 'muddy-paws-bristol'],
  ['Siân’s Walks & Sits 🐾', 'sians-walks-sits'],
])('suggests a slug for "%s"', (businessName, expected) => {
  expect(suggestBookingSlug(businessName)).toBe(expected);
});

test.each(['ab', 'muddy paws', '-paws', 'a/b/c', 'a'.repeat(41)])('rejects the slug "%s"', (slug) => {
  expect(bookingSlugSchema.safeParse(slug).success).toBe(false);
});

test('rejects a working day that ends before it starts', () => {
  const workingHours = [{ weekday: 1, isWorking: true, startTime: '17:00', endTime: '09:00' }];

  expect(workingHoursFormSchema.safeParse({ workingHours }).error.issues).toMatchObject([
    { path: ['workingHours', 0, 'endTime'], message: 'Finish later than you start' },
  ]);
});
