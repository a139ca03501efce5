import { formatPence } from '@dog-walker/domain/money.ts';
import Check from 'lucide-react-native/icons/check';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '../../../components/Badge.tsx';
import { DogAvatar } from '../../../components/dogs/DogAvatar.tsx';
import { ListRow } from '../../../components/ListRow.tsx';
import type { SendListItem } from '../../../data/invoices/sendList.ts';
import { useIsNarrow } from '../../../hooks/useIsNarrow.ts';

function describeSendStatus({ sendStatus, client }: SendListItem): BadgeProps {
  switch (sendStatus) {
    case 'sent':
      return { label: 'Sent', tone: 'primary', icon: Check };
    case 'queued':
      return { label: 'Sending', tone: 'warning' };
    case 'failed':
      return { label: 'Email failed', tone: 'error' };
    case 'mismatched':
      return { label: 'Check first', tone: 'error' };
    case 'unsent':
      if (client.email) return { label: 'Email', icon: Mail };
      return client.phone ? { label: 'WhatsApp', icon: MessageCircle } : { label: 'No contact', tone: 'warning' };
  }
}

export function SendListRow({ item, onPress }: { item: SendListItem; onPress: () => void }): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <ListRow
      title={item.clientName}
      subtitle={`${item.number} · ${formatPence(item.totalPence)}`}
      leading={!isNarrow && <DogAvatar dog={item.avatarDog} size={36} />}
      trailing={<Badge {...describeSendStatus(item)} />}
      onPress={onPress}
    />
  );
}
