import { getBookingKey, type BookingDetails } from '../data/bookings/bookingDetails.ts';
import { useStackNavigation } from './useStackNavigation.ts';

/** Returns a function that opens a booking, or its visit once it has been logged. */
export function useOpenBooking(): (booking: BookingDetails) => void {
  const navigation = useStackNavigation();
  return (booking) => {
    if (booking.visitId === null) navigation.navigate('BookingDetail', { bookingKey: getBookingKey(booking) });
    else navigation.navigate('VisitDetail', { visitId: booking.visitId });
  };
}
