import { MIN_TOUCH_TARGET, spacing } from '@dog-walker/design/tokens.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/layout.ts';
import { Text } from './Text.tsx';

export function SectionHeader({ title, trailing }: { title: string; trailing?: ReactNode }): ReactNode {
  return (
    <View style={[layout.row, styles.header]}>
      <Text role="heading" variant="label" color="textMuted" style={layout.fill}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  // The header is as tall as a touch target and extends over the gaps around it.
  header: {
    minHeight: MIN_TOUCH_TARGET,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
    padding: spacing.xs,
  },
});
