import { ClientIndex, type ClientIdentity } from '@dog-walker/domain/import/ClientIndex.ts';
import type { ImportedClient } from '@dog-walker/domain/import/ImportedClient.ts';
import { isNull } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { Reader } from '../../database/Database.ts';
import { clients } from '../../database/tables/client.ts';
import { createClients, type NewClient } from '../clients/clientCommands.ts';
import { getClientCap } from '../clients/clientQueries.ts';
import { encryptEntryInstructions } from '../clients/entryInstructions.ts';
import type { AppRuntime } from '../createAppRuntime.ts';

export interface ImportTarget {
  existingClients: ClientIdentity[];
  /** How many more clients the cap allows. */
  remainingCount: number;
}

function listClientIdentities(reader: Reader): Promise<ClientIdentity[]> {
  const { name, email, phone, addressText } = clients;
  return reader.select({ name, email, phone, addressText }).from(clients).where(isNull(clients.deletedAt));
}

export async function getImportTarget(reader: Reader): Promise<ImportTarget> {
  const { remainingCount } = await getClientCap(reader);
  return { existingClients: await listClientIdentities(reader), remainingCount };
}

function buildNewClient(runtime: AppRuntime, client: ImportedClient): NewClient {
  return {
    ...omit(client, ['rowNumber', 'reference', 'isInactive', 'problems']),
    entryInstructions: encryptEntryInstructions(runtime, client.entryInstructions),
    openingBalancePence: client.openingBalancePence ?? 0,
    dogs: client.dogs.map((dog) => omit(dog, ['reference'])),
    emergencyContacts: client.emergencyContacts.map((contact) => ({ ...contact, id: runtime.createId() })),
  };
}

/** Creates those of `importedClients` who are not clients yet, in one transaction. Returns how many that was. */
export function importClients(runtime: AppRuntime, importedClients: readonly ImportedClient[]): Promise<number> {
  return runtime.runCommand(async (context) => {
    const existingClients = new ClientIndex(await listClientIdentities(context.transaction));
    const newClients = importedClients
      .filter((client) => !existingClients.findMatch(client))
      .map((client) => buildNewClient(runtime, client));
    await createClients(context, newClients);
    return newClients.length;
  });
}
