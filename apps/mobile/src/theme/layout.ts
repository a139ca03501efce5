import { spacing } from '@dog-walker/design/tokens.ts';
import { StyleSheet } from 'react-native';

/** Arrangements that recur across screens. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  centeredText: { textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  columns: { flexDirection: 'row', gap: spacing.md },
  stack: { gap: spacing.md },
  tightStack: { gap: spacing.xs },
  trailingStack: { alignItems: 'flex-end', gap: 2 },
});
