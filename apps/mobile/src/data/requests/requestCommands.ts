import { deriveRequestClientId, deriveRequestDogId } from '@dog-walker/domain/availability/requestIds.ts';
import { normalizeSearchText } from '@dog-walker/domain/clients/searchClients.ts';
import type { Dog } from '@dog-walker/domain/model/client.ts';
import type { Reader } from '../../database/Database.ts';
import { createClient } from '../clients/clientCommands.ts';
import { findClientProfile } from '../clients/clientQueries.ts';
import { CommandError } from '../CommandError.ts';
import { createDog } from '../dogs/dogCommands.ts';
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

async function createRequestClient(context: CommandContext, { id, requester }: BookingRequest): Promise<string> {
  const { name, email, phone, addressText } = requester;
  const clientId = deriveRequestClientId(id);
  await createClient({ ...context, createId: () => clientId }, { name, email, phone, addressText });
  return clientId;
}

/**
 * Schedules the request for the client of `existingClientId`, or for a new client if that is null. A requested dog is
 * the client's dog of the same name, or else a new one. The server emails the requester when the change has synced.
 */
export async function acceptRequest(
  context: CommandContext,
  bookingId: string,
  existingClientId: string | null,
): Promise<void> {
  const request = await getPendingRequest(context.transaction, bookingId);
  context.describeChange(`Request accepted: ${request.requester.name}`);
  const clientId = existingClientId ?? (await createRequestClient(context, request));
  const client = await findClientProfile(context.transaction, clientId);
  if (!client) throw createMissingRowError('client');

  const dogIds: string[] = [];
  for (const [index, name] of request.requester.dogNames.entries()) {
    const createId = (): string => deriveRequestDogId(bookingId, clientId, index);
    dogIds.push(
      findDogByName(client.dogs, name)?.id ?? (await createDog({ ...context, createId }, clientId, { name })),
    );
  }
  await context.writer.updateRows('booking', [
    { id: bookingId, clientId, dogIds, status: 'scheduled', requestState: 'accepted' },
  ]);
}

export async function declineRequest(context: CommandContext, bookingId: string): Promise<void> {
  const request = await getPendingRequest(context.transaction, bookingId);
  context.describeChange(`Request declined: ${request.requester.name}`);
  await context.writer.updateRows('booking', [{ id: bookingId, status: 'cancelled', requestState: 'declined' }]);
}
