import { PaywallScreen } from '../screens/paywall/PaywallScreen.tsx';
import { BookingRequestScreen } from '../screens/requests/BookingRequestScreen.tsx';
import { BookingRequestsScreen } from '../screens/requests/BookingRequestsScreen.tsx';
import { editorOptions } from './editorOptions.ts';

export const subscriptionScreens = {
  BookingRequests: BookingRequestsScreen,
  BookingRequest: BookingRequestScreen,
  Paywall: { screen: PaywallScreen, options: editorOptions },
};
