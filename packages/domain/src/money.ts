const POUNDS_PATTERN = /^£?\s*(?=\.?\d)(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/;
const currencyFormat = new Intl.NumberFormat('en-GB', { style: 'currency', currency: 'GBP' });

/** Converts typed pounds to pence. Returns null unless `text` is a non-negative amount with at most two decimals. */
export function parsePence(text: string): number | null {
  const match = POUNDS_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, pounds = '', pence = ''] = match;
  return Number(pounds.replaceAll(',', '')) * 100 + Number(pence.padEnd(2, '0'));
}

export function formatPence(amountPence: number): string {
  // Adding 0 turns negative zero, which Intl prints with a sign, into zero.
  return currencyFormat.format(amountPence / 100 + 0);
}

/** The initial text of an amount field; the inverse of `parsePence`. */
export function formatPoundsInput(amountPence: number | null): string {
  return amountPence === null ? '' : (amountPence / 100).toFixed(2);
}
