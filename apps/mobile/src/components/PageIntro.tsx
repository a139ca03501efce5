import { spacing } from '@dog-walker/design/tokens.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getLongestWordLength } from '../theme/getMaxFontScale.ts';
import { Text } from './Text.tsx';

interface Props {
  title: string;
  subtitle: string;
  /** Uses the smaller type that a long title gets. */
  isCompact?: boolean;
}

const MAX_DISPLAY_LENGTH = 32;
const MAX_DISPLAY_WORD_LENGTH = 14;

/** A large title at the top of a screen's content. */
export function PageIntro({ title, subtitle, isCompact }: Props): ReactNode {
  const isLong = title.length > MAX_DISPLAY_LENGTH || getLongestWordLength(title) > MAX_DISPLAY_WORD_LENGTH;
  return (
    <View style={styles.intro}>
      <Text role="heading" variant={isLong || isCompact ? 'headline' : 'display'}>
        {title}
      </Text>
      {subtitle !== '' && <Text color="textMuted">{subtitle}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({ intro: { gap: spacing.xs } });
