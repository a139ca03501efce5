import { describeSlot, getServiceName } from '@dog-walker/domain/availability/describeSlot.ts';
import type { SlotConflict } from '@dog-walker/domain/availability/findSlotConflict.ts';
import { getFirstName, joinNames } from '@dog-walker/domain/text.ts';
import type { StaticScreenProps } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { Notice } from '../../components/Notice.tsx';
import { PageIntro } from '../../components/PageIntro.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { Text } from '../../components/Text.tsx';
import { findRequestOverview, type BookingRequest, type RequestOverview } from '../../data/requests/requestQueries.ts';
import { useCurrentTime } from '../../hooks/useCurrentTime.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { RequestActions } from './RequestActions.tsx';
import { RequestClientRows } from './RequestClientRows.tsx';
import { RequesterRows } from './RequesterRows.tsx';

const conflictMessages: Record<SlotConflict, string> = {
  timeOff: 'You now have time off then.',
  sit: 'This time has since filled: you have a sit booked.',
  walk: 'This time has since filled: you have another visit booked.',
  groupFull: 'This group has since filled, so these dogs would take it over your limit.',
};

function AvailabilityNotice({ overview }: { overview: RequestOverview }): ReactNode {
  const currentTime = useCurrentTime();
  if (overview.request.start < currentTime) return <Notice tone="warning" message="This time has already passed." />;
  if (overview.conflict) return <Notice tone="warning" message={conflictMessages[overview.conflict]} />;
  return <Notice tone="primary" icon={CalendarCheck} message="You still have room for this." />;
}

function PendingRequest({ overview }: { overview: RequestOverview }): ReactNode {
  const { request, clients, priceListItem } = overview;
  const [clientId, setClientId] = useState(overview.matchingClientId);
  const client = clients.find(({ id }) => id === clientId) ?? null;

  return (
    <Screen
      header={<StackHeader title={`${getServiceName(request.type, priceListItem)} request`} />}
      footer={<RequestActions overview={overview} clientId={client?.id ?? null} />}
    >
      <PageIntro title={joinNames(request.requester.dogNames)} subtitle={describeSlot(request)} />
      <AvailabilityNotice overview={overview} />
      {request.notes !== '' && (
        <>
          <SectionHeader title="Message" />
          <Card>
            <Text selectable>{request.notes}</Text>
          </Card>
        </>
      )}
      <RequesterRows requester={request.requester} />
      <SectionHeader title="If you accept" />
      <RequestClientRows overview={overview} client={client} onChange={setClientId} />
    </Screen>
  );
}

function AnsweredRequest({ request }: { request: BookingRequest }): ReactNode {
  const navigation = useStackNavigation();
  const isAccepted = request.requestState === 'accepted';
  return (
    <Screen header={<StackHeader />}>
      <EmptyState
        icon={isAccepted ? CalendarCheck : CalendarX}
        tone={isAccepted ? 'primary' : 'neutral'}
        title={isAccepted ? 'Request accepted' : 'Request declined'}
        message={`${getFirstName(request.requester.name)} gets your answer by email.`}
      >
        <Button label="Go back" onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}

export function BookingRequestScreen({ route }: StaticScreenProps<{ bookingId: string }>): ReactNode {
  const query = useScreenQuery(findRequestOverview, route.params.bookingId);
  const overview = query.data;
  if (!overview) return <QueryFallbackScreen query={query} recordName="request" />;
  if (overview.request.requestState !== 'pending') return <AnsweredRequest request={overview.request} />;
  return <PendingRequest overview={overview} />;
}
