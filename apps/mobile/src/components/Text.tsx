import { typeScale, type ColorRole, type TextVariant } from '@dog-walker/design/tokens.ts';
import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { textStyles } from '../theme/fonts.ts';
import { useColors } from '../theme/useColors.ts';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  /** Gives every digit the same width, for amounts and times in a column. */
  isTabular?: boolean;
}

/** As in the platforms' own type scales, text that is already large grows less. */
function getMaxScale(variant: TextVariant): number {
  // A headline must stay larger than the body text and row titles below it.
  if (variant === 'headline') return 1.5;
  return typeScale[variant].fontSize >= 22 ? 1.3 : 2;
}

export function Text({ variant = 'body', color = 'text', isTabular, style, ...textProps }: Props): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxScale(variant)}
      style={[textStyles[variant], { color: colors[color] }, isTabular && styles.tabular, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
