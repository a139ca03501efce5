import type { ColorRole } from '@dog-walker/design/tokens.ts';

export type Tone = 'neutral' | 'primary' | 'warning' | 'error' | 'sit';

/** The colour pairs of badges, tiles and notices. */
export const tones: Record<Tone, { content: ColorRole; container: ColorRole }> = {
  neutral: { content: 'textMuted', container: 'surfaceVariant' },
  primary: { content: 'primary', container: 'primaryContainer' },
  warning: { content: 'warning', container: 'warningContainer' },
  error: { content: 'error', container: 'errorContainer' },
  sit: { content: 'sit', container: 'sitContainer' },
};
