import type { MessagePurpose } from '@dog-walker/domain/billing/buildInvoiceMessage.ts';
import { formatPhoneNumber } from '@dog-walker/domain/phoneNumber.ts';
import { getFirstName } from '@dog-walker/domain/text.ts';
import { compact } from 'es-toolkit';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { IconTile } from '../../components/IconTile.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { Notice } from '../../components/Notice.tsx';
import { Sheet } from '../../components/Sheet.tsx';
import { SheetRows } from '../../components/SheetRows.tsx';
import { TextButton } from '../../components/TextButton.tsx';
import type { Channel } from '../../data/invoices/composeInvoiceMessage.ts';
import type { InvoiceDetail } from '../../data/invoices/invoiceDetail.ts';
import { useIsOnline } from '../../hooks/useIsOnline.ts';
import { DisabledChannelRow } from './DisabledChannelRow.tsx';
import type { SendRequest } from './useSendInvoice.ts';

interface Props {
  detail: InvoiceDetail;
  purpose: MessagePurpose;
  onSend: (request: SendRequest) => void;
  onEditClient: () => void;
  onDismiss: () => void;
}

function ContentsNotice({ detail: { invoice, isPayableByCard } }: Pick<Props, 'detail'>): ReactNode {
  const hasLink = useIsOnline() || invoice.payLinkUrl !== null;
  if (invoice.amountDuePence === 0) {
    return <Notice tone="neutral" icon={Landmark} message="Says that there’s nothing to pay" />;
  }
  if (!hasLink) {
    return <Notice tone="warning" icon={CloudOff} message="You’re offline, so it will go without a link to pay" />;
  }

  const contents = compact([
    isPayableByCard ? 'a card link' : 'a link to the invoice',
    invoice.issuer.bankText && 'your bank details',
  ]);
  return (
    <Notice
      tone="neutral"
      icon={isPayableByCard ? CreditCard : Landmark}
      message={`Includes ${contents.join(' and ')}`}
    />
  );
}

export function SendSheet({ detail, purpose, onSend, onEditClient, onDismiss }: Props): ReactNode {
  const { invoice, client } = detail;

  function selectChannel(channel: Channel | null): void {
    onDismiss();
    onSend({ invoice, channel, purpose });
  }

  function editClient(): void {
    onDismiss();
    onEditClient();
  }

  const onAddContact = client.deletedAt === null ? editClient : undefined;
  return (
    <Sheet
      title={`${purpose === 'reminder' ? 'Remind' : 'Send to'} ${getFirstName(client.name)}`}
      onDismiss={onDismiss}
    >
      <SheetRows>
        {client.email ? (
          <ListRow
            title="Email"
            subtitle={`PDF to ${client.email}`}
            leading={<IconTile icon={Mail} />}
            onPress={() => selectChannel('email')}
          />
        ) : (
          <DisabledChannelRow
            title="Email"
            icon={Mail}
            reason="No email address saved"
            actionLabel="Add email"
            onAddContact={onAddContact}
          />
        )}
        {client.phone ? (
          <ListRow
            title="WhatsApp"
            subtitle={`Message to ${formatPhoneNumber(client.phone)}`}
            leading={<IconTile icon={MessageCircle} />}
            onPress={() => selectChannel('whatsapp')}
          />
        ) : (
          <DisabledChannelRow
            title="WhatsApp"
            icon={MessageCircle}
            reason="No phone number saved"
            actionLabel="Add number"
            onAddContact={onAddContact}
          />
        )}
      </SheetRows>
      {(client.email ?? client.phone) !== null && <ContentsNotice detail={detail} />}
      {invoice.sentAt === null && <TextButton label="I’ve sent it another way" onPress={() => selectChannel(null)} />}
    </Sheet>
  );
}
