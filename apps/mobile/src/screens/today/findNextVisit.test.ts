import { getLondonInstant } from '@dog-walker/domain/time/londonTime.ts';
import { expect, test } from 'vitest';
import { findNextVisit } from './findNextVisit.ts';

const getInstant = (time) => getLondonInstant('2027-01-13', time);
const walk = { id: 'walk', type: 'walk', start: getInstant('11:00'), end: getInstant('12:00') };

test.each([
  { arrivalTime: '10:00', currentTime: '09:50', expectedType: 'sit' },
  { arrivalTime: '10:00', currentTime: '10:50', expectedType: 'walk' },
  { arrivalTime: '11:00', currentTime: '10:50', expectedType: 'walk' },
  { arrivalTime: '11:00', currentTime: '11:01', expectedType: 'walk' },
])(
  'with a walk at 11:00 and a sit from $arrivalTime, the $expectedType is next at $currentTime',
  ({ arrivalTime, currentTime, expectedType }) => {
    const sit = {
      id: 'sit',
      type: 'sit',
      start: getInstant(arrivalTime),
      end: getLondonInstant('2027-01-15', '10:00'),
    };

    const group = findNextVisit([sit, walk], getInstant(currentTime));

    expect(group.bookings[0].type).toBe(expectedType);
  },
);
