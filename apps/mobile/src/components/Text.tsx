import type { ColorRole, TextVariant } from '@dog-walker/design/tokens.ts';
import { isString } from 'es-toolkit';
import { Children, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, useWindowDimensions, type TextProps } from 'react-native';
import { textStyles } from '../theme/fonts.ts';
import { getMaxFontScale } from '../theme/getMaxFontScale.ts';
import { useColors } from '../theme/useColors.ts';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  /** Gives every digit the same width, for amounts and times in a column. */
  isTabular?: boolean;
}

export function Text({ variant = 'body', color = 'text', isTabular, style, ...textProps }: Props): ReactNode {
  const colors = useColors();
  const { width } = useWindowDimensions();
  const text = Children.toArray(textProps.children).filter(isString).join('');
  const maxScale = Math.min(getMaxFontScale(variant, text, width), textProps.maxFontSizeMultiplier ?? Infinity);
  return (
    <NativeText
      {...textProps}
      maxFontSizeMultiplier={maxScale}
      style={[textStyles[variant], { color: colors[color] }, isTabular && styles.tabular, style]}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
