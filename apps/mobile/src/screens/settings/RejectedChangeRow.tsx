import type { Rejection } from '@dog-walker/domain/sync/syncOp.ts';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { IconTile } from '../../components/IconTile.tsx';
import type { UnsyncedChange } from '../../data/unsyncedChanges/listUnsyncedChanges.ts';
import { discardRejectedChange, retryRejectedChange } from '../../data/unsyncedChanges/rejectedChanges.ts';
import { useOverlays, useRuntime } from '../../hooks/AppContext.ts';
import { RejectionRow } from './RejectionRow.tsx';

const reasonsByCode: Record<Rejection['code'], string> = {
  invalid_operation: 'Our server didn’t recognise this change. Try again later.',
  invalid_payload: 'Our server didn’t accept one of the details.',
  row_missing: 'The record it changes isn’t in your backup. Trying again sends the whole record.',
  row_read_only: 'A card payment can’t be changed from the phone.',
};

export function RejectedChangeRow({ change }: { change: UnsyncedChange }): ReactNode {
  const runtime = useRuntime();
  const { requestConfirmation } = useOverlays();

  async function discardChange(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this change?',
      message: `The part of “${change.description}” that wasn’t backed up will be removed from this phone for good.`,
      confirmLabel: 'Discard change',
    });
    if (isConfirmed) await discardRejectedChange(runtime, change.id);
  }

  return (
    <RejectionRow
      title={change.description}
      reason={change.rejectionCode && reasonsByCode[change.rejectionCode]}
      leading={<IconTile icon={CloudAlert} tone="error" />}
      onRetry={() => retryRejectedChange(runtime, change.id)}
      onDiscard={discardChange}
    />
  );
}
