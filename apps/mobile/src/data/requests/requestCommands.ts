import { normalizeSearchText } from '@dog-walker/domain/clients/searchClients.ts';
import { deriveRequestClientId, deriveRequestDogId } from '@dog-walker/domain/ids.ts';
import type { Dog } from '@dog-walker/domain/model/client.ts';
import type { Reader } from '../../database/Database.ts';
import { assertBelowClientCap, defaultClientFields } from '../clients/clientCommands.ts';
import { findClientProfile } from '../clients/clientQueries.ts';
import { CommandError } from '../CommandError.ts';
import { defaultDogFields } from '../dogs/dogCommands.ts';
import type { CommandContext } from '../executeCommand.ts';
import { createMissingRowError } from '../getRow.ts';
import { findRequest, type BookingRequest } from './requestQueries.ts';

export function findDogByName(dogs: readonly Dog[], name: string): Dog | undefined {
  return dogs.find((dog) => normalizeSearchText(dog.name) === normalizeSearchText(name));
}

async function getPendingRequest(reader: Reader, bookingId: string): Promise<BookingRequest> {
  const request = await findRequest(reader, bookingId);
  if (request?.requestState !== 'pending') {
    throw new CommandError('This request has already been answered, perhaps on another of your devices.');
  }
  return request;
}

// The client and the dogs are default rows, so a second device that accepts later overwrites no edit to them.

async function createRequestClient(context: CommandContext, { id, requester }: BookingRequest): Promise<string> {
  await assertBelowClientCap(context.transaction);
  const { name, email, phone, addressText } = requester;
  const client = {
    ...defaultClientFields,
    id: deriveRequestClientId(id),
    name,
    email,
    phone,
    addressText,
    createdAt: context.currentTime,
  };
  await context.writer.createDefaultRows('client', [client]);
  return client.id;
}

/** Returns the ids of all the requested dogs. The client's dog of the same name is left as it is. */
async function createRequestDogs(
  context: CommandContext,
  { id, requester }: BookingRequest,
  clientId: string,
): Promise<string[]> {
  const client = await findClientProfile(context.transaction, clientId);
  if (!client) throw createMissingRowError('client');
  const dogs = requester.dogNames.map((name, index) => ({
    ...defaultDogFields,
    id: findDogByName(client.dogs, name)?.id ?? deriveRequestDogId(id, clientId, index),
    clientId,
    name,
    ageRecordedDate: null,
  }));
  await context.writer.createDefaultRows('dog', dogs);
  return dogs.map((dog) => dog.id);
}

/**
 * Schedules the request for the client of `existingClientId`, or for a new client if that is null. The server emails
 * the requester when the change has synced.
 */
export async function acceptRequest(
  context: CommandContext,
  bookingId: string,
  existingClientId: string | null,
): Promise<void> {
  const request = await getPendingRequest(context.transaction, bookingId);
  context.describeChange(`Request accepted: ${request.requester.name}`);
  const clientId = existingClientId ?? (await createRequestClient(context, request));
  const dogIds = await createRequestDogs(context, request, clientId);
  await context.writer.updateRows('booking', [
    { id: bookingId, clientId, dogIds, status: 'scheduled', requestState: 'accepted' },
  ]);
}

export async function declineRequest(context: CommandContext, bookingId: string): Promise<void> {
  const request = await getPendingRequest(context.transaction, bookingId);
  context.describeChange(`Request declined: ${request.requester.name}`);
  await context.writer.updateRows('booking', [{ id: bookingId, status: 'cancelled', requestState: 'declined' }]);
}
