import { spacing } from '@dog-walker/design/tokens.ts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

export function RowDivider(): ReactNode {
  return <Divider bold style={styles.divider} />;
}

const styles = StyleSheet.create({ divider: { marginHorizontal: spacing.lg } });
