import { colorsByScheme, type Colors } from '@dog-walker/design/tokens.ts';
import { mapValues } from 'es-toolkit';
import type { TextStyle, ViewStyle } from 'react-native';
import { useActiveScheme } from './useColors.ts';

/** Builds the styles once for each colour scheme, and returns a hook that selects the active ones. */
export function createThemedStyles<const Styles extends Record<string, ViewStyle | TextStyle>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = mapValues(colorsByScheme, buildStyles);
  return function useStyles() {
    return stylesByScheme[useActiveScheme()];
  };
}
