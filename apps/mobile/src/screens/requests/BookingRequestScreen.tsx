import { describeSlot, getServiceName } from '@dog-walker/domain/availability/describeSlot.ts';
import { getFirstName, joinNames } from '@dog-walker/domain/text.ts';
import type { StaticScreenProps } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { PageIntro } from '../../components/PageIntro.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { Text } from '../../components/Text.tsx';
import { findRequestOverview, type BookingRequest, type RequestOverview } from '../../data/requests/requestQueries.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { AvailabilitySection } from './AvailabilitySection.tsx';
import { RequestActions } from './RequestActions.tsx';
import { RequestClientRows } from './RequestClientRows.tsx';
import { RequesterRows } from './RequesterRows.tsx';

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
      <AvailabilitySection overview={overview} />
      {request.notes !== '' && (
        <>
          <SectionHeader title="Message" />
          <Card>
            <Text selectable>{request.notes}</Text>
          </Card>
        </>
      )}
      <SectionHeader title="From" />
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
