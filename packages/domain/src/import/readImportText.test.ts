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
  ['clients.xlsx', 10, 'This is a workbook. Save your list as CSV'],
  ['clients.pdf', 10, 'This isn’t a CSV file. Save your list as CSV'],
  ['clients.csv', 5_000_001, 'This file is over the 5 MB limit.'],
])('refuses %s of %i bytes without reading it', async (name, byteCount, message) => {
  const file = { name, byteCount, readBytes: () => expect.unreachable() };

  await expect(readImportText(file)).rejects.toThrow(message);
});
