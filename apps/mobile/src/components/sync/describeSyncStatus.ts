import { formatCount } from '@dog-walker/domain/text.ts';
import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { formatPastInstant } from '@dog-walker/domain/time/formatDate.ts';
import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { SyncSummary } from '../../data/unsyncedChanges/getSyncSummary.ts';
import type { SyncFailure } from '../../sync/SyncEngine.ts';
import type { Tone } from '../../theme/tones.ts';

export const syncFailureMessages: Record<SyncFailure, string> = {
  connection: 'There’s no connection at the moment.',
  server: 'Our server isn’t answering at the moment.',
  storage: 'This phone couldn’t store your records. Check that it has free space.',
};

export function describeSyncStatus(
  summary: SyncSummary,
  currentDate: IsoDate,
): { text: string; icon: LucideIcon; tone: Tone } {
  const { rejectedChanges, pendingChanges, queuedPhotoCount, lastSyncAt } = summary;
  if (rejectedChanges.length > 0) {
    return {
      text: `${formatCount(rejectedChanges.length, 'change')} couldn’t be backed up`,
      icon: CloudAlert,
      tone: 'error',
    };
  }
  if (pendingChanges.length + queuedPhotoCount > 0) {
    const countText =
      pendingChanges.length > 0 ? formatCount(pendingChanges.length, 'change') : formatCount(queuedPhotoCount, 'photo');
    return { text: `${countText} not backed up yet`, icon: CloudUpload, tone: 'warning' };
  }
  const timeText = lastSyncAt === null ? '' : ` ${formatPastInstant(lastSyncAt, currentDate)}`;
  return { text: `Everything backed up${timeText}`, icon: CloudCheck, tone: 'primary' };
}
