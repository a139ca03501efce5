import { FREE_CLIENT_LIMIT } from '@dog-walker/domain/clients/clientCap.ts';
import type { Client, EmergencyContact } from '@dog-walker/domain/model/client.ts';
import { formatCount } from '@dog-walker/domain/text.ts';
import { differenceBy } from 'es-toolkit';
import type { Reader } from '../../database/Database.ts';
import type { NewRow } from '../../sync/SyncedWriter.ts';
import { CommandError } from '../CommandError.ts';
import { buildDogRow, saveDogRows, type NewDog } from '../dogs/dogCommands.ts';
import type { CommandContext } from '../executeCommand.ts';
import { getRow } from '../getRow.ts';
import { findClientProfile, getClientCap } from './clientQueries.ts';

type ContactDetails = Pick<EmergencyContact, 'id' | 'name' | 'phone' | 'relation'>;

/** `entryInstructions` is the result of `encryptEntryInstructions`. */
interface ClientChanges extends Partial<Omit<Client, 'id' | 'updatedAt' | 'deletedAt' | 'createdAt' | 'erasedAt'>> {
  /** The complete list. */
  emergencyContacts?: readonly ContactDetails[];
}

export interface NewClient extends ClientChanges {
  name: string;
  dogs?: readonly NewDog[];
  /** Negative when the client is in credit. */
  openingBalancePence?: number;
}

interface ClientRows {
  client: NewRow<'client'>;
  dogs: NewRow<'dog'>[];
  emergencyContacts: NewRow<'emergencyContact'>[];
  ledgerEntries: NewRow<'ledgerEntry'>[];
}

export const defaultClientFields = {
  email: null,
  phone: null,
  addressText: '',
  entryInstructions: null,
  vetName: null,
  vetPhone: null,
  walkRatePence: null,
  sitRatePence: null,
  areRemindersEnabled: true,
  erasedAt: null,
};

function buildOpeningBalance(context: CommandContext, clientId: string, amountPence: number): NewRow<'ledgerEntry'> {
  return {
    id: context.createId(),
    clientId,
    visitId: null,
    bookingId: null,
    dogId: null,
    kind: 'openingBalance',
    description: 'Brought forward',
    serviceDate: context.currentDate,
    quantity: 1,
    amountPence,
    invoiceId: null,
  };
}

function buildClientRows(context: CommandContext, newClient: NewClient): ClientRows {
  const { dogs = [], emergencyContacts = [], openingBalancePence = 0, ...fields } = newClient;
  const clientId = context.createId();
  return {
    client: { ...defaultClientFields, ...fields, id: clientId, createdAt: context.currentTime },
    dogs: dogs.map((dog) => buildDogRow(context, clientId, dog)),
    emergencyContacts: emergencyContacts.map((contact) => ({ ...contact, clientId })),
    ledgerEntries: openingBalancePence === 0 ? [] : [buildOpeningBalance(context, clientId, openingBalancePence)],
  };
}

/** Throws a CommandError unless the cap has room for `newClientCount` more clients. */
export async function assertBelowClientCap(reader: Reader, newClientCount = 1): Promise<void> {
  const { remainingCount } = await getClientCap(reader);
  if (newClientCount <= remainingCount) return;
  const cause =
    remainingCount === 0
      ? `You’ve filled your ${FREE_CLIENT_LIMIT} free client places.`
      : `You have ${formatCount(remainingCount, 'free client place')} left.`;
  throw new CommandError(`${cause} Autopilot removes the limit.`);
}

/** One write for each table, however many clients there are. */
async function saveClientRows(context: CommandContext, rowSets: readonly ClientRows[]): Promise<void> {
  const { transaction, writer } = context;
  await assertBelowClientCap(transaction, rowSets.length);
  await writer.createRows(
    'client',
    rowSets.map((rows) => rows.client),
  );
  await writer.createRows(
    'emergencyContact',
    rowSets.flatMap((rows) => rows.emergencyContacts),
  );
  await writer.createRows(
    'ledgerEntry',
    rowSets.flatMap((rows) => rows.ledgerEntries),
  );
  await saveDogRows(
    context,
    rowSets.flatMap((rows) => rows.dogs),
  );
}

export async function createClient(
  context: CommandContext,
  newClient: NewClient,
): Promise<{ clientId: string; dogIds: string[] }> {
  context.describeChange(`New client: ${newClient.name}`);
  const rows = buildClientRows(context, newClient);
  await saveClientRows(context, [rows]);
  return { clientId: rows.client.id, dogIds: rows.dogs.map((dog) => dog.id) };
}

export async function createClients(context: CommandContext, newClients: readonly NewClient[]): Promise<void> {
  context.describeChange(formatCount(newClients.length, 'new client'));
  await saveClientRows(
    context,
    newClients.map((newClient) => buildClientRows(context, newClient)),
  );
}

export async function updateClient(context: CommandContext, clientId: string, changes: ClientChanges): Promise<void> {
  const { emergencyContacts, ...fields } = changes;
  const client = await getRow(context.transaction, 'client', clientId);
  context.describeChange(`Details changed for ${fields.name ?? client.name}`);
  await context.writer.updateRows('client', [{ id: clientId, ...fields }]);
  if (!emergencyContacts) return;

  const storedContacts = (await findClientProfile(context.transaction, clientId))?.emergencyContacts ?? [];
  await context.writer.deleteRows(
    'emergencyContact',
    differenceBy(storedContacts, emergencyContacts, (contact) => contact.id),
  );
  await context.writer.createRows(
    'emergencyContact',
    emergencyContacts.map((contact) => ({ ...contact, clientId })),
  );
}
