import { formatCount } from '@dog-walker/domain/text.ts';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { listPendingRequests } from '../../data/requests/requestQueries.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useOpenRequests } from '../../hooks/useOpenRequests.ts';
import { Notice } from '../Notice.tsx';

/** Renders nothing unless a request is pending. */
export function BookingRequestNotice({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const openRequests = useOpenRequests();
  const requests = useScreenQuery(listPendingRequests).data ?? [];
  if (requests.length === 0) return null;
  return (
    <View style={style}>
      <Notice
        tone="warning"
        icon={Inbox}
        message={`${formatCount(requests.length, 'booking request')} to answer`}
        onPress={() => openRequests(requests)}
      />
    </View>
  );
}
