import { describe, expect, test } from 'vitest';
import { hex as calculateContrast } from 'wcag-contrast';
import { colorsByScheme } from './tokens.ts';

const backgroundsByTextRole = {
  text: ['background', 'surface', 'surfaceVariant', 'primaryContainer'],
  textMuted: ['background', 'surface', 'surfaceVariant'],
  primary: ['background', 'surface', 'primaryContainer'],
  onPrimary: ['primary'],
  onHero: ['hero', 'heroContainer'],
  onHeroMuted: ['hero'],
  accent: ['hero'],
  onAccent: ['accent'],
  sit: ['sitContainer'],
  warning: ['surface', 'warningContainer'],
  error: ['background', 'surface', 'errorContainer'],
  onError: ['error'],
};
const rolePairs = Object.entries(backgroundsByTextRole).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);

describe.each(['light', 'dark'])('in the %s scheme', (scheme) => {
  test.each(rolePairs)('%s on %s has a contrast of at least 4.5', (textRole, backgroundRole) => {
    const colors = colorsByScheme[scheme];

    expect(calculateContrast(colors[textRole], colors[backgroundRole])).toBeGreaterThanOrEqual(4.5);
  });
});
