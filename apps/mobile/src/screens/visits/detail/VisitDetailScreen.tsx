import { getServiceName } from '@dog-walker/domain/availability/describeSlot.ts';
import { formatPence } from '@dog-walker/domain/money.ts';
import { formatDate } from '@dog-walker/domain/time/formatDate.ts';
import { getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import { emptyDogNote } from '@dog-walker/domain/visits/VisitDraft.ts';
import type { StaticScreenProps } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../../components/IconButton.tsx';
import { Notice } from '../../../components/Notice.tsx';
import { PageIntro } from '../../../components/PageIntro.tsx';
import { QueryFallbackScreen } from '../../../components/screen/QueryFallbackScreen.tsx';
import { Screen } from '../../../components/screen/Screen.tsx';
import { StackHeader } from '../../../components/screen/StackHeader.tsx';
import { TextButton } from '../../../components/TextButton.tsx';
import { formatDogNames } from '../../../data/bookings/describeBooking.ts';
import { findVisitOverview, type VisitOverview } from '../../../data/visits/findVisitOverview.ts';
import { deleteVisit } from '../../../data/visits/visitCommands.ts';
import { useOverlays, useRuntime } from '../../../hooks/AppContext.ts';
import { useAction } from '../../../hooks/useAction.ts';
import { useCurrentDate } from '../../../hooks/useCurrentTime.ts';
import { useScreenQuery } from '../../../hooks/useDatabaseQuery.ts';
import { useStackNavigation } from '../../../hooks/useStackNavigation.ts';
import { PhotoGrid } from '../PhotoGrid.tsx';
import { SendReportButtons } from '../reports/SendReportButtons.tsx';
import { VisitSummaryCard } from '../VisitSummaryCard.tsx';
import { DogNoteCard } from './DogNoteCard.tsx';
import { PhotoViewerSheet } from './PhotoViewerSheet.tsx';
import { VisitRows } from './VisitRows.tsx';

function DeleteVisitButton({ visit, chargedPence }: VisitOverview): ReactNode {
  const navigation = useStackNavigation();
  const { runCommand } = useRuntime();
  const { requestConfirmation, showToast } = useOverlays();
  const deletion = useAction(async () => {
    const bookingText = visit.bookingId === null ? '' : ' The booking stays in your diary.';
    const isConfirmed = await requestConfirmation({
      title: `Delete the visit with ${formatDogNames(visit.dogs)}?`,
      message: `This takes ${formatPence(chargedPence)} off ${visit.client.name}’s account and deletes the notes, photos and report link.${bookingText}`,
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) return;
    await runCommand(deleteVisit, visit.id);
    navigation.goBack();
    showToast({ message: 'Visit deleted' });
  });
  return <TextButton label="Delete visit" icon={Trash2} color="error" onPress={deletion.run} />;
}

export function VisitDetailScreen({ route }: StaticScreenProps<{ visitId: string }>): ReactNode {
  const { visitId } = route.params;
  const navigation = useStackNavigation();
  const currentYear = useCurrentDate().slice(0, 4);
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const query = useScreenQuery(findVisitOverview, visitId);
  if (!query.data) return <QueryFallbackScreen query={query} recordName="visit" />;

  const { visit, notesByDogId, photoIds, points, invoice } = query.data;
  const date = getLondonDate(visit.start);
  const editButton = (
    <IconButton icon={Pencil} label="Edit visit" onPress={() => navigation.navigate('EditVisit', { visitId })} />
  );
  return (
    <Screen
      header={
        <StackHeader title={getServiceName(visit.type, visit.priceListItem)} action={invoice === null && editButton} />
      }
      footer={visit.client.erasedAt === null && <SendReportButtons visit={visit} />}
    >
      <PageIntro
        title={formatDogNames(visit.dogs)}
        subtitle={formatDate(date, date.startsWith(currentYear) ? 'longWeekdayDayMonth' : 'longDayMonthYear')}
      />
      {invoice !== null && (
        <Notice
          tone="neutral"
          icon={Lock}
          message={`Can’t be changed while on ${invoice.number}`}
          onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
        />
      )}
      <VisitSummaryCard
        type={visit.type}
        interval={visit}
        distanceM={visit.distanceM}
        points={points}
        mapHeight={190}
      />
      {visit.dogs.map((dog) => (
        <DogNoteCard key={dog.id} dog={dog} note={notesByDogId[dog.id] ?? emptyDogNote} />
      ))}
      <PhotoGrid photos={photoIds.map((photoId) => ({ photoId }))} onOpen={setOpenPhotoId} />
      <VisitRows {...query.data} />
      {invoice === null && <DeleteVisitButton {...query.data} />}
      {openPhotoId !== null && <PhotoViewerSheet photoId={openPhotoId} onDismiss={() => setOpenPhotoId(null)} />}
    </Screen>
  );
}
