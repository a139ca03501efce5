import type { MessagePurpose } from '@dog-walker/domain/billing/buildInvoiceMessage.ts';
import { formatInvoiceLine } from '@dog-walker/domain/billing/formatInvoiceLine.ts';
import { formatCount } from '@dog-walker/domain/text.ts';
import type { StaticScreenProps } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import MailX from 'lucide-react-native/icons/mail-x';
import { useState, type ReactNode } from 'react';
import { LedgerIcon } from '../../components/billing/LedgerIcon.tsx';
import { SignedAmount } from '../../components/billing/SignedAmount.tsx';
import { Button } from '../../components/Button.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { Notice } from '../../components/Notice.tsx';
import { RowList } from '../../components/RowList.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { TextButton } from '../../components/TextButton.tsx';
import { canReissueInvoice } from '../../data/invoices/canReissueInvoice.ts';
import { findInvoiceDetail, type InvoiceDetail } from '../../data/invoices/invoiceDetail.ts';
import { useCurrentDate } from '../../hooks/useCurrentTime.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useIsNarrow } from '../../hooks/useIsNarrow.ts';
import { useMarkInvoicePaid } from '../../hooks/useMarkInvoicePaid.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { InconsistencyCard } from './InconsistencyCard.tsx';
import { InvoiceButtons } from './InvoiceButtons.tsx';
import { InvoiceHeading } from './InvoiceHeading.tsx';
import { InvoiceHistory } from './InvoiceHistory.tsx';
import { InvoiceMenu } from './InvoiceMenu.tsx';
import { InvoiceTotals } from './InvoiceTotals.tsx';
import { MarkPaidSheet } from './MarkPaidSheet.tsx';
import { MissingInvoiceScreen } from './MissingInvoiceScreen.tsx';
import { RefundCard } from './RefundCard.tsx';
import { ReissueButtons } from './ReissueButtons.tsx';
import { SendSheet } from './SendSheet.tsx';
import { useInvoiceActions } from './useInvoiceActions.ts';
import { useSendInvoice } from './useSendInvoice.ts';

function InvoiceView({ detail }: { detail: InvoiceDetail }): ReactNode {
  const { invoice } = detail;
  const { clientId } = invoice;
  const navigation = useStackNavigation();
  const actions = useInvoiceActions(detail);
  const sending = useSendInvoice();
  const payment = useMarkInvoicePaid();
  const isNarrow = useIsNarrow();
  const canReissue = useScreenQuery(canReissueInvoice, invoice.id, clientId).data;
  const [openSheet, setOpenSheet] = useState<MessagePurpose | 'menu' | 'markPaid' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const editClient = (): void => navigation.navigate('EditClient', { clientId });
  const openStatement = (): void => navigation.navigate('Statement', { clientId }, { pop: true });
  const isUnsent = invoice.sentAt === null && invoice.state !== 'void';

  function renderFooter(): ReactNode {
    if (canReissue) return <ReissueButtons clientId={clientId} onOpenStatement={openStatement} />;
    // Sending a mismatched invoice could bill a visit twice, so the only step offered is to void it.
    if (detail.inconsistency === 'entryMismatch') {
      return <Button label="Void this invoice" onPress={actions.confirmVoid} />;
    }
    if (!isUnsent && invoice.amountDuePence === 0) return null;
    return (
      <InvoiceButtons
        invoice={invoice}
        isSending={sending.isPending}
        onSend={setOpenSheet}
        onMarkPaid={() => setOpenSheet('markPaid')}
      />
    );
  }

  const header = (
    <>
      <InvoiceHeading detail={detail} />
      {isUnsent && invoice.emailStatus === 'failed' && (
        <Notice
          tone="error"
          icon={MailX}
          message="The email couldn’t be sent. Check the address, then send it again."
          onPress={detail.client.deletedAt === null ? editClient : undefined}
        />
      )}
      <InconsistencyCard detail={detail} actions={actions} />
      <RefundCard detail={detail} onWriteOff={actions.writeOffAmountDue} />
      <InvoiceTotals invoice={invoice} />
      <SectionHeader
        title={formatCount(invoice.lines.length, 'item')}
        trailing={<TextButton label="Preview PDF" icon={FileText} onPress={actions.previewPdf} />}
      />
    </>
  );
  return (
    <Screen
      header={
        <StackHeader
          title={invoice.number}
          action={<IconButton icon={Ellipsis} label="More" onPress={() => setOpenSheet('menu')} />}
        />
      }
      footer={renderFooter()}
      isScrollable={false}
    >
      <RowList
        header={header}
        items={invoice.lines}
        getKey={(line) => line.ledgerEntryId}
        renderRow={(line) => (
          <ListRow
            title={line.description}
            subtitle={formatInvoiceLine(line, invoice.issueDate).caption}
            leading={!isNarrow && <LedgerIcon kind={line.kind} />}
            trailing={<SignedAmount amountPence={line.amountPence} />}
          />
        )}
        footer={<InvoiceHistory detail={detail} onUndoPayment={actions.undoPayment} />}
      />
      {(openSheet === 'invoice' || openSheet === 'reminder') && (
        <SendSheet
          detail={detail}
          purpose={openSheet}
          onSend={sending.run}
          onEditClient={editClient}
          onDismiss={closeSheet}
        />
      )}
      {openSheet === 'markPaid' && (
        <MarkPaidSheet
          amountDuePence={invoice.amountDuePence}
          onMarkPaid={(method) => payment.run(invoice, method)}
          onOpenEditor={() => navigation.navigate('PaymentEditor', { clientId, invoiceId: invoice.id })}
          onDismiss={closeSheet}
        />
      )}
      {openSheet === 'menu' && (
        <InvoiceMenu
          detail={detail}
          actions={actions}
          onSendAgain={() => setOpenSheet('invoice')}
          onOpenStatement={openStatement}
          onAddEntry={() => navigation.navigate('ManualEntryEditor', { clientId })}
          onDismiss={closeSheet}
        />
      )}
    </Screen>
  );
}

export function InvoiceDetailScreen({ route }: StaticScreenProps<{ invoiceId: string }>): ReactNode {
  const query = useScreenQuery(findInvoiceDetail, route.params.invoiceId, useCurrentDate());
  if (query.data === null) return <MissingInvoiceScreen isQueryFetching={query.isFetching} />;
  if (!query.data) return <QueryFallbackScreen query={query} />;
  // A notification can change `invoiceId` while a sheet is open. The key closes it.
  return <InvoiceView key={query.data.invoice.id} detail={query.data} />;
}
