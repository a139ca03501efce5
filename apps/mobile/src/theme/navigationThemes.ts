import { colorsByScheme, type ColorScheme } from '@dog-walker/design/tokens.ts';
import type { Theme } from '@react-navigation/native';
import { mapValues } from 'es-toolkit';
import { fontFamilies } from './fonts.ts';

const fonts: Theme['fonts'] = {
  regular: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
  medium: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
  bold: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
  heavy: { fontFamily: fontFamilies.heading, fontWeight: 'normal' },
};

export const navigationThemes: Record<ColorScheme, Theme> = mapValues(colorsByScheme, (colors, scheme) => ({
  dark: scheme === 'dark',
  fonts,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.outline,
    notification: colors.error,
  },
}));
