import { spacing } from '@dog-walker/design/tokens.ts';
import { getServiceNoun } from '@dog-walker/domain/visits/walkReport.ts';
import type { StaticScreenProps } from '@react-navigation/native';
import { capitalize } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import KeyRound from 'lucide-react-native/icons/key-round';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge.tsx';
import { Button } from '../../../components/Button.tsx';
import { DogAvatarStack } from '../../../components/dogs/DogAvatarStack.tsx';
import { HouseholdAvatar } from '../../../components/dogs/HouseholdAvatar.tsx';
import { IconButton } from '../../../components/IconButton.tsx';
import { ListRow } from '../../../components/ListRow.tsx';
import { RowGroup } from '../../../components/RowGroup.tsx';
import { QueryFallbackScreen } from '../../../components/screen/QueryFallbackScreen.tsx';
import { Screen } from '../../../components/screen/Screen.tsx';
import { StackHeader } from '../../../components/screen/StackHeader.tsx';
import { SectionHeader } from '../../../components/SectionHeader.tsx';
import { Text } from '../../../components/Text.tsx';
import { describeVisitLength } from '../../../components/visits/describeVisitLength.ts';
import { formatDogNames } from '../../../data/bookings/describeBooking.ts';
import type { VisitDetails } from '../../../data/visits/visitDetails.ts';
import { listVisitsById } from '../../../data/visits/visitQueries.ts';
import { useScreenQuery } from '../../../hooks/useDatabaseQuery.ts';
import { useStackNavigation } from '../../../hooks/useStackNavigation.ts';
import { layout } from '../../../theme/layout.ts';
import { SendReportButtons } from './SendReportButtons.tsx';
import { useSendReport } from './useSendReport.ts';

function ReportRow({ visit }: { visit: VisitDetails }): ReactNode {
  const navigation = useStackNavigation();
  const sendReport = useSendReport();
  const { client } = visit;
  const isShared = visit.reportToken !== null;
  return (
    <ListRow
      title={client.name}
      subtitle={formatDogNames(visit.dogs)}
      leading={<HouseholdAvatar dogs={visit.dogs} />}
      trailing={isShared && <Badge label="Shared" tone="primary" icon={Check} />}
      action={
        !isShared && (
          <IconButton
            icon={client.phone === null ? Share2 : MessageCircle}
            label={`Send report to ${client.name}`}
            onPress={() => sendReport(visit, 'whatsApp')}
          />
        )
      }
      onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
    />
  );
}

/** Offers one report for each of the visits that were saved together. */
export function WalkReportsScreen({ route }: StaticScreenProps<{ visitIds: string[] }>): ReactNode {
  const { visitIds } = route.params;
  const navigation = useStackNavigation();
  const query = useScreenQuery(listVisitsById, visitIds);
  const visits = query.data ?? [];
  const [firstVisit] = visits;
  if (!firstVisit) return <QueryFallbackScreen query={query} recordName="visit" />;

  const isGroup = visits.length > 1;
  const unsharedVisits = visits.filter((visit) => visit.reportToken === null);
  const [nextVisit] = unsharedVisits;
  const footer = (
    <>
      {nextVisit && <SendReportButtons visit={nextVisit} />}
      <View style={layout.tightRow}>
        {isGroup && (
          <Button
            label="Drop-offs"
            variant="neutral"
            icon={KeyRound}
            onPress={() => navigation.navigate('DropOffs', { visitIds })}
            style={layout.fill}
          />
        )}
        <Button
          label="Done"
          variant={nextVisit ? 'neutral' : 'primary'}
          onPress={() => navigation.goBack()}
          style={layout.fill}
        />
      </View>
    </>
  );
  const progress = (
    <Text variant="label" color="textMuted">
      {visits.length - unsharedVisits.length} of {visits.length} shared
    </Text>
  );
  return (
    <Screen header={<StackHeader isEditor />} footer={footer}>
      <View style={styles.intro}>
        <DogAvatarStack
          dogs={visits.flatMap((visit) => visit.dogs).slice(0, 5)}
          size={isGroup ? 60 : 68}
          backgroundColor="background"
        />
        <Text role="heading" variant="display" style={layout.centeredText}>
          {isGroup ? 'Group walk' : capitalize(getServiceNoun(firstVisit))} saved
        </Text>
        <Badge label={describeVisitLength(firstVisit)} tone="primary" icon={Check} />
      </View>
      <SectionHeader title={isGroup ? 'Owners’ reports' : 'Report for the owner'} trailing={isGroup && progress} />
      <RowGroup>
        {visits.map((visit) => (
          <ReportRow key={visit.id} visit={visit} />
        ))}
      </RowGroup>
      <Text variant="caption" color="textMuted" style={styles.explanation}>
        A report is a private link to your notes and photos of that owner’s dogs.
        {firstVisit.distanceM > 0 && ' It shows the route’s shape, never a map.'}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { paddingTop: spacing.xs, paddingBottom: spacing.md, alignItems: 'center', gap: spacing.md },
  explanation: { paddingHorizontal: spacing.xs },
});
