const lightColors = {
  background: '#F7F4EC',
  surface: '#FFFFFF',
  surfaceVariant: '#EEEADF',
  outline: '#E2DDD0',
  text: '#17231D',
  textMuted: '#5A665F',
  primary: '#1C5C45',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DDEDE3',
  hero: '#174A39',
  heroContainer: '#376354',
  onHero: '#FFFFFF',
  onHeroMuted: '#C4DDD1',
  onHeroError: '#FFA595',
  accent: '#F6C453',
  onAccent: '#2B2003',
  sit: '#54469B',
  sitContainer: '#E9E5F8',
  warning: '#7D5200',
  warningContainer: '#FBEECB',
  error: '#AE3522',
  onError: '#FFFFFF',
  errorContainer: '#FBE4DE',
  scrim: '#0F151280',
};

export type ColorRole = keyof typeof lightColors;
export type Colors = Record<ColorRole, string>;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  background: '#0F1512',
  surface: '#19211D',
  surfaceVariant: '#242E29',
  outline: '#2D3933',
  text: '#EDF2EE',
  textMuted: '#9DABA3',
  primary: '#86D6AE',
  onPrimary: '#06281A',
  primaryContainer: '#1D3A2D',
  hero: '#1B4536',
  heroContainer: '#3B5F52',
  onHero: '#FFFFFF',
  onHeroMuted: '#C4DDD1',
  onHeroError: '#FFA595',
  accent: '#F6C453',
  onAccent: '#2B2003',
  sit: '#BDB2F5',
  sitContainer: '#2B2747',
  warning: '#F0C56B',
  warningContainer: '#3A2F13',
  error: '#FFA595',
  onError: '#3A0F07',
  errorContainer: '#43211B',
  scrim: '#000000A6',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { tile: 12, field: 14, button: 16, card: 20, hero: 24, sheet: 28, pill: 999 } as const;

export const MIN_TOUCH_TARGET = 44;

/** `heading` is Bricolage Grotesque 700. The others are Figtree 500, 600 and 700. */
export type FontRole = 'heading' | 'medium' | 'semibold' | 'bold';

/** Figures use Figtree because the pound sign of Bricolage Grotesque is hard to read. */
export const typeScale = {
  poster: { font: 'heading', fontSize: 40, lineHeight: 44 },
  display: { font: 'heading', fontSize: 32, lineHeight: 36 },
  headline: { font: 'heading', fontSize: 22, lineHeight: 28 },
  figureLarge: { font: 'bold', fontSize: 42, lineHeight: 48 },
  figure: { font: 'bold', fontSize: 22, lineHeight: 28 },
  title: { font: 'bold', fontSize: 17, lineHeight: 22 },
  rowTitle: { font: 'bold', fontSize: 16, lineHeight: 20 },
  input: { font: 'medium', fontSize: 16, lineHeight: 22 },
  body: { font: 'medium', fontSize: 15, lineHeight: 20 },
  control: { font: 'semibold', fontSize: 14, lineHeight: 18 },
  link: { font: 'bold', fontSize: 14, lineHeight: 18 },
  label: { font: 'bold', fontSize: 13, lineHeight: 18 },
  caption: { font: 'medium', fontSize: 13, lineHeight: 18 },
  badge: { font: 'bold', fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, { font: FontRole; fontSize: number; lineHeight: number }>;

export type TextVariant = keyof typeof typeScale;
