import { describe, expect, test } from 'vitest';
import { getLondonInstant } from '../time/londonTime.ts';
import { calculateCancellationCharges } from './calculateCancellationCharges.ts';
import { calculateCharges } from './calculateCharges.ts';

const twoDogs = [
  { id: 'dog-1', name: 'Biscuit' },
  { id: 'dog-2', name: 'Pepper' },
];
const popIn = { name: 'Pop-in', ratePence: 1000, extraDogRatePence: null };

function calculateAmounts({ client = {}, walker = {}, ...fields }) {
  const charges = calculateCharges({
    type: 'walk',
    dogs: twoDogs,
    start: 0,
    end: 0,
    overrideRatePence: null,
    priceListItem: null,
    client: { walkRatePence: null, sitRatePence: null, ...client },
    walker: {
      defaultWalkRatePence: 1200,
      defaultSitRatePerNightPence: 3500,
      extraDogWalkRatePence: null,
      extraDogSitRatePence: null,
      ...walker,
    },
    ...fields,
  });
  return charges.map((charge) => charge.amountPence);
}

describe('a walk of two dogs', () => {
  const client = { walkRatePence: 1500 };
  const walker = { extraDogWalkRatePence: 700 };

  test.each([
    ['the walker default without any other rate', {}, [1200, 1200]],
    ['the client rate before the default', { client }, [1500, 1500]],
    ['the price list item before the client rate', { client, priceListItem: popIn }, [1000, 1000]],
    ['the override before the item', { priceListItem: popIn, overrideRatePence: 900 }, [900, 900]],
    ['an override of zero', { client, overrideRatePence: 0 }, [0, 0]],
    ['the extra-dog rate for the second dog', { client, walker }, [1500, 700]],
    [
      'the extra-dog rate of the item before the walker’s',
      { walker, priceListItem: { ...popIn, extraDogRatePence: 300 } },
      [1000, 300],
    ],
    ['no more for the second dog than for the first', { walker, client: { walkRatePence: 500 } }, [500, 500]],
    ['the override for every dog despite an extra-dog rate', { walker, overrideRatePence: 2000 }, [2000, 2000]],
  ])('charges %s', (_description, input, expected) => {
    expect(calculateAmounts(input)).toEqual(expected);
  });
});

describe('a sit of two dogs', () => {
  function buildSit(startDate, endDate) {
    return { type: 'sit', start: getLondonInstant(startDate, '10:00'), end: getLondonInstant(endDate, '10:00') };
  }

  test.each([
    ['2027-01-13', '2027-01-16', 10_500],
    ['2027-10-30', '2027-10-31', 3500],
    ['2027-03-27', '2027-03-28', 3500],
    ['2027-01-13', '2027-01-13', 3500],
  ])('from %s to %s is one charge of %i pence', (startDate, endDate, expected) => {
    expect(calculateAmounts(buildSit(startDate, endDate))).toEqual([expected]);
  });

  test('has a second charge when the extra-dog sit rate is set', () => {
    expect(
      calculateAmounts({ ...buildSit('2027-01-13', '2027-01-15'), walker: { extraDogSitRatePence: 2000 } }),
    ).toEqual([7000, 4000]);
  });
});

test.each([
  ['none', []],
  ['half', [777]],
  ['full', [1555]],
])('the cancellation fee %s on £15.55 is %j', (fee, expected) => {
  const charges = calculateCancellationCharges(
    [{ dogId: 'dog-1', description: 'Walk', quantity: 1, amountPence: 1555 }],
    fee,
  );

  expect(charges.map((charge) => charge.amountPence)).toEqual(expected);
});
