import { radii, spacing } from '@dog-walker/design/tokens.ts';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { View, type TextInputProps } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText.ts';
import { createThemedStyles } from '../../theme/createThemedStyles.ts';
import { layout } from '../../theme/layout.ts';
import { Text } from '../Text.tsx';
import { FieldError } from './FieldError.tsx';
import { TextInput } from './TextInput.tsx';

const inputPropsByKind = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  pounds: { inputMode: 'decimal' },
  decimal: { inputMode: 'decimal' },
  integer: { inputMode: 'numeric' },
  address: { multiline: true, autoCapitalize: 'words', autoCorrect: false },
  paragraph: { multiline: true },
} satisfies Record<string, TextInputProps>;

interface Props extends Omit<ComponentProps<typeof TextInput>, 'onBlur'> {
  label: string;
  /** Selects the keyboard and the capitalisation. */
  kind?: keyof typeof inputPropsByKind;
  /** Puts the label beside the field, except at a large text size. */
  isInline?: boolean;
  hint?: string;
  error?: string;
  onBlur?: () => void;
}

export function TextField({ label, kind = 'text', isInline, hint, error, onBlur, ...inputProps }: Props): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const kindProps: TextInputProps = inputPropsByKind[kind];
  const isRow = !useHasLargeText() && isInline;
  const inlineBoxStyle = kindProps.multiline ? styles.wideInlineBox : styles.inlineBox;

  return (
    <View style={styles.field}>
      <View style={isRow ? layout.row : styles.field}>
        <Text aria-hidden variant={isRow ? 'body' : 'label'} color="textMuted" style={isRow && layout.fill}>
          {label}
        </Text>
        <View
          style={[
            styles.box,
            isRow && inlineBoxStyle,
            isFocused && styles.focusedBox,
            error !== undefined && styles.invalidBox,
          ]}
        >
          {kind === 'pounds' && (
            <Text aria-hidden variant="input" color="textMuted">
              £
            </Text>
          )}
          <TextInput
            aria-label={label}
            accessibilityHint={error ?? hint}
            style={kindProps.multiline && [styles.multilineInput, !isRow && styles.tallInput]}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              onBlur?.();
            }}
            {...kindProps}
            {...inputProps}
          />
        </View>
      </View>
      <FieldError message={error} />
      {hint !== undefined && error === undefined && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  box: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.outline,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    backgroundColor: colors.background,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  inlineBox: { width: 104 },
  wideInlineBox: { width: '76%' },
  tallInput: { minHeight: 72 },
  multilineInput: { maxHeight: 200, textAlignVertical: 'top' },
}));
