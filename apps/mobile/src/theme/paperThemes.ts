import { colorsByScheme, type Colors, type ColorScheme } from '@dog-walker/design/tokens.ts';
import { mapValues } from 'es-toolkit';
import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { fontFamilies, textStyles } from './fonts.ts';

/** Sets every Material role, so that none of Paper's default colours remains. */
function buildPaperColors(colors: Colors, inverseColors: Colors): MD3Theme['colors'] {
  return {
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    primaryContainer: colors.primaryContainer,
    onPrimaryContainer: colors.primary,
    secondary: colors.primary,
    onSecondary: colors.onPrimary,
    secondaryContainer: colors.primaryContainer,
    onSecondaryContainer: colors.primary,
    tertiary: colors.accent,
    onTertiary: colors.onAccent,
    tertiaryContainer: colors.warningContainer,
    onTertiaryContainer: colors.warning,
    error: colors.error,
    onError: colors.onError,
    errorContainer: colors.errorContainer,
    onErrorContainer: colors.error,
    background: colors.background,
    onBackground: colors.text,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.surfaceVariant,
    onSurfaceVariant: colors.textMuted,
    surfaceDisabled: colors.surfaceVariant,
    onSurfaceDisabled: colors.textMuted,
    outline: colors.textMuted,
    outlineVariant: colors.outline,
    inverseSurface: inverseColors.surfaceVariant,
    inverseOnSurface: inverseColors.text,
    inversePrimary: inverseColors.primary,
    shadow: colors.scrim,
    scrim: colors.scrim,
    backdrop: colors.scrim,
    elevation: { ...mapValues(MD3LightTheme.colors.elevation, () => colors.surface), level0: 'transparent' },
  };
}

const fonts = configureFonts({ config: { fontFamily: fontFamilies.semibold, fontWeight: 'normal', letterSpacing: 0 } });
const { light, dark } = colorsByScheme;

export const paperThemes: Record<ColorScheme, MD3Theme> = {
  light: { ...MD3LightTheme, fonts, dark: false, colors: buildPaperColors(light, dark) },
  dark: { ...MD3LightTheme, fonts, dark: true, colors: buildPaperColors(dark, light) },
};

// react-native-paper-dates has no style props. It sets its month label in `titleSmall` over an opacity of 0.7, and its
// days in `bodySmall`.
const calendarFonts = {
  ...fonts,
  titleSmall: { ...fonts.titleSmall, ...textStyles.rowTitle, opacity: 1 },
  bodySmall: { ...fonts.bodySmall, ...textStyles.body },
};

export const calendarThemes: Record<ColorScheme, MD3Theme> = mapValues(paperThemes, (theme) => ({
  ...theme,
  fonts: calendarFonts,
  colors: { ...theme.colors, onSurfaceVariant: theme.colors.onSurface },
}));
