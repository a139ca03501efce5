import type { Rejection } from '@dog-walker/domain/sync/syncOp.ts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { ButtonRow } from '../../components/ButtonRow.tsx';
import { Card } from '../../components/Card.tsx';
import { Text } from '../../components/Text.tsx';
import type { UnsyncedChange } from '../../data/unsyncedChanges/listUnsyncedChanges.ts';
import { discardRejectedChange, retryRejectedChange } from '../../data/unsyncedChanges/rejectedChanges.ts';
import { useOverlays, useRuntime } from '../../hooks/AppContext.ts';
import { useAction } from '../../hooks/useAction.ts';
import { layout } from '../../theme/layout.ts';

const reasons: Record<Rejection['code'], string> = {
  invalid_operation: 'Our server didn’t recognise this change. Try again later.',
  invalid_payload: 'Our server didn’t accept one of the details.',
  row_missing: 'The record it changes isn’t in your backup. Trying again sends the whole record.',
  row_read_only: 'A card payment can’t be changed from the phone.',
};

export function RejectedChangeCard({ change }: { change: UnsyncedChange }): ReactNode {
  const runtime = useRuntime();
  const { requestConfirmation } = useOverlays();
  const retry = useAction(() => retryRejectedChange(runtime, change.id));
  const discard = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this change?',
      message: `The part of “${change.description}” that wasn’t backed up will be removed from this phone for good.`,
      confirmLabel: 'Discard change',
    });
    if (isConfirmed) await discardRejectedChange(runtime, change.id);
  });

  return (
    <Card>
      <View style={layout.tightStack}>
        <Text variant="rowTitle">{change.description}</Text>
        <Text variant="caption" color="error">
          {change.rejectionCode && reasons[change.rejectionCode]}
        </Text>
      </View>
      <ButtonRow>
        <Button label="Try again" variant="tonal" onPress={retry.run} />
        <Button label="Discard" variant="neutral" onPress={discard.run} />
      </ButtonRow>
    </Card>
  );
}
