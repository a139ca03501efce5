import { useStackNavigation } from './useStackNavigation.ts';

/** Returns a function that opens a single request directly, and otherwise the list of requests. */
export function useOpenRequests(): (requests: readonly { id: string }[]) => void {
  const navigation = useStackNavigation();
  return ([request, ...otherRequests]) => {
    if (request && otherRequests.length === 0) navigation.navigate('BookingRequest', { bookingId: request.id });
    else navigation.navigate('BookingRequests');
  };
}
