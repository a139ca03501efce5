import { countRemainingClients } from '@dog-walker/domain/clients/clientCap.ts';
import { normalizeSearchText } from '@dog-walker/domain/clients/searchClients.ts';
import type { Client, Dog, EmergencyContact } from '@dog-walker/domain/model/client.ts';
import { and, count, eq, isNotNull, isNull } from 'drizzle-orm';
import { groupBy, sortBy } from 'es-toolkit';
import type { Reader } from '../../database/Database.ts';
import { findRow } from '../../database/readRows.ts';
import { clients, dogs, emergencyContacts } from '../../database/tables/client.ts';
import { getWalker } from '../walker/walkerQueries.ts';

export interface ClientWithDogs extends Client {
  /** Without archived dogs. */
  dogs: Dog[];
}

export interface ClientProfile extends ClientWithDogs {
  archivedDogs: Dog[];
  emergencyContacts: EmergencyContact[];
}

export interface ClientCap {
  clientCount: number;
  /** Infinite for a subscriber. */
  remainingCount: number;
}

/** Ordered by name. */
export async function listClients(reader: Reader): Promise<ClientWithDogs[]> {
  const clientRows = await reader.select().from(clients).where(isNull(clients.deletedAt));
  const dogRows = await reader
    .select()
    .from(dogs)
    .where(and(isNull(dogs.deletedAt), isNull(dogs.archivedAt)))
    .orderBy(dogs.name);
  const dogsByClientId = groupBy(dogRows, (dog) => dog.clientId);
  const sortableRows = clientRows.map((client) => ({ client, sortKey: normalizeSearchText(client.name) }));
  return sortBy(sortableRows, ['sortKey']).map(({ client }) => ({ ...client, dogs: dogsByClientId[client.id] ?? [] }));
}

export async function findClientProfile(reader: Reader, clientId: string): Promise<ClientProfile | null> {
  const client = await findRow(reader, 'client', clientId);
  if (!client) return null;
  const dogRows = await reader
    .select()
    .from(dogs)
    .where(and(eq(dogs.clientId, clientId), isNull(dogs.deletedAt)))
    .orderBy(dogs.name);
  const contactRows = await reader
    .select()
    .from(emergencyContacts)
    .where(and(eq(emergencyContacts.clientId, clientId), isNull(emergencyContacts.deletedAt)))
    .orderBy(emergencyContacts.name);
  return {
    ...client,
    dogs: dogRows.filter((dog) => dog.archivedAt === null),
    archivedDogs: dogRows.filter((dog) => dog.archivedAt !== null),
    emergencyContacts: contactRows,
  };
}

/** The deleted clients whose personal data has not been erased. */
export function listDeletedClients(reader: Reader): Promise<Client[]> {
  return reader
    .select()
    .from(clients)
    .where(and(isNotNull(clients.deletedAt), isNull(clients.erasedAt)))
    .orderBy(clients.name);
}

export async function getClientCap(reader: Reader): Promise<ClientCap> {
  const [{ clientCount } = { clientCount: 0 }] = await reader
    .select({ clientCount: count() })
    .from(clients)
    .where(isNull(clients.deletedAt));
  const { isSubscribed } = await getWalker(reader);
  return { clientCount, remainingCount: countRemainingClients(clientCount, isSubscribed) };
}
