import { spacing } from '@dog-walker/design/tokens.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text.tsx';

const MAX_DISPLAY_LENGTH = 32;

/** A large title at the top of a screen's content. */
export function PageIntro({ title, subtitle }: { title: string; subtitle: string }): ReactNode {
  return (
    <View style={styles.intro}>
      <Text role="heading" variant={title.length > MAX_DISPLAY_LENGTH ? 'headline' : 'display'}>
        {title}
      </Text>
      {subtitle !== '' && <Text color="textMuted">{subtitle}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({ intro: { gap: spacing.xs } });
