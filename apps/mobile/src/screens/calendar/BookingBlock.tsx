import { hasMedicalNotes } from '@dog-walker/domain/clients/hasMedicalNotes.ts';
import { formatCount, getStreet } from '@dog-walker/domain/text.ts';
import { getLondonTime } from '@dog-walker/domain/time/londonTime.ts';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { formatBookingTime, getBookingTitle, listGroupDogs } from '../../components/bookings/describeBookings.ts';
import { DogAvatarStack } from '../../components/dogs/DogAvatarStack.tsx';
import { formatDogNames } from '../../data/bookings/describeBooking.ts';
import { GridBlock, type BlockProps } from './GridBlock.tsx';
import type { PositionedBlock } from './layOutBlocks.ts';

const MAX_AVATAR_COUNT = 4;

function describeBlock({ bookings, startsAt }: PositionedBlock): { title: string; details: string } {
  const [booking] = bookings;
  const dogs = listGroupDogs(bookings);
  const startTime = getLondonTime(startsAt);
  if (!booking || bookings.length > 1) {
    return { title: formatCount(dogs.length, 'dog'), details: `${startTime} · ${formatDogNames(dogs)}` };
  }
  return {
    title: getBookingTitle(booking),
    details: compact([startTime, booking.client.name, getStreet(booking.client.addressText)]).join(' · '),
  };
}

export function BookingBlock(props: BlockProps): ReactNode {
  const { bookings, startsAt } = props.block;
  const dogs = listGroupDogs(bookings);
  const hasMedicalAlert = dogs.some(hasMedicalNotes);
  const isCompleted = bookings.every((booking) => booking.status === 'completed');
  const labelParts = [
    formatBookingTime(startsAt),
    formatDogNames(dogs),
    hasMedicalAlert && 'medical alert',
    isCompleted && 'done',
  ];
  return (
    <GridBlock
      {...props}
      {...describeBlock(props.block)}
      variant={isCompleted ? 'completed' : 'scheduled'}
      accessibleLabel={compact(labelParts).join(', ')}
      hasMedicalAlert={hasMedicalAlert}
      dogNames={dogs.map((dog) => dog.name)}
      trailing={
        <DogAvatarStack
          dogs={dogs.slice(0, MAX_AVATAR_COUNT)}
          size={26}
          backgroundColor={isCompleted ? 'primaryContainer' : 'primary'}
        />
      }
    />
  );
}
