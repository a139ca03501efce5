import { isTrackedWalk } from '@dog-walker/domain/schedule/groupBookings.ts';
import { getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import Footprints from 'lucide-react-native/icons/footprints';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Play from 'lucide-react-native/icons/play';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button.tsx';
import { ButtonRow } from '../../components/ButtonRow.tsx';
import { getBookingKey, type BookingDetails } from '../../data/bookings/bookingDetails.ts';
import { reinstateBooking } from '../../data/bookings/bookingStatusCommands.ts';
import { useRuntime } from '../../hooks/AppContext.ts';
import { useAction } from '../../hooks/useAction.ts';
import { useCurrentDate } from '../../hooks/useCurrentTime.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { useStartWalk } from '../../hooks/useStartWalk.ts';

function LoggingButtons({ booking }: { booking: BookingDetails }): ReactNode {
  const bookingKey = getBookingKey(booking);
  const navigation = useStackNavigation();
  const startWalk = useStartWalk('replace');
  const currentDate = useCurrentDate();
  const startDate = getLondonDate(booking.start);
  const logLabel = booking.type === 'sit' ? 'Check out' : 'Log visit';
  const openVisitLog = (): void => navigation.navigate('VisitLog', { bookingKeys: [bookingKey] });

  if (startDate > currentDate) {
    return <Button label={logLabel} variant="tonal" icon={NotebookPen} onPress={openVisitLog} />;
  }
  if (booking.type === 'sit') {
    return (
      <ButtonRow>
        <Button
          label="Add notes"
          variant="tonal"
          icon={NotebookPen}
          onPress={() => navigation.navigate('SitNotes', { bookingKey })}
        />
        <Button label={logLabel} onPress={openVisitLog} />
      </ButtonRow>
    );
  }
  if (isTrackedWalk(booking) && startDate === currentDate) {
    return (
      <ButtonRow>
        <Button label={logLabel} variant="tonal" onPress={openVisitLog} />
        <Button label="Start walk" icon={Play} onPress={() => startWalk({ bookingKeys: [bookingKey] })} />
      </ButtonRow>
    );
  }
  return <Button label={logLabel} icon={NotebookPen} onPress={openVisitLog} />;
}

export function BookingActions({ booking, isOnWalk }: { booking: BookingDetails; isOnWalk: boolean }): ReactNode {
  const { visitId } = booking;
  const navigation = useStackNavigation();
  const { runCommand } = useRuntime();
  const reinstatement = useAction(() => runCommand(reinstateBooking, getBookingKey(booking)));

  if (visitId !== null) {
    return (
      <Button label="Open visit" icon={NotebookPen} onPress={() => navigation.navigate('VisitDetail', { visitId })} />
    );
  }
  if (isOnWalk) return <Button label="Open walk" icon={Footprints} onPress={() => navigation.navigate('LiveWalk')} />;
  if (booking.status === 'scheduled') return <LoggingButtons booking={booking} />;
  return <Button label="Put back in the diary" variant="tonal" icon={Undo2} onPress={reinstatement.run} />;
}
