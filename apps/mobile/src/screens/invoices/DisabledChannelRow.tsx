import { spacing } from '@dog-walker/design/tokens.ts';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/IconTile.tsx';
import { Text } from '../../components/Text.tsx';
import { TextButton } from '../../components/TextButton.tsx';
import { layout } from '../../theme/layout.ts';

interface Props {
  title: string;
  icon: LucideIcon;
  reason: string;
  actionLabel: string;
  /** Undefined for a deleted client, who cannot be edited. */
  onAddContact: (() => void) | undefined;
}

/** A greyed-out way of sending, with the reason. */
export function DisabledChannelRow({ title, icon, reason, actionLabel, onAddContact }: Props): ReactNode {
  return (
    <View style={[layout.row, styles.row]}>
      <View accessible role="button" aria-disabled style={[layout.row, layout.fill]}>
        <IconTile icon={icon} tone="neutral" />
        <View style={layout.fill}>
          <Text variant="rowTitle" color="textMuted">
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {reason}
          </Text>
        </View>
      </View>
      {onAddContact && <TextButton label={actionLabel} onPress={onAddContact} />}
    </View>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 60, paddingHorizontal: spacing.lg } });
