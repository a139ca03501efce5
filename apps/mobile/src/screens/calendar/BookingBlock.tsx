import { formatCount, getStreet } from '@dog-walker/domain/text.ts';
import { getLondonTime } from '@dog-walker/domain/time/londonTime.ts';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { formatBookingTime, getBookingTitle, listGroupDogs } from '../../components/bookings/describeBookings.ts';
import { DogAvatarStack } from '../../components/dogs/DogAvatarStack.tsx';
import { formatDogNames } from '../../data/bookings/describeBooking.ts';
import { GridBlock, type BlockProps } from './GridBlock.tsx';
import type { PositionedBookings } from './layOutBlocks.ts';

function describeBlock({ bookings, start }: PositionedBookings): { title: string; details: string } {
  const [booking] = bookings;
  const dogs = listGroupDogs(bookings);
  if (!booking || bookings.length > 1)
    return { title: formatCount(dogs.length, 'dog'), details: `${getLondonTime(start)} · ${formatDogNames(dogs)}` };
  return {
    title: getBookingTitle(booking),
    details: compact([getLondonTime(start), booking.client.name, getStreet(booking.client.addressText)]).join(' · '),
  };
}

export function BookingBlock(props: BlockProps<PositionedBookings>): ReactNode {
  const { bookings, start } = props.block;
  const dogs = listGroupDogs(bookings);
  const isCompleted = bookings.every((booking) => booking.status === 'completed');
  return (
    <GridBlock
      {...props}
      {...describeBlock(props.block)}
      variant={isCompleted ? 'completed' : 'scheduled'}
      accessibleLabel={compact([formatBookingTime(start), formatDogNames(dogs), isCompleted && 'done']).join(', ')}
      dogNames={dogs.map((dog) => dog.name)}
      trailing={
        <DogAvatarStack
          dogs={dogs.slice(0, 4)}
          size={26}
          backgroundColor={isCompleted ? 'primaryContainer' : 'primary'}
        />
      }
    />
  );
}
