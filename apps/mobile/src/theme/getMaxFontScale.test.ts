import { expect, test } from 'vitest';
import { getMaxFontScale } from './getMaxFontScale.ts';

test.each([
  ['rowTitle', 'Hannah Clarke', 390, 2],
  ['rowTitle', '', 390, 2],
  ['rowTitle', 'Jo Featherstonehaugh', 390, 1.38],
  ['rowTitle', 'Jo Montgomery-Whitfield', 390, 2],
  ['headline', 'Hannah Clarke', 320, 1.5],
  ['headline', 'Jo Featherstonehaugh', 320, 1.09],
  ['display', 'Hannah Clarke', 390, 1.3],
  ['display', 'Jo Featherstonehaugh', 320, 1],
])('the %s %j in a window %i wide scales up to %f', (variant, text, windowWidth, expected) => {
  expect(getMaxFontScale(variant, text, windowWidth)).toBeCloseTo(expected);
});
