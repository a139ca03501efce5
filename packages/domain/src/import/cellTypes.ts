import { round } from 'es-toolkit';
import { MAX_AMOUNT_PENCE } from '../limits.ts';
import { dogSchema } from '../model/client.ts';
import { emailSchema, penceSchema, phoneSchema } from '../model/fieldSchemas.ts';
import { formatPence, parsePence } from '../money.ts';
import { normalizePhoneNumber } from '../phoneNumber.ts';

export interface CellType<Value> {
  /** Returns null for text that it cannot read. */
  parseCell: (text: string) => Value | null;
  /** What the text should have been, in a walker's words. */
  expectation: string;
}

const AMOUNT_EXPECTATION = `an amount like 12.50, up to ${formatPence(MAX_AMOUNT_PENCE)}`;

/** Google Contacts joins the values of one cell with ":::". */
const ALTERNATIVES_SEPARATOR = /:::|[/;,\n]| or /i;

function parseFirstAlternative(text: string, parseValue: (text: string) => string | undefined): string | null {
  return text.split(ALTERNATIVES_SEPARATOR, 5).map(parseValue).find(Boolean) ?? null;
}

function parseEmailCell(text: string): string | null {
  return parseFirstAlternative(text, (address) => emailSchema.safeParse(address).data);
}

function parsePhoneCell(text: string): string | null {
  // A spreadsheet that takes a phone number for a quantity writes "7,700,900,101.00", or loses digits in "7.7009E+09".
  if (/\dE\+?\d/i.test(text)) return null;
  const unformattedText = /^\d{1,3}(?:,?\d{3})+(?:\.00?)?$/.test(text) ? text.replace(/,|\.00?$/g, '') : text;
  return parseFirstAlternative(unformattedText, (number) => phoneSchema.safeParse(normalizePhoneNumber(number)).data);
}

/** Also accepts "GBP", and a decimal comma: with one or two digits after it, it cannot separate thousands. */
function parseAmountCell(text: string): number | null {
  const digits = text.replace(/gbp|£|\s(?=\d{3}\b)/gi, '').trim();
  const pounds = /^\d+(?:\.\d{3})*,\d{1,2}$/.test(digits) ? digits.replaceAll('.', '').replace(',', '.') : digits;
  return penceSchema.safeParse(parsePence(pounds)).data ?? null;
}

/** "-£5", "£-5", "(5.00)" and "5 CR" are negative. */
function parseSignedAmountCell(text: string): number | null {
  const unsignedText = text.replace(/^£?\s*(?:[-−–]|\((.*)\)$)|(?:cr|credit|-)$/i, '$1');
  const amountPence = parseAmountCell(unsignedText);
  return amountPence && unsignedText !== text ? -amountPence : amountPence;
}

/** "4", "4.5 yrs" or "6 months", in years. */
function parseAgeCell(text: string): number | null {
  const [, amount, unit = ''] = /^(\d+(?:[.,]\d+)?) ?(y|yrs?|years?|m|mths?|months?)?(?: old)?$/i.exec(text) ?? [];
  const ageYears = Number(amount?.replace(',', '.')) / (/^m/i.test(unit) ? 12 : 1);
  return dogSchema.shape.ageYears.safeParse(round(ageYears, 2)).data ?? null;
}

export const cellTypes = {
  email: { parseCell: parseEmailCell, expectation: 'an address like name@example.com' },
  phone: { parseCell: parsePhoneCell, expectation: 'a full number like 07700 900123' },
  amount: { parseCell: parseAmountCell, expectation: AMOUNT_EXPECTATION },
  signedAmount: { parseCell: parseSignedAmountCell, expectation: AMOUNT_EXPECTATION },
  age: { parseCell: parseAgeCell, expectation: 'an age like 4 or 6 months' },
};
