import { BookingPageEditorScreen } from '../screens/autopilot/BookingPageEditorScreen.tsx';
import { BookingPageScreen } from '../screens/autopilot/BookingPageScreen.tsx';
import { CalendarFeedScreen } from '../screens/autopilot/CalendarFeedScreen.tsx';
import { WorkingHoursEditorScreen } from '../screens/autopilot/WorkingHoursEditorScreen.tsx';
import { PaywallScreen } from '../screens/paywall/PaywallScreen.tsx';
import { BookingRequestScreen } from '../screens/requests/BookingRequestScreen.tsx';
import { BookingRequestsScreen } from '../screens/requests/BookingRequestsScreen.tsx';
import { editorOptions } from './editorOptions.ts';

export const subscriptionScreens = {
  BookingRequests: BookingRequestsScreen,
  BookingRequest: BookingRequestScreen,
  BookingPage: BookingPageScreen,
  CalendarFeed: CalendarFeedScreen,
  Paywall: { screen: PaywallScreen, options: editorOptions },
  BookingPageEditor: { screen: BookingPageEditorScreen, options: editorOptions },
  WorkingHoursEditor: { screen: WorkingHoursEditorScreen, options: editorOptions },
};
