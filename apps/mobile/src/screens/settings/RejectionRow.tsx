import { spacing } from '@dog-walker/design/tokens.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { ButtonRow } from '../../components/ButtonRow.tsx';
import { Text } from '../../components/Text.tsx';
import { useAction } from '../../hooks/useAction.ts';
import { layout } from '../../theme/layout.ts';

interface Props {
  title: string;
  reason: string | null;
  leading: ReactNode;
  onRetry: () => Promise<void>;
  onDiscard: () => Promise<void>;
}

export function RejectionRow({ title, reason, leading, onRetry, onDiscard }: Props): ReactNode {
  const retry = useAction(onRetry);
  const discard = useAction(onDiscard);
  return (
    <View style={styles.row}>
      <View accessible style={layout.row}>
        {leading}
        <View style={layout.fill}>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="caption" color="error">
            {reason}
          </Text>
        </View>
      </View>
      <ButtonRow>
        <Button label="Try again" variant="tonal" onPress={retry.run} />
        <Button label="Discard" variant="neutral" onPress={discard.run} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.lg, gap: spacing.md } });
