import { startWalk, type WalkMembers } from '../data/walks/liveWalkCommands.ts';
import { useOverlays, useRuntime, useServices } from './AppContext.ts';
import { useAction } from './useAction.ts';
import { useStackNavigation } from './useStackNavigation.ts';

/** Returns a function that starts a walk and opens it. With `replace`, going back skips the current screen. */
export function useStartWalk(navigationMethod: 'navigate' | 'replace' = 'navigate'): (members: WalkMembers) => void {
  const navigation = useStackNavigation();
  const { runCommand } = useRuntime();
  const { haptics } = useServices();
  const { showToast } = useOverlays();
  return useAction(async (members: WalkMembers) => {
    if (await runCommand(startWalk, members)) haptics.playSuccess();
    else showToast({ message: 'Finish this walk before you start another.' });
    if (navigationMethod === 'replace') navigation.replace('LiveWalk');
    else navigation.navigate('LiveWalk');
  }).run;
}
