import { getClientCap } from '../data/clients/clientQueries.ts';
import { useRuntime } from './AppContext.ts';
import { useAction } from './useAction.ts';
import { useStackNavigation } from './useStackNavigation.ts';

/** Returns a function that opens the Client editor, or the Paywall when the free tier is full. */
export function useAddClient(): () => void {
  const { database } = useRuntime();
  const navigation = useStackNavigation();
  return useAction(async () => {
    const { remainingCount } = await database.read(getClientCap);
    if (remainingCount > 0) navigation.navigate('NewClient');
    else navigation.navigate('Paywall');
  }).run;
}
