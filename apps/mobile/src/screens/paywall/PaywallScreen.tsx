import type { SubscriptionStatus } from '@dog-walker/domain/api/subscription.ts';
import { FREE_CLIENT_LIMIT } from '@dog-walker/domain/clients/clientCap.ts';
import type { Walker } from '@dog-walker/domain/model/walker.ts';
import { formatDate } from '@dog-walker/domain/time/formatDate.ts';
import { getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button.tsx';
import { PageIntro } from '../../components/PageIntro.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { TextButton } from '../../components/TextButton.tsx';
import { getClientCap } from '../../data/clients/clientQueries.ts';
import { getWalker } from '../../data/walker/walkerQueries.ts';
import { useAction } from '../../hooks/useAction.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useIsShortWindow } from '../../hooks/useIsShortWindow.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { useSubscription } from '../../hooks/useSubscription.ts';
import { BenefitList } from './BenefitList.tsx';
import { PaywallLayout } from './PaywallLayout.tsx';
import { PaywallLinks } from './PaywallLinks.tsx';
import { PurchaseActions } from './PurchaseActions.tsx';

function describeSubscription({ subscriptionExpiresAt }: Walker, status: SubscriptionStatus | undefined): string {
  if (subscriptionExpiresAt === null) return '';
  const date = formatDate(getLondonDate(subscriptionExpiresAt), 'longDayMonthYear');
  if (!status?.entitlement) return `Paid up to ${date}.`;
  return status.willRenew ? `Renews on ${date}.` : `Ends on ${date}. Nothing will be deleted.`;
}

function describeOffer({ subscriptionExpiresAt }: Walker, isAtCap: boolean): string {
  if (isAtCap) return `You’ve filled your ${FREE_CLIENT_LIMIT} free client places.`;
  return subscriptionExpiresAt === null
    ? 'It keeps working while you’re out walking.'
    : 'Autopilot has ended. Nothing is lost.';
}

export function PaywallScreen(): ReactNode {
  const navigation = useStackNavigation();
  const isCompact = useIsShortWindow();
  const { service, status, refreshStatus } = useSubscription();
  const isAtCap = useScreenQuery(getClientCap).data?.remainingCount === 0;
  const query = useScreenQuery(getWalker);
  const management = useAction(async () => {
    await service.openManagement();
    await refreshStatus();
  });
  const walker = query.data;
  if (!walker) return <QueryFallbackScreen query={query} />;

  if (!walker.isSubscribed) {
    return (
      <PaywallLayout footer={<PurchaseActions walkerId={walker.id} service={service} onSubscribed={refreshStatus} />}>
        <PageIntro title="Put the admin on Autopilot" subtitle={describeOffer(walker, isAtCap)} isCompact={isCompact} />
        <BenefitList isSubscribed={false} isCompact={isCompact} />
      </PaywallLayout>
    );
  }
  const footer = (
    <>
      <Button label="Done" onPress={() => navigation.goBack()} />
      <PaywallLinks>
        <TextButton label="Manage subscription" onPress={management.run} />
      </PaywallLinks>
    </>
  );
  return (
    <PaywallLayout footer={footer}>
      <PageIntro title="You’re on Autopilot" subtitle={describeSubscription(walker, status)} isCompact={isCompact} />
      <BenefitList isSubscribed isCompact={isCompact} />
    </PaywallLayout>
  );
}
