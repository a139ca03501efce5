import { spacing } from '@dog-walker/design/tokens.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText.ts';
import { layout } from '../../theme/layout.ts';
import { Text } from '../Text.tsx';
import { FieldError } from './FieldError.tsx';

interface Props {
  label: string;
  error?: string;
  /** A `DateButton`, a `TimeButton` or both. */
  children: ReactNode;
}

export function PickerRow({ label, error, children }: Props): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <View style={layout.tightStack}>
      <View style={hasLargeText ? layout.tightStack : styles.row}>
        <Text color="textMuted" style={styles.label}>
          {label}
        </Text>
        <View style={[layout.wrappingRow, layout.shrink]}>{children}</View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  label: { flexGrow: 1 },
});
