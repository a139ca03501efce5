import { isOneOf } from '../../database/conditions.ts';
import type { Reader } from '../../database/Database.ts';
import { clients } from '../../database/tables/client.ts';
import { getAvatarDogs, type ClientAvatarDog } from './getAvatarDogs.ts';
import { getUninvoicedTotalsPence } from './uninvoicedEntries.ts';

export interface ClientAmount {
  clientId: string;
  clientName: string;
  isDeleted: boolean;
  avatarDog: ClientAvatarDog | undefined;
  amountPence: number;
}

/** Adds the client, deleted or not, to each pair of client id and amount, and orders them by name. */
export async function readClientAmounts(
  reader: Reader,
  pairs: readonly [clientId: string, amountPence: number][],
): Promise<ClientAmount[]> {
  const amountsPence = new Map(pairs);
  const clientIds = [...amountsPence.keys()];
  const avatarDogs = await getAvatarDogs(reader, clientIds);
  const rows = await reader
    .select({ id: clients.id, name: clients.name, deletedAt: clients.deletedAt })
    .from(clients)
    .where(isOneOf(clients.id, clientIds))
    .orderBy(clients.name);
  return rows.map(({ id, name, deletedAt }) => ({
    clientId: id,
    clientName: name,
    isDeleted: deletedAt !== null,
    avatarDog: avatarDogs.get(id),
    amountPence: amountsPence.get(id) ?? 0,
  }));
}

/** The clients that "Invoice all" would invoice. */
export async function listUninvoicedTotals(reader: Reader): Promise<ClientAmount[]> {
  const totalsPence = [...(await getUninvoicedTotalsPence(reader))];
  return readClientAmounts(
    reader,
    totalsPence.filter(([, totalPence]) => totalPence > 0),
  );
}
