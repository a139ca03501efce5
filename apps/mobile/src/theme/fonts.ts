import { typeScale, type FontRole, type TextVariant } from '@dog-walker/design/tokens.ts';
import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { mapValues } from 'es-toolkit';

export const fontAssets = { BricolageGrotesque_700Bold, Figtree_500Medium, Figtree_600SemiBold, Figtree_700Bold };

// Each weight is a family of its own: Android ignores `fontWeight` for a font that is loaded at run time.
export const fontFamilies: Record<FontRole, keyof typeof fontAssets> = {
  heading: 'BricolageGrotesque_700Bold',
  medium: 'Figtree_500Medium',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
};

export const textStyles: Record<TextVariant, { fontFamily: string; fontSize: number; lineHeight: number }> = mapValues(
  typeScale,
  ({ font, fontSize, lineHeight }) => ({ fontFamily: fontFamilies[font], fontSize, lineHeight }),
);
