import { formatCount } from '@dog-walker/domain/text.ts';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import type { BookingRequest } from '../../data/requests/requestQueries.ts';
import { useOpenRequests } from '../../hooks/useOpenRequests.ts';
import { Notice } from '../Notice.tsx';

interface Props {
  requests: readonly BookingRequest[];
  /** Shortens the message for half a row or a large text size. */
  isCompact?: boolean;
}

export function BookingRequestNotice({ requests, isCompact }: Props): ReactNode {
  const openRequests = useOpenRequests();
  const message = isCompact
    ? formatCount(requests.length, 'request')
    : `${formatCount(requests.length, 'booking request')} to answer`;
  return <Notice tone="warning" icon={Inbox} message={message} onPress={() => openRequests(requests)} />;
}
