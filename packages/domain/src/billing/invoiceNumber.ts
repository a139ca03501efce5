const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export function formatInvoiceNumber(prefix: string, sequenceNumber: number, suffix: string): string {
  return `${prefix}${String(sequenceNumber).padStart(4, '0')}${suffix}`;
}

/** `highestSequenceNumber` is null when no invoice exists. Void invoices count, so that no number is reused. */
export function getNextSequenceNumber(nextInvoiceNo: number, highestSequenceNumber: number | null): number {
  return Math.max(nextInvoiceNo, (highestSequenceNumber ?? 0) + 1);
}

/** Bijective base 26: index 0 is "A", 25 is "Z" and 26 is "AA". */
function formatLetters(index: number): string {
  const leadingLetters = index < LETTERS.length ? '' : formatLetters(Math.floor(index / LETTERS.length) - 1);
  return leadingLetters + LETTERS.charAt(index % LETTERS.length);
}

/** The first of "", "B", "C", … that is not in `reservedSuffixes`. */
export function findFreeInvoiceNumberSuffix(reservedSuffixes: readonly string[]): string {
  if (!reservedSuffixes.includes('')) return '';
  let index = 1;
  while (reservedSuffixes.includes(formatLetters(index))) index++;
  return formatLetters(index);
}
