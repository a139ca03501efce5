import { BookingDetailScreen } from '../screens/bookings/BookingDetailScreen.tsx';
import { EditBookingScreen } from '../screens/bookings/editor/EditBookingScreen.tsx';
import { NewBookingScreen } from '../screens/bookings/editor/NewBookingScreen.tsx';
import { UnloggedBookingsScreen } from '../screens/bookings/UnloggedBookingsScreen.tsx';
import { TimeOffEditorScreen } from '../screens/timeOff/TimeOffEditorScreen.tsx';
import { TimeOffListScreen } from '../screens/timeOff/TimeOffListScreen.tsx';
import { editorOptions } from './editorOptions.ts';

export const scheduleScreens = {
  BookingDetail: BookingDetailScreen,
  UnloggedBookings: UnloggedBookingsScreen,
  TimeOffList: TimeOffListScreen,
  NewBooking: { screen: NewBookingScreen, options: editorOptions },
  EditBooking: { screen: EditBookingScreen, options: editorOptions },
  TimeOffEditor: { screen: TimeOffEditorScreen, options: editorOptions },
};
