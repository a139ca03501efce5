import { MAX_DAILY_INVOICE_EMAIL_COUNT } from '@dog-walker/domain/api/billing.ts';
import { formatCount, getFirstName } from '@dog-walker/domain/text.ts';
import type { StaticScreenProps } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button.tsx';
import { Notice } from '../../../components/Notice.tsx';
import { RowList } from '../../../components/RowList.tsx';
import { QueryFallbackScreen } from '../../../components/screen/QueryFallbackScreen.tsx';
import { Screen } from '../../../components/screen/Screen.tsx';
import { StackHeader } from '../../../components/screen/StackHeader.tsx';
import { getSendList } from '../../../data/invoices/sendList.ts';
import { useAction } from '../../../hooks/useAction.ts';
import { useCurrentDate } from '../../../hooks/useCurrentTime.ts';
import { useScreenQuery } from '../../../hooks/useDatabaseQuery.ts';
import { useIsOnline } from '../../../hooks/useIsOnline.ts';
import { useStackNavigation } from '../../../hooks/useStackNavigation.ts';
import { layout } from '../../../theme/layout.ts';
import { useSendInvoice } from '../useSendInvoice.ts';
import { planSending, type SendPlan } from './planSending.ts';
import { SendListRow } from './SendListRow.tsx';
import { SendProgress } from './SendProgress.tsx';
import { useServerEmails } from './useServerEmails.ts';

function describeNextStep({ serverItems, steps }: SendPlan, hasQueuedEmail: boolean): string {
  if (serverItems.length > 0) return 'Emails go out together in your business’s name, and replies come to you.';
  if (steps.length > 0) return 'Each message opens ready to send. You can stop and carry on later.';
  return hasQueuedEmail
    ? 'The emails are on their way. There’s no need to wait here.'
    : 'Tap an invoice to finish sending it.';
}

/** Lists `invoiceIds`, with the sent invoices last. Its progress is their `sentAt`, so it can be resumed. */
export function SendAllScreen({ route }: StaticScreenProps<{ invoiceIds: string[] }>): ReactNode {
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const query = useScreenQuery(getSendList, route.params.invoiceIds, useCurrentDate());
  const items = query.data;
  const hasQueuedEmail = items?.some((item) => item.sendStatus === 'queued') ?? false;
  const serverEmails = useServerEmails(hasQueuedEmail && isOnline);
  const sending = useSendInvoice();
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  const skipping = useAction((invoiceId: string) => setSkippedIds([...skippedIds, invoiceId]));
  if (!items) return <QueryFallbackScreen query={query} />;

  const plan = planSending(items, { canUseServer: isOnline && !serverEmails.isLimitReached, skippedIds });
  const {
    serverItems,
    steps: [nextStep],
  } = plan;
  const hasServerItems = serverItems.length > 0;
  const hasEmailStep = plan.steps.some((step) => step.channel === 'email');
  const [sentItems, remainingItems] = partition(items, (item) => item.sendStatus === 'sent');
  const footer = (
    <>
      {hasServerItems && (
        <Button
          label={`Email ${formatCount(serverItems.length, 'invoice')}`}
          icon={Send}
          isPending={serverEmails.isPending}
          onPress={() => serverEmails.run(serverItems)}
        />
      )}
      {nextStep && (
        <View style={layout.tightRow}>
          <Button label="Skip" variant="neutral" onPress={() => skipping.run(nextStep.invoice.id)} />
          <Button
            label={`${nextStep.channel === 'email' ? 'Email' : 'WhatsApp'} ${getFirstName(nextStep.invoice.clientName)}`}
            icon={nextStep.channel === 'email' ? Mail : MessageCircle}
            variant={hasServerItems ? 'tonal' : 'primary'}
            isPending={sending.isPending}
            onPress={() => sending.run({ ...nextStep, purpose: 'invoice' })}
            style={layout.fill}
          />
        </View>
      )}
      {!hasServerItems && !nextStep && <Button label="Done" onPress={() => navigation.goBack()} />}
    </>
  );
  const header = (
    <>
      <SendProgress items={items} hint={describeNextStep(plan, hasQueuedEmail)} />
      {hasEmailStep && !isOnline && (
        <Notice
          tone="warning"
          icon={CloudOff}
          message="You’re offline, so emails go one at a time from your mail app."
        />
      )}
      {hasEmailStep && isOnline && (
        <Notice
          tone="warning"
          message={`We can email ${MAX_DAILY_INVOICE_EMAIL_COUNT} invoices a day for you. Send the rest from your mail app, or tomorrow.`}
        />
      )}
    </>
  );
  return (
    <Screen header={<StackHeader title="Send all" />} footer={footer} isScrollable={false}>
      <RowList
        header={header}
        items={[...remainingItems, ...sentItems]}
        getKey={(item) => item.id}
        renderRow={(item) => (
          <SendListRow item={item} onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: item.id })} />
        )}
      />
    </Screen>
  );
}
