import { formatPence } from '@dog-walker/domain/money.ts';
import type { ReactNode } from 'react';
import { Text } from '../Text.tsx';

/** The amount of one line. A negative one reduces what is owed. */
export function SignedAmount({ amountPence }: { amountPence: number }): ReactNode {
  return (
    <Text variant="rowTitle" color={amountPence < 0 ? 'primary' : 'text'} isTabular>
      {formatPence(amountPence)}
    </Text>
  );
}
