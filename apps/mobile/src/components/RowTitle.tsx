import { spacing } from '@dog-walker/design/tokens.ts';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/layout.ts';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';

/** `isExpanded` is defined for a row that expands, and adds a chevron. */
export function RowTitle({ title, isExpanded }: { title: string; isExpanded: boolean | undefined }): ReactNode {
  return (
    <View style={styles.title}>
      <Text variant="rowTitle" numberOfLines={3} style={layout.shrink}>
        {title}
      </Text>
      {isExpanded !== undefined && <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" size={16} />}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
