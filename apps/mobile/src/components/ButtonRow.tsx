import { spacing } from '@dog-walker/design/tokens.ts';
import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../hooks/useHasLargeText.ts';
import { layout } from '../theme/layout.ts';

/** Buttons in equal columns, or stacked at a large text size. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  if (useHasLargeText()) return <View style={styles.stack}>{children}</View>;
  return (
    <View style={layout.tightRow}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((button) => (
          <View key={button.key} style={layout.fill}>
            {button}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.sm } });
