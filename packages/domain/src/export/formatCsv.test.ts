import { expect, test } from 'vitest';
import { formatCsv, unescapeCsvCell } from './formatCsv.ts';

function formatCell(text) {
  return formatCsv([text], { Value: (value) => value }).replace('\uFEFFValue\r\n', '');
}

test('starts with a byte order mark and separates rows as Excel does', () => {
  expect(formatCsv(['Zoë'], { Name: (name) => name })).toBe('\uFEFFName\r\nZoë');
});

test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '\t=1', '=1\n+1', "'=1", '0482', '123456789012'])(
  'writes %j after an apostrophe, so that a spreadsheet keeps it as text',
  (text) => {
    expect(formatCell(text)).toBe(`"'${text}"`);
  },
);

test.each(['-12.50', '0.00', '07700 900123', "O'Neill"])('writes %s unchanged', (text) => {
  expect(formatCell(text)).toBe(text);
});

test.each([
  ["'=1+1", '=1+1'],
  ["''=1", "'=1"],
  ["'0482", '0482'],
  ["'Arry", "'Arry"],
])('unescapes %s as %s', (cell, expectedText) => {
  expect(unescapeCsvCell(cell)).toBe(expectedText);
});
