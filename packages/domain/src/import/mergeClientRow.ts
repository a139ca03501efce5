import { differenceBy } from 'es-toolkit';
import { getMatchKey } from './ClientIndex.ts';
import type { ImportedClient } from './ImportedClient.ts';

const valueDescriptions = {
  email: 'email',
  phone: 'phone number',
  addressText: 'address',
  walkRatePence: 'walk rate',
  sitRatePence: 'sit rate',
  openingBalancePence: 'opening balance',
  vetName: 'vet',
  vetPhone: 'vet’s phone number',
  entryInstructions: 'entry code',
};

type MergedField = keyof typeof valueDescriptions;

const mergedFields = Object.keys(valueDescriptions) as MergedField[];

/** Adds a further `row` of the same person to `client`. Where both have a value, the earlier one stands. */
export function mergeClientRow(client: ImportedClient, row: ImportedClient): void {
  client.dogs.push(...differenceBy(row.dogs, client.dogs, (dog) => dog.reference ?? dog.name.toLowerCase()));
  client.emergencyContacts.push(
    ...differenceBy(row.emergencyContacts, client.emergencyContacts, ({ name, phone }) => `${name} ${phone}`),
  );
  client.problems.push(...row.problems);

  for (const field of mergedFields) {
    const keptKey = getMatchKey(String(client[field] ?? ''));
    const rowKey = getMatchKey(String(row[field] ?? ''));
    if (keptKey === '') Object.assign(client, { [field]: row[field] });
    else if (rowKey !== '' && rowKey !== keptKey) {
      const message = `${client.name} has a different ${valueDescriptions[field]} in an earlier row, so this one is left out.`;
      client.problems.push({ rowNumber: row.rowNumber, message });
    }
  }
}
