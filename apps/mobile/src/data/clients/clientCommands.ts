import { FREE_CLIENT_LIMIT } from '@dog-walker/domain/clients/clientCap.ts';
import type { Client, EmergencyContact } from '@dog-walker/domain/model/client.ts';
import { differenceBy } from 'es-toolkit';
import type { Reader } from '../../database/Database.ts';
import { CommandError } from '../CommandError.ts';
import { createDog, type NewDog } from '../dogs/dogCommands.ts';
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

function saveEmergencyContacts(
  { writer }: CommandContext,
  clientId: string,
  contacts: readonly ContactDetails[],
): Promise<void> {
  return writer.createRows(
    'emergencyContact',
    contacts.map((contact) => ({ ...contact, clientId })),
  );
}

function createOpeningBalance(context: CommandContext, clientId: string, amountPence: number): Promise<void> {
  return context.writer.createRows('ledgerEntry', [
    {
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
    },
  ]);
}

export async function assertBelowClientCap(reader: Reader): Promise<void> {
  if ((await getClientCap(reader)).remainingCount === 0) {
    throw new CommandError(`You’ve filled your ${FREE_CLIENT_LIMIT} free client places. Autopilot removes the limit.`);
  }
}

export async function createClient(
  context: CommandContext,
  newClient: NewClient,
): Promise<{ clientId: string; dogIds: string[] }> {
  const { dogs = [], emergencyContacts = [], openingBalancePence = 0, ...fields } = newClient;
  await assertBelowClientCap(context.transaction);

  context.describeChange(`New client: ${fields.name}`);
  const clientId = context.createId();
  await context.writer.createRows('client', [
    { ...defaultClientFields, ...fields, id: clientId, createdAt: context.currentTime },
  ]);
  await saveEmergencyContacts(context, clientId, emergencyContacts);
  if (openingBalancePence !== 0) await createOpeningBalance(context, clientId, openingBalancePence);

  const dogIds: string[] = [];
  for (const dog of dogs) dogIds.push(await createDog(context, clientId, dog));
  return { clientId, dogIds };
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
  await saveEmergencyContacts(context, clientId, emergencyContacts);
}
