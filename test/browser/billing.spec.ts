import { updateBusinessDetails } from '@dog-walker/mobile/data/walker/walkerCommands.ts';
import { expect } from '@playwright/test';
import { addCharge, addMismatchedInvoice, createPayableInvoice, payByCard } from '../support/billing.ts';
import { createPhoneDriver, getPreviewUrl, openPreview, test } from '../support/browser/browserTest.ts';
import { addLongInvoice, loadInvoiceDocument } from '../support/browser/invoiceDocuments.ts';
import { listAccessibilityViolations } from '../support/browser/listAccessibilityViolations.ts';
import { createSignedInDevice, syncDevices, WALKER_EMAIL } from '../support/devices.ts';
import { addClient } from '../support/records.ts';

/** The width inside the margins of an A4 page, in CSS pixels. */
const PRINTABLE_WIDTH = 665;

/** The width and height of each page, in whole points. */
function listPageSizes(pdf) {
  const mediaBoxes = pdf.toString('latin1').matchAll(/\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g);
  return [...mediaBoxes].map(([, width, height]) => `${Math.round(width)} × ${Math.round(height)}`);
}

/** Runs in the page. Returns the words that are drawn on more than one line. */
function listWrappedWords() {
  const wrappedWords = [];
  const textNodes = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (textNodes.nextNode()) {
    for (const match of textNodes.currentNode.data.matchAll(/\S+/g)) {
      const range = document.createRange();
      range.setStart(textNodes.currentNode, match.index);
      range.setEnd(textNodes.currentNode, match.index + match[0].length);
      const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lineTops.size > 1) wrappedWords.push(match[0]);
    }
  }
  return wrappedWords;
}

/** Opens the Ledger at 200% text, with a long surname and long invoice numbers in each of its sections. */
async function openLargeTextLedger(page, server) {
  const device = await createSignedInDevice(server);
  await device.runCommand(updateBusinessDetails, { invoicePrefix: 'PAWS-27-' });
  const household = await addClient(device, { name: 'Hannah Featherstonehaugh' });
  await addMismatchedInvoice(server, device, household);
  await addCharge(device, household, 1500);
  await syncDevices(device);

  await page.setViewportSize({ width: 390, height: 2000 });
  await page.goto(`${getPreviewUrl(server)}&phone&fontScale=2`);
  const phone = createPhoneDriver(page);
  await phone.signIn(server, WALKER_EMAIL);
  await phone.openTab('Ledger');
  await expect(page.getByRole('button', { name: 'Mark PAWS-27-0001 paid' })).toBeVisible();
  return phone;
}

test('at 200% text, no surname or invoice number wraps in the Ledger or on a statement', async ({ page, server }) => {
  const phone = await openLargeTextLedger(page, server);
  expect(await page.evaluate(listWrappedWords)).toEqual([]);

  await phone.pressControl(/^Hannah Featherstonehaugh\s*£15.00/);
  await phone.expectText('Day care');
  expect(await page.evaluate(listWrappedWords)).toEqual([]);
});

test('at 200% text, no word wraps on the pay page', async ({ page, server }) => {
  const { invoice } = await createPayableInvoice(server);
  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto(invoice.payLinkUrl);

  await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));

  expect(await page.evaluate(listWrappedWords)).toEqual([]);
});

test('acceptance 9: a card payment on the pay page shows as paid in the walker’s Ledger', async ({ page, server }) => {
  const { invoice } = await createPayableInvoice(server);

  await page.goto(invoice.payLinkUrl);
  await page.getByRole('button', { name: 'Pay £50.00 by card' }).click();
  await page.getByRole('button', { name: 'Pay £50.00', exact: true }).click();
  await expect(page.getByText('Thank you. There’s nothing left to pay.')).toBeVisible();

  const phone = await openPreview(page, server);
  await phone.signIn(server, WALKER_EMAIL);
  await phone.openTab('Ledger');
  await phone.pressControl('Paid', 'radio');
  await expect(phone.root.getByRole('button', { name: /INV-0001.*£50.00.*Paid/ })).toBeVisible();
  await phone.expectText(/Owed to you\s*£0.00/);
});

for (const colorScheme of ['light', 'dark']) {
  test(`no state of the pay page has an accessibility violation in ${colorScheme} mode`, async ({ page, server }) => {
    const { invoice } = await createPayableInvoice(server);
    await page.emulateMedia({ colorScheme });

    for (const suffix of ['', '?checkout=cancelled', '?checkout=completed', '-unknown']) {
      await page.goto(invoice.payLinkUrl + suffix);
      expect(await listAccessibilityViolations(page)).toEqual([]);
    }
    await payByCard(server, invoice);
    await page.goto(invoice.payLinkUrl);
    expect(await listAccessibilityViolations(page)).toEqual([]);
  });
}

test('a short invoice prints on one A4 page', async ({ page, server }) => {
  const { device, invoice } = await createPayableInvoice(server);

  await loadInvoiceDocument({ page, server }, device, invoice.id);

  expect(listPageSizes(await page.pdf({ preferCSSPageSize: true }))).toEqual(['595 × 842']);
});

test('an invoice with 120 lines and long names stays inside the page margins', async ({ page, server }) => {
  const device = await createSignedInDevice(server);
  const invoice = await addLongInvoice(device);
  await page.setViewportSize({ width: PRINTABLE_WIDTH, height: 1000 });

  await loadInvoiceDocument({ page, server }, device, invoice.id);

  await expect(page.getByRole('cell', { name: '£103.50' })).toHaveCount(120);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(PRINTABLE_WIDTH);
});
