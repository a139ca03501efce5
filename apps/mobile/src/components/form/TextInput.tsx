import { spacing } from '@dog-walker/design/tokens.ts';
import type { ComponentProps, ReactNode } from 'react';
import { TextInput as NativeTextInput, StyleSheet } from 'react-native';
import { textStyles } from '../../theme/fonts.ts';
import { useColors } from '../../theme/useColors.ts';

/** A themed input without a frame. The component around it draws the frame and the focus state. */
export function TextInput({ style, ...inputProps }: ComponentProps<typeof NativeTextInput>): ReactNode {
  const colors = useColors();
  return (
    <NativeTextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={2}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: on iOS it moves the text of a single-line input off centre.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: textStyles.input.fontFamily,
    fontSize: textStyles.input.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
