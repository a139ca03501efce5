const NO_BREAK_SPACE = '\u00A0';
const WORD_JOINER = '\u2060';

/** Keeps an invoice number or a date on one line. A line can otherwise break at a space, or after a hyphen or a slash. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE).replace(/[-/]/g, (separator) => separator + WORD_JOINER);
}
