import { expect, test } from 'vitest';
import { poundsInputSchema } from './inputSchemas.ts';

test.each([
  ['1.999', 'Enter an amount like 15 or 12.50'],
  ['abc', 'Enter an amount like 15 or 12.50'],
  ['', 'Enter an amount like 15 or 12.50'],
  ['100,000.01', 'Amounts can’t be more than £100,000.00'],
])('the amount %j has the message %j', (text, expected) => {
  expect(poundsInputSchema.safeParse(text).error.issues[0].message).toBe(expected);
});
