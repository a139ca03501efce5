import { typeScale, type FontRole, type TextVariant } from '@dog-walker/design/tokens.ts';
import { clamp } from 'es-toolkit';

/** The mean width of a letter in each font, as a fraction of the font size. */
const LETTER_WIDTHS_EM: Record<FontRole, number> = { heading: 0.57, bold: 0.52, semibold: 0.52, medium: 0.51 };

/** The screen margins and one icon button. */
const PAGE_INSET = 88;

/** Between an avatar and a button, these get about half of the window's width. */
const ROW_VARIANTS: readonly TextVariant[] = ['title', 'rowTitle', 'caption'];

/** As in the platforms' own type scales, text that is already large grows less. */
function getVariantLimit(variant: TextVariant): number {
  // A headline must stay larger than the body text and row titles below it.
  if (variant === 'headline') return 1.5;
  return typeScale[variant].fontSize >= 22 ? 1.3 : 2;
}

export function getLongestWordLength(text: string): number {
  return Math.max(...text.split(/[\s\-.@/]/).map((word) => word.length));
}

/**
 * The `maxFontSizeMultiplier` for `text`. Both platforms break a word that is wider than its line, so a text stops
 * growing when the estimated width of its longest word fills the line.
 */
export function getMaxFontScale(variant: TextVariant, text: string, windowWidth: number): number {
  const { font, fontSize } = typeScale[variant];
  const lineWidth = ROW_VARIANTS.includes(variant) ? windowWidth / 2 : windowWidth - PAGE_INSET;
  const wordWidth = getLongestWordLength(text) * LETTER_WIDTHS_EM[font] * fontSize;
  return clamp(lineWidth / wordWidth, 1, getVariantLimit(variant));
}
