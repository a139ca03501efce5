import { radii, spacing } from '@dog-walker/design/tokens.ts';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles.ts';
import { RowDivider } from './RowDivider.tsx';

interface Props<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Rows are recycled, so a row must not keep state of its own. */
  renderRow: (item: Item) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
}

/** A virtualised list that looks like a `RowGroup`. It is the only child of a `Screen` that does not scroll. */
export function RowList<Item>({ items, getKey, renderRow, header, footer }: Props<Item>): ReactNode {
  const styles = useStyles();
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      renderItem={({ item, index }) => (
        <View style={[styles.row, index === 0 && styles.firstRow, index === items.length - 1 && styles.lastRow]}>
          {index > 0 && <RowDivider />}
          {renderRow(item)}
        </View>
      )}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
  row: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomWidth: 1, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
