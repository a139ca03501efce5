import { expect, jest, test } from '@jest/globals';
import { composeAsync } from 'expo-mail-composer';
import { printAsync, printToFileAsync } from 'expo-print';
import { nativeMailComposer } from './nativeMailComposer.ts';
import { nativePrinter } from './nativePrinter.ts';

jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'cache/font.ttf' }) }) },
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: jest.fn((...segments) => ({
    uri: segments.join('/'),
    base64: async () => 'Rk9OVA==',
    bytes: async () => Uint8Array.of(37, 80, 68, 70),
    create: jest.fn(),
    write: jest.fn(),
    delete: jest.fn(),
  })),
}));
jest.mock('expo-mail-composer', () => ({
  composeAsync: jest.fn(async () => ({ status: 'sent' })),
  MailComposerStatus: { CANCELLED: 'cancelled', SAVED: 'saved' },
}));
jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async () => ({ uri: 'cache/print.pdf' })),
}));

const DOCUMENT_HTML = '<head></head><body>Invoice</body>';
const attachment = { name: 'Invoice-1.pdf', mimeType: 'application/pdf', bytes: Uint8Array.of(37, 80, 68, 70) };
const draft = { to: 'hannah@example.com', subject: 'Invoice', body: 'Hi', attachment };

test('createPdf returns the printed file under the given name', async () => {
  expect(await nativePrinter.createPdf(DOCUMENT_HTML, 'Invoice-1')).toEqual(attachment);
});

test('createPdf prints on A4 with inlined fonts', async () => {
  await nativePrinter.createPdf(DOCUMENT_HTML, 'Invoice-1');

  expect(printToFileAsync.mock.calls[0][0]).toMatchObject({
    width: 595,
    height: 842,
    html: expect.stringContaining('url(data:font/ttf;base64,Rk9OVA==)'),
  });
});

test('closing the preview without printing is not an error', async () => {
  printAsync.mockRejectedValueOnce(Object.assign(new Error('Incomplete'), { code: 'ERR_PRINT_INCOMPLETE' }));

  await expect(nativePrinter.previewPdf(DOCUMENT_HTML)).resolves.toBeUndefined();
});

test('any other failure of the preview is thrown', async () => {
  printAsync.mockRejectedValueOnce(new Error('No view controller'));

  await expect(nativePrinter.previewPdf(DOCUMENT_HTML)).rejects.toThrow('No view controller');
});

test('composeEmail attaches a file in the cache directory', async () => {
  await nativeMailComposer.composeEmail(draft);

  expect(composeAsync.mock.calls[0][0]).toMatchObject({
    recipients: ['hannah@example.com'],
    attachments: ['cache/temporary/Invoice-1.pdf'],
  });
});

test.each([
  ['sent', true],
  ['undetermined', true],
  ['saved', false],
  ['cancelled', false],
])('composeEmail maps the status %s to %s', async (status, expectedResult) => {
  composeAsync.mockResolvedValueOnce({ status });

  expect(await nativeMailComposer.composeEmail(draft)).toBe(expectedResult);
});
