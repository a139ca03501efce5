import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text.tsx';

/** A number above its caption. Figures in a row share its width. */
export function Figure({ value, caption }: { value: string; caption: string }): ReactNode {
  return (
    <View accessible style={styles.figure}>
      <Text variant="figure" isTabular>
        {value}
      </Text>
      <Text variant="caption" color="textMuted">
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, flexShrink: 1 } });
