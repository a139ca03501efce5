import { formatCount } from '@dog-walker/domain/text.ts';
import { formatPastInstant } from '@dog-walker/domain/time/formatDate.ts';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Image from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { Notice } from '../../components/Notice.tsx';
import { RowList } from '../../components/RowList.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { describeSyncStatus, syncFailureMessages } from '../../components/sync/describeSyncStatus.ts';
import { Text } from '../../components/Text.tsx';
import { getSyncSummary, type SyncSummary } from '../../data/unsyncedChanges/getSyncSummary.ts';
import type { UnsyncedChange } from '../../data/unsyncedChanges/listUnsyncedChanges.ts';
import type { RejectedPhoto } from '../../data/unsyncedChanges/rejectedPhotos.ts';
import { useRuntime } from '../../hooks/AppContext.ts';
import { useCurrentDate } from '../../hooks/useCurrentTime.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useIsOnline } from '../../hooks/useIsOnline.ts';
import { layout } from '../../theme/layout.ts';
import { RejectedChangeRow } from './RejectedChangeRow.tsx';
import { RejectedPhotoRow } from './RejectedPhotoRow.tsx';

function StatusCard({ summary }: { summary: SyncSummary }): ReactNode {
  const currentDate = useCurrentDate();
  const lastFailure = useStore(useRuntime().syncEngine.progress, (progress) => progress.failure);
  const failure = useIsOnline() ? lastFailure : 'connection';
  const { text, icon, tone } = describeSyncStatus({ ...summary, lastSyncAt: null }, currentDate);
  return (
    <Card>
      <View style={layout.row}>
        <IconTile icon={icon} tone={tone} isLarge />
        <View style={[layout.fill, layout.tightStack]}>
          <Text variant="title">{text}</Text>
          {summary.lastSyncAt !== null && (
            <Text variant="caption" color="textMuted">
              Last backup {formatPastInstant(summary.lastSyncAt, currentDate)}
            </Text>
          )}
        </View>
      </View>
      <Text color="textMuted">
        Everything is saved on this phone first, then backed up by itself whenever you have signal. Sign in on a new
        phone to get it all back.
      </Text>
      {failure && (
        <Notice tone="warning" icon={CloudOff} message={`${syncFailureMessages[failure]} We’ll keep trying.`} />
      )}
      {summary.queuedPhotoCount > 0 && (
        <Notice
          tone="neutral"
          icon={Image}
          message={`${formatCount(summary.queuedPhotoCount, 'photo')} waiting to be backed up`}
        />
      )}
    </Card>
  );
}

/** The keys reset the state of a rejection's buttons when the list recycles the row. */
function UnsyncedRow({ item }: { item: UnsyncedChange | RejectedPhoto }): ReactNode {
  const currentDate = useCurrentDate();
  if (item.kind === 'photo') return <RejectedPhotoRow key={item.id} photo={item} />;
  if (item.rejectionCode !== null) return <RejectedChangeRow key={item.id} change={item} />;
  return (
    <ListRow
      title={item.description}
      subtitle={`Waiting · saved ${formatPastInstant(item.changedAt, currentDate)}`}
      leading={<IconTile icon={Clock} tone="neutral" />}
    />
  );
}

export function SyncStatusScreen(): ReactNode {
  const { syncEngine, syncScheduler } = useRuntime();
  const isSyncing = useStore(syncEngine.progress, (progress) => progress.isSyncing);
  const query = useScreenQuery(getSyncSummary);
  if (!query.data) return <QueryFallbackScreen query={query} />;

  const items = [...query.data.rejectedChanges, ...query.data.pendingChanges];
  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title="Backup" />}
      footer={<Button label="Back up now" onPress={() => syncScheduler.requestSync()} isPending={isSyncing} />}
    >
      <RowList
        header={
          <>
            <StatusCard summary={query.data} />
            {items.length > 0 && <SectionHeader title="Only on this phone" />}
          </>
        }
        items={items}
        getKey={(item) => item.id}
        renderRow={(item) => <UnsyncedRow item={item} />}
      />
    </Screen>
  );
}
