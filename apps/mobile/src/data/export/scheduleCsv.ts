import { convertToMiles } from '@dog-walker/domain/distance.ts';
import { formatCsv, type CsvColumns } from '@dog-walker/domain/export/formatCsv.ts';
import type { Booking } from '@dog-walker/domain/model/schedule.ts';
import { formatPoundsInput } from '@dog-walker/domain/money.ts';
import { formatPhoneNumber } from '@dog-walker/domain/phoneNumber.ts';
import { describeRecurrence } from '@dog-walker/domain/schedule/describeSchedule.ts';
import { getLondonDate, getLondonTime, type EpochMs, type Interval } from '@dog-walker/domain/time/londonTime.ts';
import { and, eq, isNull } from 'drizzle-orm';
import { capitalize, compact, round } from 'es-toolkit';
import type { Reader } from '../../database/Database.ts';
import { clients, dogs } from '../../database/tables/client.ts';
import { bookings, series, timeOff } from '../../database/tables/schedule.ts';
import { dogNotes, visits } from '../../database/tables/visit.ts';
import { priceListItems } from '../../database/tables/walker.ts';

/** The names of all clients, dogs and price list items, by id. */
type NamesById = ReadonlyMap<string | null, string>;

type ServiceRow = Pick<Booking, 'clientId' | 'dogIds' | 'type' | 'priceListItemId'>;

export async function readNames(reader: Reader): Promise<NamesById> {
  const names = new Map<string | null, string>();
  for (const table of [clients, dogs, priceListItems]) {
    for (const { id, name } of await reader.select({ id: table.id, name: table.name }).from(table)) names.set(id, name);
  }
  return names;
}

function formatTimestamp(instant: EpochMs): string {
  return `${getLondonDate(instant)} ${getLondonTime(instant)}`;
}

function formatFlag(isSet: boolean | undefined): string {
  return isSet ? 'Yes' : '';
}

const intervalColumns: CsvColumns<Interval> = {
  Start: (row) => formatTimestamp(row.start),
  End: (row) => formatTimestamp(row.end),
};

function buildServiceColumns(names: NamesById): CsvColumns<ServiceRow> {
  return {
    Client: (row) => names.get(row.clientId),
    Dogs: (row) => compact(row.dogIds.map((dogId) => names.get(dogId))).join(', '),
    Service: (row) => names.get(row.priceListItemId) ?? capitalize(row.type),
  };
}

/** One row for each dog of a visit. */
export async function buildVisitsCsv(reader: Reader, names: NamesById): Promise<string> {
  const visitRows = await reader.select().from(visits).where(isNull(visits.deletedAt)).orderBy(visits.start);
  const noteRows = await reader.select().from(dogNotes).where(isNull(dogNotes.deletedAt));
  const notes = new Map(noteRows.map((note) => [`${note.visitId}/${note.dogId}`, note]));
  const rows = visitRows.flatMap((visit) =>
    visit.dogIds.length === 0
      ? [{ ...visit, note: undefined }]
      : visit.dogIds.map((dogId) => ({ ...visit, dogIds: [dogId], note: notes.get(`${visit.id}/${dogId}`) })),
  );
  return formatCsv(rows, {
    ...intervalColumns,
    ...buildServiceColumns(names),
    Miles: (row) => (row.distanceM === 0 ? null : round(convertToMiles(row.distanceM), 2)),
    Note: (row) => row.note?.text,
    Wee: (row) => formatFlag(row.note?.hasUrinated),
    Poo: (row) => formatFlag(row.note?.hasDefecated),
    Water: (row) => formatFlag(row.note?.wasGivenWater),
    Fed: (row) => formatFlag(row.note?.wasFed),
  });
}

function describeRequester({ requester }: Booking): string {
  if (!requester) return '';
  const { name, email, phone, addressText, dogNames } = requester;
  return compact([name, email, formatPhoneNumber(phone ?? ''), addressText, ...dogNames]).join(', ');
}

/** The stored bookings. An occurrence that was never changed or logged follows from its series. */
export async function buildBookingsCsv(reader: Reader, names: NamesById): Promise<string> {
  const joinedRows = await reader
    .select({ booking: bookings, visitId: visits.id })
    .from(bookings)
    .leftJoin(visits, and(eq(visits.bookingId, bookings.id), isNull(visits.deletedAt)))
    .where(isNull(bookings.deletedAt))
    .orderBy(bookings.start);
  const rows = joinedRows.map(({ booking, visitId }): Booking =>
    visitId ? { ...booking, status: 'completed' } : booking,
  );
  return formatCsv(rows, {
    ...intervalColumns,
    ...buildServiceColumns(names),
    Status: (row) => capitalize(row.status),
    'Own rate (£)': (row) => formatPoundsInput(row.ratePence),
    Notes: (row) => row.notes,
    Request: (row) => (row.requestState === 'none' ? '' : capitalize(row.requestState)),
    'Requested by': describeRequester,
  });
}

export async function buildSeriesCsv(reader: Reader, names: NamesById): Promise<string> {
  const rows = await reader.select().from(series).where(isNull(series.deletedAt)).orderBy(series.anchorDate);
  return formatCsv(rows, {
    From: (row) => row.anchorDate,
    Until: (row) => row.endDate,
    ...buildServiceColumns(names),
    Repeats: (row) => describeRecurrence({ ...row, endDate: null }),
    Time: (row) => row.time,
    Minutes: (row) => (row.type === 'walk' ? row.durationMin : null),
    Nights: (row) => row.nightCount,
    'Check-out time': (row) => row.endTime,
    'Own rate (£)': (row) => formatPoundsInput(row.ratePence),
    Notes: (row) => row.notes,
  });
}

export async function buildTimeOffCsv(reader: Reader, names: NamesById): Promise<string> {
  const rows = await reader.select().from(timeOff).where(isNull(timeOff.deletedAt)).orderBy(timeOff.startDate);
  return formatCsv(rows, {
    From: (row) => row.startDate,
    Until: (row) => row.endDate,
    Who: (row) => (row.clientId === null ? 'You' : names.get(row.clientId)),
  });
}
