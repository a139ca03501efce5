import { colorsByScheme, type Colors, type ColorScheme } from '@dog-walker/design/tokens.ts';
import { useTheme } from 'react-native-paper';

export function useActiveScheme(): ColorScheme {
  return useTheme().dark ? 'dark' : 'light';
}

export function useColors(): Colors {
  return colorsByScheme[useActiveScheme()];
}
