import { deburr } from 'es-toolkit';
import type { Client } from '../model/client.ts';

interface SearchableClient extends Pick<Client, 'name' | 'addressText' | 'phone'> {
  dogs: readonly { name: string }[];
}

const PHONE_QUERY_PATTERN = /^\+?(?:[\s()-]*\d){3,}\s*$/;

/** Removes letter case, accents and apostrophes. */
export function normalizeSearchText(text: string): string {
  return deburr(text).toLowerCase().replace(/['‘’]/g, '');
}

function hasPhoneDigits({ phone }: SearchableClient, digits: string): boolean {
  return phone !== null && (phone.includes(digits) || phone.replace('+44', '0').includes(digits));
}

/** The clients whose owner, dogs and address contain every word of `query`, or whose phone contains its digits. */
export function searchClients<Searchable extends SearchableClient>(
  clients: readonly Searchable[],
  query: string,
): Searchable[] {
  const words = normalizeSearchText(query).split(/\s+/);
  const phoneDigits = PHONE_QUERY_PATTERN.test(query) ? query.replace(/\(0\)|\D/g, '') : null;
  return clients.filter((client) => {
    const text = normalizeSearchText(
      [client.name, client.addressText, ...client.dogs.map((dog) => dog.name)].join(' '),
    );
    return words.every((word) => text.includes(word)) || (phoneDigits !== null && hasPhoneDigits(client, phoneDigits));
  });
}
