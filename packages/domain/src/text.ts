/** Removes U+0000 and lone surrogates, which PostgreSQL rejects, and surrounding white space. */
export function cleanText(text: string): string {
  return text.replace(/[\0\uD800-\uDFFF]/gu, '').trim();
}

/** `formatCount(2, 'visit')` is "2 visits". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-GB')} ${count === 1 ? singular : plural}`;
}

/** "Biscuit", "Biscuit & Pepper" or "Biscuit, Pepper & Rolo". */
export function joinNames(names: readonly string[]): string {
  if (names.length <= 2) return names.join(' & ');
  return [names.slice(0, -1).join(', '), names.at(-1)].join(' & ');
}

export function getFirstName(name: string): string {
  return name.split(' ')[0] ?? name;
}

/** The part of `addressText` before the first comma or line break. */
export function getStreet(addressText: string): string {
  return addressText.split(/[,\n]/)[0] ?? '';
}

export function formatAddressLine(addressText: string): string {
  return addressText.split(/\s*[,\n]+\s*/).join(', ');
}
