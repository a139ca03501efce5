import { spacing } from '@dog-walker/design/tokens.ts';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText.ts';
import { layout } from '../../theme/layout.ts';

/** Short fields in equal columns, or stacked at a large text size. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  if (useHasLargeText()) return children;
  return (
    <View style={styles.row}>
      {Children.map(children, (field) => (
        <View style={layout.fill}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.md } });
