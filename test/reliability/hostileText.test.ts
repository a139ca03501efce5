import { buildDirectionsUrl } from '@dog-walker/domain/contactUrls.ts';
import { DAY_MS } from '@dog-walker/domain/time/durations.ts';
import { updateClient } from '@dog-walker/mobile/data/clients/clientCommands.ts';
import { buildExportArchive } from '@dog-walker/mobile/data/export/buildExportArchive.ts';
import { composeInvoiceMessage } from '@dog-walker/mobile/data/invoices/composeInvoiceMessage.ts';
import { markInvoiceSent } from '@dog-walker/mobile/data/invoices/invoiceCommands.ts';
import { requestInvoiceEmails } from '@dog-walker/mobile/data/invoices/requestInvoiceEmails.ts';
import { acceptRequest, declineRequest } from '@dog-walker/mobile/data/requests/requestCommands.ts';
import { sendReminders } from '@dog-walker/server/features/billing/emails/sendReminders.ts';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { parse as parseHtml } from 'parse5';
import { expect, vi } from 'vitest';
import { callApi } from '../support/apiRequests.ts';
import { receiveRequest, REQUESTER_EMAIL, submitRequest } from '../support/autopilot.ts';
import { CLIENT_EMAIL } from '../support/billing.ts';
import { syncDevices } from '../support/devices.ts';
import { fetchCalendarEvents } from '../support/fetchCalendarEvents.ts';
import { test } from '../support/serverTest.ts';
import { TEST_TIME } from '../support/testTime.ts';
import {
  createHostileTextAccount,
  fillFields,
  FIRST_WORD,
  REPORT_TOKEN,
  STORED_TEXT,
} from './createHostileTextAccount.ts';

const requestValues = fillFields('name', 'addressText', 'dogNames', 'notes');
const safeHtml = { showsText: true, hasInjectedMarkup: false, hasNullCharacter: false };

function listNodes(node) {
  return [node, ...(node.childNodes ?? []).flatMap(listNodes)];
}

/** Parses `html` as a browser does. Unescaped, `HOSTILE_TEXT` creates an element or an attribute named "xss". */
function inspectHtml(html) {
  const nodes = listNodes(parseHtml(html));
  const attributes = nodes.flatMap((node) => node.attrs ?? []);
  return {
    showsText: [...nodes, ...attributes].some(({ value }) => value?.includes(FIRST_WORD)),
    hasInjectedMarkup: [...nodes, ...attributes].some(({ tagName, name }) => (tagName ?? name) === 'xss'),
    hasNullCharacter: html.includes('\0'),
  };
}

async function fetchText(url, formValues?) {
  return (await fetch(url, formValues && { method: 'POST', body: new URLSearchParams(formValues) })).text();
}

async function expectSafeEmail(server, recipient) {
  const email = await vi.waitUntil(() => server.mailbox.listMessagesTo(recipient)[0], 20_000);
  expect(email.recipients).toEqual([recipient]);
  expect(email.headers.has('bcc')).toBe(false);
  expect(email.from.value).toEqual([{ address: 'hello@example.com', name: expect.stringContaining('🐕') }]);
  expect(email.text).toContain(FIRST_WORD);
  expect(inspectHtml(email.html)).toEqual(safeHtml);
}

test.for([
  ['the pay page', (_server, { invoice }) => fetchText(invoice.payLinkUrl)],
  ['the walk report', ({ url }) => fetchText(`${url}/r/${REPORT_TOKEN}`)],
  ['the walk picker', ({ url }, { priceListItemId }) => fetchText(`${url}/b/muddy-paws?service=${priceListItemId}`)],
  ['the sit picker', ({ url }) => fetchText(`${url}/b/muddy-paws?service=sit`)],
  ['the page of a sent request', async (server) => (await submitRequest(server, requestValues)).html],
])('%s shows stored text as text', async ([, fetchPage], { server }) => {
  const account = await createHostileTextAccount(server);

  expect(inspectHtml(await fetchPage(server, account))).toEqual(safeHtml);
});

test.for([
  ['/b/muddy-paws/request', { ...requestValues, ...fillFields('email', 'phone', 'service', 'start') }],
  ['/b/muddy-paws/request', { service: 'sit', ...fillFields('startDate', 'startTime', 'endDate', 'endTime') }],
  ['/delete-account', fillFields('email')],
  ['/delete-account/confirm', fillFields('email', 'code')],
])('the refused form of %s repeats its input as text', async ([path, values], { server }) => {
  await createHostileTextAccount(server);

  const html = await fetchText(server.url + path, values);

  expect(html).toContain('&lt;xss>');
  expect(inspectHtml(html).hasInjectedMarkup).toBe(false);
});

test('text in a public URL causes no server error', async ({ server }) => {
  await createHostileTextAccount(server);
  const text = encodeURIComponent(`'\0<xss>🐕`);
  const expectedStatuses = {
    [`/b/${text}`]: 404,
    [`/b/${text}/request`]: 404,
    [`/b/muddy-paws/request/${text}`]: 404,
    [`/b/muddy-paws?service=${text}&date=${text}`]: 200,
    [`/b/muddy-paws/request?start=${text}`]: 200,
    [`/ics/${text}`]: 404,
    [`/pay/${text}`]: 404,
    [`/r/${text}`]: 404,
  };

  const statuses = {};
  for (const path in expectedStatuses) statuses[path] = (await fetch(server.url + path, { method: 'HEAD' })).status;

  expect(statuses).toEqual(expectedStatuses);
});

