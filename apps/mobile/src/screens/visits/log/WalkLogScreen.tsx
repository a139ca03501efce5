import { spacing } from '@dog-walker/design/tokens.ts';
import KeyRound from 'lucide-react-native/icons/key-round';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryFallbackScreen } from '../../../components/screen/QueryFallbackScreen.tsx';
import { TextButton } from '../../../components/TextButton.tsx';
import { discardWalk, resumeWalk, saveWalk } from '../../../data/walks/liveWalkCommands.ts';
import { findWalkLog } from '../../../data/walks/liveWalkQueries.ts';
import { useRuntime } from '../../../hooks/AppContext.ts';
import { useAction } from '../../../hooks/useAction.ts';
import { useStackNavigation } from '../../../hooks/useStackNavigation.ts';
import { DiscardButton } from './DiscardButton.tsx';
import { useDatabaseSnapshot } from './useDatabaseSnapshot.ts';
import { useOfferReports } from './useOfferReports.ts';
import { VisitLogForm } from './VisitLogForm.tsx';

/** The Visit log of the live walk, after Stop. */
export function WalkLogScreen(): ReactNode {
  const navigation = useStackNavigation();
  const { runCommand } = useRuntime();
  const offerReports = useOfferReports();
  const query = useDatabaseSnapshot(findWalkLog);
  const resumption = useAction(async () => {
    await runCommand(resumeWalk);
    navigation.replace('LiveWalk');
  });
  if (!query.data) return <QueryFallbackScreen query={query} recordName="walk" />;

  const { households, points } = query.data;
  const walkActions = (
    <View style={styles.actions}>
      <TextButton label="Keep walking" icon={Play} onPress={resumption.run} />
      <TextButton label="Drop-offs" icon={KeyRound} onPress={() => navigation.navigate('WalkPickUps')} />
    </View>
  );
  return (
    <VisitLogForm
      mode="log"
      households={households}
      points={points}
      walkActions={walkActions}
      onSubmit={async (drafts) => offerReports(await runCommand(saveWalk, drafts))}
    >
      <DiscardButton noun="walk" households={households} onDiscard={() => runCommand(discardWalk)} />
    </VisitLogForm>
  );
}

const styles = StyleSheet.create({
  actions: {
    marginVertical: -spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: spacing.xl,
  },
});
