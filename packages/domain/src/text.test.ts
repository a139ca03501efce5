import { expect, test } from 'vitest';
import { cleanText, getFirstName, getStreet } from './text.ts';

test.each([
  ['U+0000', 'Bis\0cuit', 'Biscuit'],
  ['a lone surrogate', 'Biscuit\uD83D', 'Biscuit'],
  ['surrounding white space', ' Biscuit\n', 'Biscuit'],
])('removes %s', (_description, text, expected) => {
  expect(cleanText(text)).toBe(expected);
});

test('keeps emoji, accents and inner line breaks', () => {
  expect(cleanText('Siân 🐕\nRolo')).toBe('Siân 🐕\nRolo');
});

test.each([
  ['Hannah Clarke', 'Hannah'],
  ['Drew Clarke', 'Drew'],
  ['Mrs Patel', 'Mrs Patel'],
  ['Mr & Mrs Jones', 'Mr & Mrs Jones'],
  ['Dr. Okafor', 'Dr. Okafor'],
  ['The Clarkes', 'The Clarkes'],
  ['J Smith', 'J Smith'],
  ['Clarke, Hannah', 'Clarke, Hannah'],
])('%j is addressed as %j', (name, expected) => {
  expect(getFirstName(name)).toBe(expected);
});

test.each([
  ['14 Elm Road, Bristol', '14 Elm Road'],
  ['14, Elm Road, Bristol', '14, Elm Road'],
  ['Flat 2b\n14 Elm Road\nBristol', 'Flat 2b, 14 Elm Road'],
  ['Flat 2 Elm Court, Bristol', 'Flat 2 Elm Court'],
  ['', ''],
])('the street of %j is %j', (addressText, expected) => {
  expect(getStreet(addressText)).toBe(expected);
});
