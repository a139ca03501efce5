import { radii, spacing } from '@dog-walker/design/tokens.ts';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { View, type TextInputProps } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles.ts';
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
  hint?: string;
  error?: string;
  onBlur?: () => void;
}

export function TextField({ label, kind = 'text', hint, error, onBlur, ...inputProps }: Props): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const kindProps: TextInputProps = inputPropsByKind[kind];

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" color="textMuted">
        {label}
      </Text>
      <View style={[styles.box, isFocused && styles.focusedBox, error !== undefined && styles.invalidBox]}>
        {kind === 'pounds' && (
          <Text aria-hidden variant="input" color="textMuted">
            £
          </Text>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          style={kindProps.multiline && styles.multilineInput}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          {...kindProps}
          {...inputProps}
        />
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
  multilineInput: { minHeight: 72, maxHeight: 200, textAlignVertical: 'top' },
}));
