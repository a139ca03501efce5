import { hasPresentDogs, listDraftDogIds } from '@dog-walker/domain/visits/VisitDraft.ts';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { findWalkSummary } from '../../data/walks/liveWalkQueries.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { PickUpList } from './PickUpList.tsx';
import { useEditWalkDrafts } from './useEditWalkDrafts.ts';

/** The pick-up list of the live walk. */
export function WalkPickUpsScreen(): ReactNode {
  const navigation = useStackNavigation();
  const editDrafts = useEditWalkDrafts();
  const query = useScreenQuery(findWalkSummary);
  if (!query.data) return <QueryFallbackScreen query={query} recordName="walk" />;

  // After Stop, the Visit log below this screen holds the drafts, so this list does not change them.
  const isRunning = query.data.walk.stoppedAt === null;
  const pickUps = query.data.households.map(({ draft, client, dogs }) => {
    const { visitId } = draft;
    const isAbsent = !hasPresentDogs(draft);
    const toggleAbsence = (): void =>
      editDrafts({ type: 'setPresence', visitId, dogIds: listDraftDogIds(draft), isPresent: isAbsent });
    return { key: visitId, client, dogs, isAbsent, onToggleAbsence: isRunning ? toggleAbsence : undefined };
  });
  const addButton = <IconButton icon={Plus} label="Add a dog" onPress={() => navigation.navigate('AddWalkDog')} />;
  return (
    <Screen header={<StackHeader title={isRunning ? 'On this walk' : 'Drop-offs'} action={isRunning && addButton} />}>
      <PickUpList pickUps={pickUps} noun={isRunning ? 'pick-up' : 'drop-off'} />
    </Screen>
  );
}
