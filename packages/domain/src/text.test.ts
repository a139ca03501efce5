import { expect, test } from 'vitest';
import { cleanText } from './text.ts';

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
