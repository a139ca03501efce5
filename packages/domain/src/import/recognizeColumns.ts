import { normalizeSearchText } from '../clients/searchClients.ts';
import { importFieldNames, importFields, type ColumnMapping, type ImportField } from './importFields.ts';

const fieldsByHeading = new Map(
  importFieldNames.flatMap((field) =>
    importFields[field].headings.split(' ').map((heading) => [heading, field] as const),
  ),
);

/** Reduces the spellings of a heading to one: "Pet 2's Name(s)" is "dogname". */
function normalizeHeading(heading: string): string {
  return normalizeSearchText(heading)
    .replace(/\((?:s|gbp|years)\)|[^a-z0-9]/g, '')
    .replace(/^(?:client|customer|(?:dog|pet)?owner)s?(?!urname|treet)/, 'owner')
    .replace(/^(?:dog|pet)\d?s?/, 'dog')
    .replace(/^vets(?!urgery)/, 'vet')
    .replace(/^emergencycontact\d?s?/, 'emergency')
    .replace(/(phone|mobile|tel)(?:number|no)$/, '$1')
    .replace(/^(dogname|breed|phone|email)\d$/, '$1');
}

export function recognizeHeading(heading: string): ImportField | null {
  const normalizedHeading = normalizeHeading(heading);
  return fieldsByHeading.get(normalizedHeading) ?? fieldsByHeading.get(normalizedHeading.replace(/^owner/, '')) ?? null;
}

function getPhoneFieldAfter(previousField: ImportField | null | undefined): ImportField | null {
  if (previousField === 'vetName') return 'vetPhone';
  return previousField === 'emergencyName' || previousField === 'emergencyRelation' ? 'emergencyPhone' : null;
}

/** Like `recognizeHeading` for each of `headings`, but the other columns decide whose "Name" or "Phone" a column holds. */
export function recognizeColumns(headings: readonly string[]): ColumnMapping {
  const normalizedHeadings = headings.map(normalizeHeading);
  const fields = headings.map(recognizeHeading);
  const ownerIndex = normalizedHeadings.findIndex((heading, index) => fields[index] === 'name' && heading !== 'name');
  const hasExplicitOwner = normalizedHeadings[ownerIndex]?.startsWith('owner') ?? false;
  const nameIndex = ownerIndex === -1 ? fields.indexOf('name') : ownerIndex;

  return normalizedHeadings.map((heading, index) => {
    const field = fields[index] ?? null;
    if (field === 'name' && index !== nameIndex) {
      return hasExplicitOwner && !fields.includes('dogName') ? 'dogName' : null;
    }

    const otherPhoneField = getPhoneFieldAfter(fields[index - 1]);
    if (field === 'phone' && fields.indexOf('phone') < index && otherPhoneField) return otherPhoneField;

    // A contact heading that recurs belongs to somebody other than the client.
    const isRepeated = normalizedHeadings.indexOf(heading) < index;
    return isRepeated && !/^(?:dog|emergency)/.test(field ?? '') ? null : field;
  });
}
