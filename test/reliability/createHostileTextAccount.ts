import { deleteClient } from '@dog-walker/mobile/data/clients/deleteClient.ts';
import { encryptEntryInstructions } from '@dog-walker/mobile/data/clients/entryInstructions.ts';
import { recordPayment } from '@dog-walker/mobile/data/payments/paymentCommands.ts';
import { createTimeOff } from '@dog-walker/mobile/data/timeOff/timeOffCommands.ts';
import { publishReport } from '@dog-walker/mobile/data/visits/reportCommands.ts';
import { createPriceListItem } from '@dog-walker/mobile/data/walker/priceListCommands.ts';
import { updateBusinessDetails } from '@dog-walker/mobile/data/walker/walkerCommands.ts';
import { publishBookingPage } from '../support/autopilot.ts';
import { addCharge, addInvoice, CLIENT_EMAIL, readInvoice } from '../support/billing.ts';
import { syncDevices } from '../support/devices.ts';
import { addBooking, addClient } from '../support/records.ts';
import { addBookedClient, addTrackedWalk, buildNoteEdit, createPhotoEdit } from '../support/walks.ts';

/** A formula, quotes, markup, an entity, URL syntax, an emoji, U+0000, a mail header and an iCalendar line. */
const HOSTILE_TEXT = `=1+1"'></title></textarea><xss>&amp;#%🐕\0\\;" xss="\r\nBcc:xss@example.com\r\nEND:VEVENT`;
export const STORED_TEXT = HOSTILE_TEXT.replace('\0', '');
/** The part of `STORED_TEXT` that remains in a first name or a single line. */
export const FIRST_WORD = `=1+1"'></title></textarea><xss>&amp;#%🐕\\;"`;
export const REPORT_TOKEN = 'ab'.repeat(16);

export function fillFields(...fieldNames) {
  return Object.fromEntries(fieldNames.map((name) => [name, HOSTILE_TEXT]));
}

/** A synced account that has `HOSTILE_TEXT` in every free-text field, with a shared report and a draft invoice. */
export async function createHostileTextAccount(server) {
  const device = await publishBookingPage(server, fillFields('bookingPageIntroduction', 'boardingLicenceNumber'));
  await device.runCommand(updateBusinessDetails, fillFields('name', 'businessName', 'addressText', 'bankText'));
  const priceListItemId = await device.runCommand(createPriceListItem, {
    name: HOSTILE_TEXT,
    durationMin: 60,
    ratePence: 1000,
    extraDogRatePence: null,
    isTracked: true,
  });
  const clientFields = {
    ...fillFields('name', 'addressText', 'vetName'),
    email: CLIENT_EMAIL,
    phone: '+447700900101',
    entryInstructions: encryptEntryInstructions(device, STORED_TEXT),
    emergencyContacts: [{ ...fillFields('name', 'relation'), id: device.createId(), phone: null }],
    dogs: [fillFields('name', 'breed', 'temperament', 'diet', 'medicalNotes')],
  };
  const bookingValues = { priceListItemId, notes: HOSTILE_TEXT };
  const client = await addBookedClient(device, clientFields, bookingValues);
  const { clientId } = client;
  await addBooking(device, client, {
    ...bookingValues,
    date: '2027-01-20',
    intervalWeeks: 1,
    repeatEndDate: '2027-01-27',
  });
  await device.runCommand(createTimeOff, {
    clientId,
    startDate: '2027-03-01',
    endDate: '2027-03-02',
    skippedBookingIds: [],
  });
  await device.runCommand(deleteClient, (await addClient(device, fillFields('name'))).clientId);

  await addTrackedWalk(
    device,
    [client],
    [buildNoteEdit(client, HOSTILE_TEXT), await createPhotoEdit(device, [client])],
  );
  await device.runCommand(publishReport, client.visitId, REPORT_TOKEN);
  await addCharge(device, client, 500, fillFields('description'));
  const { id: invoiceId } = await addInvoice(device, client);
  await device.runCommand(recordPayment, { clientId, invoiceId, amountPence: 100, method: 'cash' });
  await syncDevices(device);
  return { device, priceListItemId, invoice: await readInvoice(device, invoiceId) };
}
