import type { ColorRole } from '@dog-walker/design/tokens.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text.tsx';

interface Props {
  value: string;
  caption: string;
  valueColor?: ColorRole;
}

/** A number above its caption. Figures in a row share its width. */
export function Figure({ value, caption, valueColor = 'text' }: Props): ReactNode {
  return (
    <View accessible style={styles.figure}>
      <Text variant="figure" color={valueColor} isTabular>
        {value}
      </Text>
      <Text variant="caption" color="textMuted">
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, flexShrink: 1 } });
