import { joinNames } from '@dog-walker/domain/text.ts';
import { getLondonTime } from '@dog-walker/domain/time/londonTime.ts';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { formatBookingTime } from '../../components/bookings/describeBookings.ts';
import { Icon } from '../../components/Icon.tsx';
import { GridBlock, type BlockProps } from './GridBlock.tsx';

export function RequestBlock(props: BlockProps): ReactNode {
  const { requests, startsAt } = props.block;
  const dogNames = requests.flatMap(({ requester }) => requester.dogNames);
  return (
    <GridBlock
      {...props}
      variant="requested"
      accessibleLabel={`${formatBookingTime(startsAt)}, ${joinNames(dogNames)}, request`}
      dogNames={dogNames}
      title={`${joinNames(dogNames)} · request`}
      details={`${getLondonTime(startsAt)} · ${joinNames(requests.map(({ requester }) => requester.name))}`}
      trailing={<Icon icon={Inbox} color="warning" />}
    />
  );
}
