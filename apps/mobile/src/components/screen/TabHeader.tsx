import { spacing } from '@dog-walker/design/tokens.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout.ts';
import { Text } from '../Text.tsx';

interface Props {
  title: string;
  /** A line above the title. */
  overline?: ReactNode;
  /** The buttons beside the title. */
  children?: ReactNode;
}

export function TabHeader({ title, overline, children }: Props): ReactNode {
  return (
    <View style={styles.header}>
      {overline}
      <View style={[layout.tightRow, styles.titleRow]}>
        <Text role="heading" variant="display" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
  titleRow: { minHeight: 44 },
  // The padding keeps descenders inside the clipped line box.
  title: { flex: 1, paddingVertical: spacing.xs },
});
