// `toLocaleString` would construct a formatter at each call, which on Hermes is a call into the platform.
const countFormat = new Intl.NumberFormat('en-GB');

/** A name that starts with a title, an initial, or a surname and a comma. */
const NO_FIRST_NAME_PATTERN = /^(?:(?:mr|mrs|ms|mx|miss|dr|prof|rev|sir|the|[a-z])[. ]|\S+,)/i;

/** The first part of an address, and the second too if the first is only a house or flat number. */
const STREET_PATTERN = /^(?:(?:(?:flat|apartment|apt|unit) \w+|\d+[a-z]?), )?[^,]*/i;

/** Removes U+0000 and lone surrogates, which PostgreSQL rejects, and surrounding white space. */
export function cleanText(text: string): string {
  return text.replace(/[\0\uD800-\uDFFF]/gu, '').trim();
}

/** `formatCount(2, 'visit')` is "2 visits". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${countFormat.format(count)} ${count === 1 ? singular : plural}`;
}

/** "Biscuit", "Biscuit & Pepper" or "Biscuit, Pepper & Rolo". */
export function joinNames(names: readonly string[]): string {
  if (names.length <= 2) return names.join(' & ');
  return [names.slice(0, -1).join(', '), names.at(-1)].join(' & ');
}

/** The whole of a `name` that does not start with a first name, such as "Mrs Patel". */
export function getFirstName(name: string): string {
  if (NO_FIRST_NAME_PATTERN.test(name)) return name;
  return name.split(' ')[0] ?? name;
}

export function getStreet(addressText: string): string {
  return STREET_PATTERN.exec(formatAddressLine(addressText))?.[0] ?? '';
}

export function formatAddressLine(addressText: string): string {
  return addressText.split(/\s*[,\n]+\s*/).join(', ');
}
