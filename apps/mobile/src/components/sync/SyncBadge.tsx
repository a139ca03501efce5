import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { getSyncSummary, type SyncSummary } from '../../data/unsyncedChanges/getSyncSummary.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useIsOnline } from '../../hooks/useIsOnline.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { Badge, type BadgeProps } from '../Badge.tsx';
import { Touchable } from '../Touchable.tsx';

function getBadge({ pendingChanges, rejectedChanges }: SyncSummary, isOnline: boolean): BadgeProps | null {
  if (rejectedChanges.length > 0) return { label: 'Check backup', tone: 'error', icon: CloudAlert };
  if (isOnline) return null;
  const label = pendingChanges.length > 0 ? `Offline · ${pendingChanges.length} to back up` : 'Offline';
  return { label, tone: 'warning', icon: CloudOff };
}

/** Shown only while offline or after a rejection. Opens Backup. */
export function SyncBadge(): ReactNode {
  const navigation = useStackNavigation();
  const summary = useScreenQuery(getSyncSummary).data;
  const isOnline = useIsOnline();
  const badge = summary && getBadge(summary, isOnline);
  if (!badge) return null;
  return (
    <Touchable hitSlop={10} onPress={() => navigation.navigate('SyncStatus')}>
      <Badge {...badge} />
    </Touchable>
  );
}
