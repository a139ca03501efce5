import { spacing } from '@dog-walker/design/tokens.ts';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../hooks/useHasLargeText.ts';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

interface Props {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** By default a chevron, if the row has `onPress`. */
  trailing?: ReactNode;
  /** Replaces the chevron. Unlike `trailing`, it stays at the end of the row at a large text size. */
  trailingIcon?: LucideIcon;
  /** A control of its own beside the row, which screen readers reach separately. */
  action?: ReactNode;
  /** Replaces the row's text for screen readers. */
  accessibleLabel?: string;
  /** Less vertical space, for rows that have no dividers. */
  isCompact?: boolean;
  onPress?: () => void;
}

export function ListRow(props: Props): ReactNode {
  const { title, subtitle, leading, trailing, trailingIcon, action, accessibleLabel, isCompact, onPress } = props;
  const hasLargeText = useHasLargeText();
  const maxLineCount = hasLargeText ? 4 : 2;
  const hasChevron = onPress !== undefined && trailing === undefined && !trailingIcon && !action;
  const contentStyle = [styles.content, isCompact && styles.compactContent];
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant="rowTitle" numberOfLines={maxLineCount}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={maxLineCount}>
            {subtitle}
          </Text>
        ) : null}
        {hasLargeText && <View style={styles.stackedTrailing}>{trailing}</View>}
      </View>
      {!hasLargeText && trailing}
      {trailingIcon && <Icon icon={trailingIcon} color="primary" />}
      {hasChevron && <Icon icon={ChevronRight} color="textMuted" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable aria-label={accessibleLabel} onPress={onPress} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={accessibleLabel} style={contentStyle}>
          {content}
        </View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: {
    flex: 1,
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  compactContent: { minHeight: 48, paddingVertical: spacing.xs },
  text: { flex: 1, gap: 1 },
  stackedTrailing: { alignItems: 'flex-start' },
  action: { paddingRight: spacing.lg, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
