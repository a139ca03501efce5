import { joinNames } from '@dog-walker/domain/text.ts';
import { getLondonTime } from '@dog-walker/domain/time/londonTime.ts';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { formatBookingTime } from '../../components/bookings/describeBookings.ts';
import { Icon } from '../../components/Icon.tsx';
import { GridBlock, type BlockProps } from './GridBlock.tsx';
import type { PositionedRequests } from './layOutBlocks.ts';

export function RequestBlock(props: BlockProps<PositionedRequests>): ReactNode {
  const { requests, start } = props.block;
  const dogNames = requests.flatMap(({ requester }) => requester.dogNames);
  return (
    <GridBlock
      {...props}
      variant="requested"
      accessibleLabel={`${formatBookingTime(start)}, ${joinNames(dogNames)}, request`}
      dogNames={dogNames}
      title={`${joinNames(dogNames)} · request`}
      details={`${getLondonTime(start)} · ${joinNames(requests.map(({ requester }) => requester.name))}`}
      trailing={<Icon icon={Inbox} color="warning" />}
    />
  );
}
