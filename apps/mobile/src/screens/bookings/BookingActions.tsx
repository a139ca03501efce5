import { isTrackedWalk } from '@dog-walker/domain/schedule/groupBookings.ts';
import { getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import Footprints from 'lucide-react-native/icons/footprints';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Play from 'lucide-react-native/icons/play';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { CancelBookingSheet } from '../../components/bookings/CancelBookingSheet.tsx';
import { Button } from '../../components/Button.tsx';
import { getBookingKey, type BookingDetails } from '../../data/bookings/bookingDetails.ts';
import { reinstateBooking } from '../../data/bookings/bookingStatusCommands.ts';
import { findLiveWalk, isBookingOnWalk } from '../../data/walks/liveWalkQueries.ts';
import { useRuntime } from '../../hooks/AppContext.ts';
import { useAction } from '../../hooks/useAction.ts';
import { useCurrentDate } from '../../hooks/useCurrentTime.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useSkipBookings } from '../../hooks/useSkipBookings.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { useStartWalk } from '../../hooks/useStartWalk.ts';
import { layout } from '../../theme/layout.ts';

function LoggingButtons({ booking }: { booking: BookingDetails }): ReactNode {
  const bookingKey = getBookingKey(booking);
  const navigation = useStackNavigation();
  const startWalk = useStartWalk('replace');
  const currentDate = useCurrentDate();
  const startDate = getLondonDate(booking.start);
  const logLabel = booking.type === 'sit' ? 'Check out' : 'Log visit';
  const openVisitLog = (): void => navigation.navigate('VisitLog', { bookingKeys: [bookingKey] });

  if (booking.type === 'sit' && startDate <= currentDate) {
    return (
      <View style={layout.tightRow}>
        <Button
          label="Add notes"
          variant="tonal"
          icon={NotebookPen}
          onPress={() => navigation.navigate('SitNotes', { bookingKey })}
          style={layout.fill}
        />
        <Button label={logLabel} onPress={openVisitLog} style={layout.fill} />
      </View>
    );
  }
  if (isTrackedWalk(booking) && startDate === currentDate) {
    return (
      <View style={layout.tightRow}>
        <Button label={logLabel} variant="tonal" onPress={openVisitLog} style={layout.fill} />
        <Button
          label="Start walk"
          icon={Play}
          onPress={() => startWalk({ bookingKeys: [bookingKey] })}
          style={layout.fill}
        />
      </View>
    );
  }
  return <Button label={logLabel} icon={NotebookPen} onPress={openVisitLog} />;
}

export function BookingActions({ booking }: { booking: BookingDetails }): ReactNode {
  const { visitId } = booking;
  const bookingKey = getBookingKey(booking);
  const navigation = useStackNavigation();
  const { runCommand } = useRuntime();
  const skipBookings = useSkipBookings();
  const { data: liveWalk = null } = useScreenQuery(findLiveWalk);
  const [isCancelOpen, setIsCancelOpen] = useState(false);
  const reinstatement = useAction(() => runCommand(reinstateBooking, bookingKey));

  if (visitId !== null)
    return (
      <Button label="Open visit" icon={NotebookPen} onPress={() => navigation.navigate('VisitDetail', { visitId })} />
    );
  if (isBookingOnWalk(booking, liveWalk))
    return <Button label="Open walk" icon={Footprints} onPress={() => navigation.navigate('LiveWalk')} />;
  return (
    <>
      {booking.status === 'scheduled' ? (
        <>
          <View style={layout.tightRow}>
            <Button label="Skip" variant="neutral" onPress={() => skipBookings([booking])} style={layout.fill} />
            <Button label="Cancel…" variant="neutral" onPress={() => setIsCancelOpen(true)} style={layout.fill} />
          </View>
          <LoggingButtons booking={booking} />
        </>
      ) : (
        <Button label="Put back in the diary" variant="tonal" icon={Undo2} onPress={reinstatement.run} />
      )}
      {isCancelOpen && <CancelBookingSheet bookingKey={bookingKey} onDismiss={() => setIsCancelOpen(false)} />}
    </>
  );
}
