import { radii, spacing } from '@dog-walker/design/tokens.ts';
import { SIGN_IN_CODE_LENGTH } from '@dog-walker/domain/api/auth.ts';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from '../../components/form/TextInput.tsx';
import { Text } from '../../components/Text.tsx';
import { createThemedStyles } from '../../theme/createThemedStyles.ts';
import { layout } from '../../theme/layout.ts';

interface Props {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One invisible input lies over the cells, so that autofill and paste deliver the whole code. */
export function CodeInput({ code, isInvalid, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {range(SIGN_IN_CODE_LENGTH).map((index) => (
          <View
            key={index}
            style={[
              layout.centered,
              styles.cell,
              index === code.length && styles.activeCell,
              isInvalid && styles.invalidCell,
            ]}
          >
            <Text variant="figure">{code[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Sign-in code"
        value={code}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cells: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.sm },
  cell: {
    flex: 1,
    height: 62,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  activeCell: { borderColor: colors.primary },
  invalidCell: { borderColor: colors.error },
  // iOS delivers no touches, and so no paste menu, to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
