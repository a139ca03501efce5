import { expect } from '@playwright/test';
import { createInvoicedDevice, enableCardPayments, payByCard } from '../support/billing.ts';
import { openPreview, test } from '../support/browser/browserTest.ts';
import { addLongInvoice, loadInvoiceDocument } from '../support/browser/invoiceDocuments.ts';
import { listAccessibilityViolations } from '../support/browser/listAccessibilityViolations.ts';
import { createSignedInDevice, WALKER_EMAIL } from '../support/devices.ts';

/** The width inside the margins of an A4 page, in CSS pixels. */
const PRINTABLE_WIDTH = 665;

/** The width and height of each page, in whole points. */
function listPageSizes(pdf) {
  const mediaBoxes = pdf.toString('latin1').matchAll(/\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g);
  return [...mediaBoxes].map(([, width, height]) => `${Math.round(width)} × ${Math.round(height)}`);
}

test('acceptance 9: a card payment on the pay page shows as paid in the walker’s Ledger', async ({ page, server }) => {
  const { device, invoice } = await createInvoicedDevice(server);
  await enableCardPayments(server, device);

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
    const { device, invoice } = await createInvoicedDevice(server);
    await enableCardPayments(server, device);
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
  const { device, invoice } = await createInvoicedDevice(server);
  await enableCardPayments(server, device);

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
