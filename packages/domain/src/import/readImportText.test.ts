import { expect, test } from 'vitest';
import { readImportText } from './readImportText.ts';

const TEXT = 'Owner,Dog,Rate\nZoë Kowalska,Rolo,£15\n';

function buildFile(name, bytes) {
  return { name, byteCount: bytes.length, readBytes: async () => new Uint8Array(bytes) };
}

test.each([
  ['UTF-8', Buffer.from(TEXT)],
  ['UTF-8 with a byte order mark', Buffer.from(`\uFEFF${TEXT}`)],
  ['Windows-1252', Buffer.from(TEXT, 'latin1')],
  ['UTF-16LE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le').swap16()],
])('decodes %s', async (_encoding, bytes) => {
  expect(await readImportText(buildFile('Clients.CSV', bytes))).toBe(TEXT);
});

test.each([
  ['utf8', 'Name,Dog,Rate,Phone\r\nDev Cole,Pepper,£12,07700 900707\r\n'],
  ['latin1', 'Name\r\nJosé Shah\r\n'],
])('decodes a short %s file with one non-ASCII character', async (encoding, text) => {
  expect(await readImportText(buildFile('clients.csv', Buffer.from(text, encoding)))).toBe(text);
});

test('decodes the curly apostrophe of Windows-1252', async () => {
  expect(await readImportText(buildFile('clients.csv', Buffer.from('O\x92Neill', 'latin1')))).toBe('O’Neill');
});

test.each([
  ['clients.xlsx', 10, 'This is a workbook. Save your list as CSV'],
  ['clients.pdf', 10, 'This isn’t a CSV file. Save your list as CSV'],
  ['clients.csv', 5_000_001, 'This file is over the 5 MB limit.'],
])('refuses %s of %i bytes without reading it', async (name, byteCount, message) => {
  const file = { name, byteCount, readBytes: () => expect.unreachable() };

  await expect(readImportText(file)).rejects.toThrow(message);
});