test('the server removes U+0000 and lone surrogates from an operation that has them', async ({ server }) => {
  const { device, invoice } = await createHostileTextAccount(server);
  const payload = { recipient: { ...invoice.recipient, name: 'A\0n\uD83Dn' } };
  const syncOp = {
    id: device.createId(),
    entity: 'invoice',
    recordId: invoice.id,
    op: 'upsert',
    payload,
    createdAt: TEST_TIME,
  };

  await callApi(server, '/sync/push', { ...device.credentialStore.getCredentials(), body: { ops: [syncOp] } });

  expect(await server.queryRows(`select recipient->>'name' as name from invoices`)).toEqual([{ name: 'Ann' }]);
});

test('the invoice email keeps text out of its headers and markup', async ({ server }) => {
  const { device, invoice } = await createHostileTextAccount(server);

  await requestInvoiceEmails(device, [invoice.id]);

  await expectSafeEmail(server, CLIENT_EMAIL);
});

test('the reminder email keeps text out of its headers and markup', async ({ server }) => {
  const { device, invoice } = await createHostileTextAccount(server);
  await device.runCommand(markInvoiceSent, invoice.id, 'email');
  await syncDevices(device);
  server.clock.advanceTime(15 * DAY_MS);

  await sendReminders(server.dependencies);

  await expectSafeEmail(server, CLIENT_EMAIL);
});

test.for([
  ['acceptance', acceptRequest],
  ['refusal', declineRequest],
])('the %s email keeps text out of its headers and markup', async ([, answerRequest], { server }) => {
  const { device } = await createHostileTextAccount(server);
  await device.runCommand(answerRequest, await receiveRequest(server, device, requestValues), null);

  await syncDevices(device);

  await expectSafeEmail(server, REQUESTER_EMAIL);
});

test('the document of the invoice PDF shows text as text', async ({ server }) => {
  const { device, invoice } = await createHostileTextAccount(server);

  await composeInvoiceMessage(device, device.services, { invoiceId: invoice.id, channel: 'email', purpose: 'invoice' });

  const [{ attachment }] = device.services.mailComposer.history.getState().drafts;
  expect(inspectHtml(strFromU8(attachment.bytes))).toEqual(safeHtml);
});

test('the WhatsApp link holds the whole message in one parameter', async ({ server }) => {
  const { device, invoice } = await createHostileTextAccount(server);

  await composeInvoiceMessage(device, device.services, {
    invoiceId: invoice.id,
    channel: 'whatsapp',
    purpose: 'invoice',
  });

  const url = new URL(device.services.linking.history.getState().openedUrls[0]);
  expect([...url.searchParams]).toEqual([['text', expect.stringContaining(STORED_TEXT)]]);
});

test.for([
  ['apple', 'daddr'],
  ['google', 'destination'],
])('the %s directions link holds the address in %s', ([provider, parameter]) => {
  expect(new URL(buildDirectionsUrl(STORED_TEXT, provider)).searchParams.get(parameter)).toBe(
    `${FIRST_WORD} xss=", Bcc:xss@example.com, END:VEVENT`,
  );
});

test('the calendar feed keeps text inside the properties of its three events', async ({ server }) => {
  const { device } = await createHostileTextAccount(server);
  const [{ calendarFeedUrl }] = await device.listRows('walker');
  const text = STORED_TEXT.replaceAll('\r\n', '\n');

  const events = await fetchCalendarEvents(calendarFeedUrl);

  expect(events).toMatchObject(
    Array(3).fill({
      summary: `${text} · ${text}`,
      location: text.replaceAll('\n', ', '),
      description: `${text}\n07700 900101`,
    }),
  );
});

test('the calendar feed has no lone carriage return or other control character', async ({ server }) => {
  const { device, invoice } = await createHostileTextAccount(server);
  await device.runCommand(updateClient, invoice.clientId, { name: 'A\rEND:VEVENT\u0007\u001B' });
  await syncDevices(device);
  const [{ calendarFeedUrl }] = await device.listRows('walker');

  const feed = await fetchText(calendarFeedUrl);

  expect(feed.replaceAll('\r\n', '')).not.toMatch(/\p{Cc}/u);
});

test('every exported file keeps text in one cell that is not a formula', async ({ server }) => {
  const { device } = await createHostileTextAccount(server);

  const files = Object.entries(
    unzipSync((await buildExportArchive(device, { includesEntryInstructions: true })).bytes),
  );

  expect(files).toHaveLength(11);
  for (const [name, bytes] of files) {
    const { data, errors } = Papa.parse(strFromU8(bytes), { header: true, delimiter: ',' });
    const cells = data.flatMap(Object.values);
    expect(errors, name).toEqual([]);
    expect(cells, name).toContain(`'${STORED_TEXT}`);
    expect(cells, name).not.toContainEqual(expect.stringMatching(/^[=+@]/));
  }
});
