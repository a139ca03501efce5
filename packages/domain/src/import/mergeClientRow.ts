import { differenceBy } from 'es-toolkit';
import { getMatchKey } from './ClientIndex.ts';
import type { ImportedClient, ImportedDog } from './ImportedClient.ts';

const clientValueDescriptions = {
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

const dogValueDescriptions = {
  breed: 'breed',
  birthDate: 'birth date',
  ageYears: 'age',
  temperament: 'temperament',
  diet: 'diet',
  medicalNotes: 'medical note',
};

type MergedRecord<Field extends string> = Record<Field, string | number | null> & { name: string };

/** Copies each value that `target` lacks from `source`. Returns a message for each value in which they differ. */
function mergeValues<Field extends string>(
  target: NoInfer<MergedRecord<Field>>,
  source: NoInfer<MergedRecord<Field>>,
  descriptions: Record<Field, string>,
): string[] {
  const messages: string[] = [];
  for (const field of Object.keys(descriptions) as Field[]) {
    const targetKey = getMatchKey(String(target[field] ?? ''));
    const sourceKey = getMatchKey(String(source[field] ?? ''));
    if (targetKey === '') Object.assign(target, { [field]: source[field] });
    else if (sourceKey !== '' && sourceKey !== targetKey) {
      messages.push(
        `${target.name} has a different ${descriptions[field]} in an earlier row, so this one is left out.`,
      );
    }
  }
  return messages;
}

function getDogKey(dog: ImportedDog): string {
  return dog.reference ?? dog.name.toLowerCase();
}

/** Adds a further `row` of the same person to `client`. Where both have a value, the earlier one stands. */
export function mergeClientRow(client: ImportedClient, row: ImportedClient): void {
  const messages = mergeValues(client, row, clientValueDescriptions);
  const earlierDogsByKey = new Map(client.dogs.map((dog) => [getDogKey(dog), dog]));
  for (const dog of row.dogs) {
    const earlierDog = earlierDogsByKey.get(getDogKey(dog));
    if (earlierDog) messages.push(...mergeValues(earlierDog, dog, dogValueDescriptions));
    else client.dogs.push(dog);
  }
  client.emergencyContacts.push(
    ...differenceBy(row.emergencyContacts, client.emergencyContacts, ({ name, phone }) => `${name} ${phone}`),
  );
  client.problems.push(...row.problems, ...messages.map((message) => ({ rowNumber: row.rowNumber, message })));
}
