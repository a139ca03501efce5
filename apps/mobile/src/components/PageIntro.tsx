import { spacing } from '@dog-walker/design/tokens.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text.tsx';

/** A large title at the top of a screen's content. */
export function PageIntro({ title, subtitle }: { title: string; subtitle: string }): ReactNode {
  return (
    <View style={styles.intro}>
      <Text role="heading" variant="display">
        {title}
      </Text>
      {subtitle !== '' && <Text color="textMuted">{subtitle}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({ intro: { gap: spacing.xs } });
