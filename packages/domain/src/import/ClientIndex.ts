import { normalizeSearchText } from '../clients/searchClients.ts';
import type { Client } from '../model/client.ts';

export type ClientIdentity = Pick<Client, 'name' | 'email' | 'phone' | 'addressText'> & { reference?: string | null };

/** Ignores letter case, accents, spacing and common punctuation. */
export function getMatchKey(text: string): string {
  return normalizeSearchText(text).replace(/[\s.,]+/g, '');
}

function listContactKeys({ email, phone, addressText }: ClientIdentity): string[] {
  return [email ?? '', phone ?? '', getMatchKey(addressText)];
}

/** True if one contact detail is equal, or if there is none that both have. */
function areContactsCompatible(keys: readonly string[], otherKeys: readonly string[]): boolean {
  return (
    keys.some((key, index) => key !== '' && key === otherKeys[index]) ||
    keys.every((key, index) => key === '' || otherKeys[index] === '')
  );
}

/** Finds the record of the same person: an equal name, and no contact details or ids that tell them apart. */
export class ClientIndex<Indexed extends ClientIdentity> {
  readonly #entriesByName = new Map<string, { client: Indexed; contactKeys: string[] }[]>();

  constructor(clients: readonly Indexed[] = []) {
    for (const client of clients) this.addClient(client);
  }

  addClient(client: Indexed): void {
    const nameKey = getMatchKey(client.name);
    const entries = this.#entriesByName.get(nameKey) ?? [];
    entries.push({ client, contactKeys: listContactKeys(client) });
    this.#entriesByName.set(nameKey, entries);
  }

  findMatch(identity: ClientIdentity): Indexed | undefined {
    const keys = listContactKeys(identity);
    return this.#entriesByName
      .get(getMatchKey(identity.name))
      ?.find(({ client, contactKeys }) =>
        client.reference && identity.reference
          ? client.reference === identity.reference
          : areContactsCompatible(keys, contactKeys),
      )?.client;
  }
}
