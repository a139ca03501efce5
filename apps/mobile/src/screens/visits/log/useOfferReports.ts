import { useServices } from '../../../hooks/AppContext.ts';
import { useStackNavigation } from '../../../hooks/useStackNavigation.ts';

/** Returns the function that closes the Visit log after it has saved `visitIds`. */
export function useOfferReports(): (visitIds: string[]) => void {
  const navigation = useStackNavigation();
  const { haptics } = useServices();
  return (visitIds) => {
    haptics.playSuccess();
    navigation.replace('WalkReports', { visitIds });
  };
}
