import { formatPence } from '@dog-walker/domain/money.ts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text.tsx';

/** An amount in a row. A negative one is credit, and never looks like debt. */
export function Amount({ amountPence }: { amountPence: number }): ReactNode {
  if (amountPence < 0) {
    return (
      <Text variant="rowTitle" color="primary" isTabular style={styles.credit}>
        {formatPence(-amountPence)} credit
      </Text>
    );
  }
  return (
    <Text variant="rowTitle" color={amountPence === 0 ? 'textMuted' : 'text'} isTabular>
      {formatPence(amountPence)}
    </Text>
  );
}

const styles = StyleSheet.create({ credit: { textAlign: 'right' } });
