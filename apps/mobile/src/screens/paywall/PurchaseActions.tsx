import { useQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button.tsx';
import { Notice } from '../../components/Notice.tsx';
import { Text } from '../../components/Text.tsx';
import { TextButton } from '../../components/TextButton.tsx';
import { useServices } from '../../hooks/AppContext.ts';
import { useAction } from '../../hooks/useAction.ts';
import { useAnnouncement } from '../../hooks/useAnnouncement.ts';
import { useIsOnline } from '../../hooks/useIsOnline.ts';
import { ApiError } from '../../services/api/ApiError.ts';
import type { PurchaseResult, SubscriptionService } from '../../services/SubscriptionService.ts';
import { layout } from '../../theme/layout.ts';
import type { Tone } from '../../theme/tones.ts';
import { PaywallLinks } from './PaywallLinks.tsx';

interface Props {
  walkerId: string;
  service: SubscriptionService;
  onSubscribed: () => Promise<unknown>;
}

interface Message {
  tone: Tone;
  message: string;
}

const messagesByResult: Record<PurchaseResult, Message | null> = {
  subscribed: null,
  cancelled: { tone: 'neutral', message: 'Cancelled. You haven’t been charged.' },
  pending: { tone: 'warning', message: 'Your payment is waiting for approval. Autopilot starts once it goes through.' },
  failed: { tone: 'error', message: 'The store couldn’t complete that. Check your payment details and try again.' },
  inactive: {
    tone: 'neutral',
    message: 'Nothing to restore. This store account has no active Autopilot subscription.',
  },
  otherAccount: {
    tone: 'error',
    message: 'That subscription belongs to another account. Sign in with the email you bought it with.',
  },
  storeNotConfigured: {
    tone: 'error',
    message: 'Subscriptions aren’t set up at our end yet. If you’ve paid, tap Restore later.',
  },
  storeUnavailable: {
    tone: 'warning',
    message: 'We couldn’t confirm your purchase yet. Tap Restore in a moment. You won’t pay twice.',
  },
};

/** The server is called only after the store has taken the payment, so its failure must not read as a failed payment. */
async function buyAutopilot(service: SubscriptionService, walkerId: string): Promise<PurchaseResult> {
  try {
    const result = await service.purchase(walkerId);
    return result === 'inactive' ? 'storeUnavailable' : result;
  } catch (error) {
    if (error instanceof ApiError) return 'storeUnavailable';
    throw error;
  }
}

export function PurchaseActions({ walkerId, service, onSubscribed }: Props): ReactNode {
  const { haptics } = useServices();
  const isOnline = useIsOnline();
  const [message, setMessage] = useState<Message | null>(null);
  useAnnouncement(message?.message);
  const price = useQuery({
    queryKey: ['subscriptionPrice', isOnline],
    queryFn: () => service.getPriceText(),
    enabled: isOnline,
  });

  const transaction = useAction(
    async (runTransaction: () => Promise<PurchaseResult>) => {
      setMessage(null);
      const result = await runTransaction();
      setMessage(messagesByResult[result]);
      if (result !== 'subscribed') return;
      haptics.playSuccess();
      await onSubscribed();
    },
    (errorMessage) => setMessage({ tone: 'error', message: errorMessage }),
  );

  if (!isOnline && !transaction.isPending) {
    return (
      <>
        {message && <Notice {...message} />}
        <Notice
          tone="warning"
          icon={CloudOff}
          message="You’re offline. Buying or restoring Autopilot needs a connection."
        />
        <PaywallLinks />
      </>
    );
  }

  const isPriceMissing = !price.data && !price.isFetching && !transaction.isPending;
  const buyLabel = price.data ? `Buy · ${price.data} a month` : 'Getting the price…';
  return (
    <>
      {message && <Notice {...message} />}
      {isPriceMissing ? (
        <>
          <Notice tone="error" message="We couldn’t get the price from the store." />
          <Button label="Try again" onPress={() => void price.refetch()} />
        </>
      ) : (
        <>
          <Button
            label={transaction.isPending ? 'Waiting for the store…' : buyLabel}
            isPending={transaction.isPending || !price.data}
            onPress={() => price.data && transaction.run(() => buyAutopilot(service, walkerId))}
          />
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3} style={layout.centeredText}>
            Renews monthly. Cancel any time.
          </Text>
        </>
      )}
      <PaywallLinks>
        <TextButton label="Restore" onPress={() => transaction.run(() => service.restore())} />
      </PaywallLinks>
    </>
  );
}
