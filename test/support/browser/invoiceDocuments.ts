import { embedFonts } from '@dog-walker/design/invoice/embedFonts.ts';
import { renderInvoiceDocument } from '@dog-walker/design/invoice/renderInvoiceDocument.ts';
import { addDays } from '@dog-walker/domain/time/calendarDate.ts';
import { findInvoiceDetail } from '@dog-walker/mobile/data/invoices/invoiceDetail.ts';
import { addCharge, addInvoice, addSentInvoice, enableCardPayments, getCurrentDate, readInvoice } from '../billing.ts';
import { createSignedInDevice } from '../devices.ts';
import { addClient, addLoggedVisit } from '../records.ts';

const LONG_CLIENT_NAME = 'Żaneta Ní Dhúbhghaill-Featherstonehaugh & Siân Müller-Llŷr';

/** A synced draft of a walk and a sit, from a walker who takes card payments. */
export async function createSampleInvoice(server) {
  const device = await createSignedInDevice(server);
  const addressText = '8 Canal Street\nBristol BS7 9JD';
  const household = await addClient(device, {
    name: 'Marta Nowak',
    email: 'marta@example.com',
    addressText,
    dogNames: ['Luna'],
  });
  await addLoggedVisit(device, household, { date: '2027-01-05' });
  await addLoggedVisit(device, household, { type: 'sit', date: '2027-01-06', sitEndDate: '2027-01-09' });
  const { id } = await addInvoice(device, household);
  await enableCardPayments(server, device);
  return { device, household, invoice: await readInvoice(device, id) };
}

/** An invoice of 120 lines with accents, long names and a word that cannot wrap at a space. */
export async function addLongInvoice(device) {
  const addressText = 'Tŷ Gwyn, Ffordd yr Orsaf\nLlanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch\nLL61 5UJ';
  const household = await addClient(device, { name: LONG_CLIENT_NAME, addressText });
  for (let index = 0; index < 120; index++) {
    const description = index % 20 === 1 ? `Day care · ${'Señor_Böðvar_'.repeat(9)}` : 'Day care · Zoë';
    await addCharge(device, household, 10_350, { description, serviceDate: addDays('2026-09-15', index) });
  }
  return addSentInvoice(device, household);
}

async function fetchFontDataUrl(server, name) {
  const response = await fetch(`${server.url}/assets/${name}.woff2`);
  return `data:font/woff2;base64,${Buffer.from(await response.arrayBuffer()).toString('base64')}`;
}

/** Loads into `page` the document that `device` would print, with inlined fonts as on a phone. */
export async function loadInvoiceDocument({ page, server }, device, invoiceId) {
  const { invoice, isPayableByCard } = await device.runQuery(findInvoiceDetail, invoiceId, getCurrentDate(device));
  const documentHtml = embedFonts(renderInvoiceDocument(invoice, isPayableByCard), {
    medium: await fetchFontDataUrl(server, 'figtree-500'),
    bold: await fetchFontDataUrl(server, 'figtree-700'),
    heading: await fetchFontDataUrl(server, 'bricolage-700'),
  });
  await page.setContent(documentHtml);
  await page.evaluate(() => document.fonts.ready);
}
