import type { CardPaymentsStatus } from '@dog-walker/domain/api/billing.ts';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Landmark from 'lucide-react-native/icons/landmark';
import Link from 'lucide-react-native/icons/link';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { SwitchField } from '../../components/form/SwitchField.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { LoadingIndicator } from '../../components/LoadingIndicator.tsx';
import { Notice } from '../../components/Notice.tsx';
import { PageIntro } from '../../components/PageIntro.tsx';
import { RowGroup } from '../../components/RowGroup.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import {
  createOnboardingUrl,
  fetchCardPaymentsStatus,
  setCardPaymentsEnabled,
} from '../../data/payments/cardPaymentRequests.ts';
import { useRuntime } from '../../hooks/AppContext.ts';
import { describeError } from '../../hooks/describeError.ts';
import { useAction } from '../../hooks/useAction.ts';
import { useAppStateListener } from '../../hooks/useAppStateListener.ts';
import { useOpenUrl } from '../../hooks/useOpenUrl.ts';

const QUERY_KEY = ['cardPaymentsStatus'];

const benefits = [
  { icon: Link, title: 'A card button on every invoice', subtitle: 'Your bank details stay on there too' },
  { icon: BellRing, title: 'Marked paid for you', subtitle: 'With a notification as soon as they pay' },
  { icon: Landmark, title: 'Paid out to your bank', subtitle: 'By Stripe, less its fee for each payment' },
  { icon: Undo2, title: 'Refunds recorded too', subtitle: 'Make one in Stripe and your Ledger follows' },
];

const onboardingLabels: Partial<Record<CardPaymentsStatus, string>> = {
  notConnected: 'Set up with Stripe',
  incomplete: 'Continue with Stripe',
};

export function CardPaymentsScreen(): ReactNode {
  const { apiClient, syncScheduler } = useRuntime();
  const queryClient = useQueryClient();
  const openUrl = useOpenUrl();
  // Both requests update `Walker.acceptsCardPayments` on the server, so each is followed by a sync.
  const requestSync = (): void => syncScheduler.requestSync();
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => fetchCardPaymentsStatus(apiClient).finally(requestSync),
  });
  const switching = useAction(async (isEnabled: boolean) => {
    queryClient.setQueryData(QUERY_KEY, await setCardPaymentsEnabled(apiClient, isEnabled).finally(requestSync));
  });
  const onboarding = useAction(async () => openUrl(await createOnboardingUrl(apiClient)));
  const refetchStatus = (): void => void query.refetch();
  useAppStateListener((appState) => {
    if (appState === 'active') refetchStatus();
  });

  const status = query.data;

  function renderFooter(): ReactNode {
    if (query.isError) return <Button label="Try again" onPress={refetchStatus} isPending={query.isFetching} />;
    const label = status && onboardingLabels[status];
    if (!label) return null;
    return <Button label={label} icon={CreditCard} onPress={onboarding.run} isPending={onboarding.isPending} />;
  }

  return (
    <Screen header={<StackHeader />} footer={renderFooter()}>
      <PageIntro title="Take card payments" subtitle="Clients pay in a few taps, with no account or app." />
      {query.isError && <Notice tone="warning" icon={CloudOff} message={describeError(query.error)} />}
      {status === 'unavailable' && (
        <Notice tone="neutral" message="Card payments aren’t available yet. Your invoices show your bank details." />
      )}
      {status === 'incomplete' && (
        <Notice
          tone="warning"
          icon={Hourglass}
          message="Nearly there. Stripe needs more details, or is still checking them."
        />
      )}
      {(status === 'enabled' || status === 'disabled') && (
        <Card>
          <SwitchField
            label="Card payments"
            hint="Your Stripe account is connected"
            isOn={status === 'enabled'}
            onChange={switching.run}
          />
        </Card>
      )}
      <RowGroup>
        {benefits.map(({ icon, title, subtitle }) => (
          <ListRow key={title} title={title} subtitle={subtitle} leading={<IconTile icon={icon} />} />
        ))}
      </RowGroup>
      {query.isPending && <LoadingIndicator />}
    </Screen>
  );
}
