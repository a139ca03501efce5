import { calculateAgeMonths } from '@dog-walker/domain/clients/dogAge.ts';
import { formatCsv, type CsvColumns } from '@dog-walker/domain/export/formatCsv.ts';
import type { Client, Dog, EmergencyContact } from '@dog-walker/domain/model/client.ts';
import { formatPoundsInput } from '@dog-walker/domain/money.ts';
import { formatPhoneNumber } from '@dog-walker/domain/phoneNumber.ts';
import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { isNull } from 'drizzle-orm';
import { groupBy, partition, range, round } from 'es-toolkit';
import type { Reader } from '../../database/Database.ts';
import { clients, dogs, emergencyContacts } from '../../database/tables/client.ts';
import { getBalancesPence } from '../ledger/balances.ts';

interface ClientRow {
  client: Client;
  dog?: Dog;
  contact?: EmergencyContact;
  /** On a client's first row only, so that the column adds up. */
  balancePence: number | null;
}

export interface ClientCsvOptions {
  currentDate: IsoDate;
  /** Null leaves the column out. */
  readEntryInstructions: ((ciphertext: string) => string) | null;
}

/** `parseClientCsv` recognises each of these headings. */
function buildColumns({ currentDate, readEntryInstructions }: ClientCsvOptions): CsvColumns<ClientRow> {
  return {
    Name: ({ client }) => client.name,
    Email: ({ client }) => client.email,
    Phone: ({ client }) => formatPhoneNumber(client.phone ?? ''),
    Address: ({ client }) => client.addressText,
    Dog: ({ dog }) => dog?.name,
    Breed: ({ dog }) => dog?.breed,
    'Dog birth date': ({ dog }) => dog?.birthDate,
    'Dog age': ({ dog }) => {
      const ageMonths = dog && !dog.birthDate ? calculateAgeMonths(dog, currentDate) : null;
      return ageMonths === null ? null : round(ageMonths / 12, 2);
    },
    Temperament: ({ dog }) => dog?.temperament,
    Diet: ({ dog }) => dog?.diet,
    'Medical notes': ({ dog }) => dog?.medicalNotes,
    'Walk rate (£)': ({ client }) => formatPoundsInput(client.walkRatePence),
    'Sit rate (£)': ({ client }) => formatPoundsInput(client.sitRatePence),
    'Balance (£)': ({ balancePence }) => formatPoundsInput(balancePence),
    Vet: ({ client }) => client.vetName,
    'Vet phone': ({ client }) => formatPhoneNumber(client.vetPhone ?? ''),
    'Emergency contact': ({ contact }) => contact?.name,
    'Emergency contact phone': ({ contact }) => formatPhoneNumber(contact?.phone ?? ''),
    'Emergency contact relationship': ({ contact }) => contact?.relation,
    ...(readEntryInstructions && {
      'Entry instructions': ({ client }) => client.entryInstructions && readEntryInstructions(client.entryInstructions),
    }),
    'Client ID': ({ client }) => client.id,
    'Dog ID': ({ dog }) => dog?.id,
  };
}

/** As many rows as the client has dogs or emergency contacts, and at least one. */
function listClientRows(
  client: Client,
  clientDogs: readonly Dog[],
  contacts: readonly EmergencyContact[],
  balancePence: number,
): ClientRow[] {
  return range(Math.max(1, clientDogs.length, contacts.length)).map((index) => ({
    client,
    dog: clientDogs[index],
    contact: contacts[index],
    balancePence: index === 0 ? balancePence : null,
  }));
}

/** Deleted clients and archived dogs are in `pastCsv`, so that importing `currentCsv` does not revive them. */
export async function buildClientCsvs(
  reader: Reader,
  options: ClientCsvOptions,
): Promise<{ currentCsv: string; pastCsv: string }> {
  const clientRows = await reader.select().from(clients).orderBy(clients.name);
  const dogRows = await reader.select().from(dogs).where(isNull(dogs.deletedAt)).orderBy(dogs.name);
  const contactRows = await reader
    .select()
    .from(emergencyContacts)
    .where(isNull(emergencyContacts.deletedAt))
    .orderBy(emergencyContacts.name);
  const dogsByClientId = groupBy(dogRows, (dog) => dog.clientId);
  const contactsByClientId = groupBy(contactRows, (contact) => contact.clientId);
  const balancesPence = await getBalancesPence(reader);

  const currentRows: ClientRow[] = [];
  const pastRows: ClientRow[] = [];
  for (const client of clientRows) {
    const [activeDogs, archivedDogs] = partition(dogsByClientId[client.id] ?? [], (dog) => dog.archivedAt === null);
    const rows = listClientRows(
      client,
      activeDogs,
      contactsByClientId[client.id] ?? [],
      balancesPence.get(client.id) ?? 0,
    );
    (client.deletedAt === null ? currentRows : pastRows).push(...rows);
    pastRows.push(...archivedDogs.map((dog) => ({ client, dog, balancePence: null })));
  }

  const columns = buildColumns(options);
  return {
    currentCsv: formatCsv(currentRows, columns),
    pastCsv: formatCsv(pastRows, {
      Status: ({ client }) => (client.deletedAt === null ? 'Archived dog' : 'Deleted client'),
      ...columns,
    }),
  };
}
