import { formatCount } from '@dog-walker/domain/text.ts';
import { getBookingKey, type BookingDetails } from '../data/bookings/bookingDetails.ts';
import { skipBookings } from '../data/bookings/bookingStatusCommands.ts';
import { formatDogNames } from '../data/bookings/describeBooking.ts';
import { useAction } from './useAction.ts';
import { useUndoableCommand } from './useUndoableCommand.ts';

/** Returns a function that skips bookings and offers Undo. */
export function useSkipBookings(): (bookings: readonly BookingDetails[]) => void {
  const runUndoableCommand = useUndoableCommand();
  return useAction((bookings: readonly BookingDetails[]) => {
    const subject =
      bookings.length === 1
        ? formatDogNames(bookings.flatMap((booking) => booking.dogs))
        : formatCount(bookings.length, 'booking');
    return runUndoableCommand(`${subject} skipped`, skipBookings, bookings.map(getBookingKey));
  }).run;
}
