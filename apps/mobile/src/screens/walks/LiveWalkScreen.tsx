import { radii, spacing } from '@dog-walker/design/tokens.ts';
import { listDraftPhotoIds } from '@dog-walker/domain/visits/draftPhotos.ts';
import { useIsFocused } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Footprints from 'lucide-react-native/icons/footprints';
import KeyRound from 'lucide-react-native/icons/key-round';
import Square from 'lucide-react-native/icons/square';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { PhotoSheet } from '../../components/visits/PhotoSheet.tsx';
import { listVisitDogs } from '../../data/visits/listVisitDogs.ts';
import { stopWalk } from '../../data/walks/liveWalkCommands.ts';
import { findWalkProgress, type WalkProgress } from '../../data/walks/liveWalkQueries.ts';
import { useRuntime, useServices } from '../../hooks/AppContext.ts';
import { useAction } from '../../hooks/useAction.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useIsNarrow } from '../../hooks/useIsNarrow.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { useVisitPhotos } from '../../hooks/useVisitPhotos.ts';
import { createThemedStyles } from '../../theme/createThemedStyles.ts';
import { layout } from '../../theme/layout.ts';
import { useEditWalkDrafts } from './useEditWalkDrafts.ts';
import { WalkDogs } from './WalkDogs.tsx';
import { WalkFigures } from './WalkFigures.tsx';
import { WalkMap } from './WalkMap.tsx';

function useKeepScreenAwake(): void {
  const { location } = useServices();
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? location.keepScreenAwake() : undefined), [isFocused, location]);
}

function RunningWalk({ walk, households, points }: WalkProgress): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useStackNavigation();
  const { runCommand } = useRuntime();
  const isNarrow = useIsNarrow();
  const editDrafts = useEditWalkDrafts();
  const drafts = households.map(({ draft }) => draft);
  const { addPhotos, openPhotoIds, setOpenPhotoIds } = useVisitPhotos(drafts, editDrafts);
  const stop = useAction(() => runCommand(stopWalk));
  useKeepScreenAwake();

  const visitDogs = households.flatMap(listVisitDogs).filter((visitDog) => visitDog.isPresent);
  const photoCount = listDraftPhotoIds(drafts).length;
  return (
    <View style={styles.screen}>
      <WalkMap points={points} onStop={stop.run} />
      <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.sm }]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <WalkFigures walk={walk} points={points} />
          <WalkDogs visitDogs={visitDogs} onEdit={editDrafts} />
        </ScrollView>
        <View style={[layout.tightRow, styles.actions]}>
          <Button label="Stop" icon={Square} onPress={stop.run} style={layout.fill} />
          <Button
            label="Pick-ups"
            variant="tonal"
            icon={KeyRound}
            isIconOnly
            onPress={() => navigation.navigate('WalkPickUps')}
          />
          <Button
            label={photoCount > 0 ? `Photo · ${photoCount}` : 'Photo'}
            variant="tonal"
            icon={Camera}
            isIconOnly={isNarrow}
            onPress={() => addPhotos('camera')}
          />
        </View>
      </View>
      {openPhotoIds && (
        <PhotoSheet
          photoIds={openPhotoIds}
          households={households}
          onEdit={editDrafts}
          onDismiss={() => setOpenPhotoIds(null)}
        />
      )}
    </View>
  );
}

export function LiveWalkScreen(): ReactNode {
  const navigation = useStackNavigation();
  const query = useScreenQuery(findWalkProgress);
  const isStopped = Boolean(query.data?.walk.stoppedAt);

  useEffect(() => {
    // `popTo` returns to the walk's Visit log if it is open already, and otherwise replaces this screen with it.
    if (isStopped) navigation.popTo('WalkLog');
  }, [isStopped, navigation]);

  if (query.data) return <RunningWalk {...query.data} />;
  if (!query.isSuccess) return <QueryFallbackScreen query={query} />;
  return (
    <Screen>
      <EmptyState icon={Footprints} title="That walk has finished" message="Nothing is being recorded now.">
        <Button label="Go back" onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  panel: {
    maxHeight: '60%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -1px 0 ${colors.outline}, 0 -4px 20px -10px ${colors.scrim}`,
  },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.md },
  actions: { marginHorizontal: spacing.lg, paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.outline },
}));
