import { calculateCancellationCharges } from '@dog-walker/domain/billing/calculateCancellationCharges.ts';
import { calculateCharges, sumAmountsPence } from '@dog-walker/domain/billing/calculateCharges.ts';
import { formatPence } from '@dog-walker/domain/money.ts';
import { formatCount } from '@dog-walker/domain/text.ts';
import { useState, type ReactNode } from 'react';
import { getChargeInput, type BookingKey } from '../../data/bookings/bookingDetails.ts';
import { cancelBooking, type Cancellation } from '../../data/bookings/bookingStatusCommands.ts';
import { describeBooking, formatDogNames } from '../../data/bookings/describeBooking.ts';
import { findBookingOverview } from '../../data/bookings/findBookingOverview.ts';
import { useAction } from '../../hooks/useAction.ts';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery.ts';
import { useUndoableCommand } from '../../hooks/useUndoableCommand.ts';
import { Button } from '../Button.tsx';
import { SwitchField } from '../form/SwitchField.tsx';
import { SegmentedControl } from '../SegmentedControl.tsx';
import { Sheet } from '../Sheet.tsx';
import { Text } from '../Text.tsx';

const scopeOptions = [
  { value: 'single', label: 'This one' },
  { value: 'future', label: 'This and future' },
] as const;

const feeOptions = [
  { value: 'none', label: 'No charge' },
  { value: 'half', label: 'Half' },
  { value: 'full', label: 'Full' },
] as const;

export function CancelBookingSheet({
  bookingKey,
  onDismiss,
}: {
  bookingKey: BookingKey;
  onDismiss: () => void;
}): ReactNode {
  const overview = useDatabaseQuery(findBookingOverview, bookingKey).data;
  const runUndoableCommand = useUndoableCommand();
  const [scope, setScope] = useState<Cancellation['scope']>('single');
  const [fee, setFee] = useState<Cancellation['fee']>('none');
  const cancellation = useAction(async (message: string) => {
    await runUndoableCommand(message, cancelBooking, bookingKey, { scope, fee });
    onDismiss();
  });
  if (!overview) return null;

  const { booking, walker, recurrence, laterDetachedCount } = overview;
  const feePence = sumAmountsPence(
    calculateCancellationCharges(calculateCharges(getChargeInput(booking, walker)), fee),
  );
  const confirmLabel = scope === 'single' ? 'Cancel this booking' : 'Cancel this and future bookings';
  const toastMessage = `${scope === 'single' ? 'Booking' : 'Bookings'} cancelled for ${formatDogNames(booking.dogs)}`;
  return (
    <Sheet
      title={`Cancel ${describeBooking(booking)}?`}
      onDismiss={onDismiss}
      footer={<Button label={confirmLabel} variant="destructive" onPress={() => cancellation.run(toastMessage)} />}
    >
      {recurrence && (
        <SegmentedControl
          label="Bookings to cancel"
          options={scopeOptions}
          value={scope === 'single' ? scope : 'future'}
          onChange={setScope}
        />
      )}
      {scope !== 'single' && laterDetachedCount > 0 && (
        <SwitchField
          label={`Also cancel ${formatCount(laterDetachedCount, 'booking')} you changed`}
          hint="Later dates of this repeat that were edited on their own."
          isOn={scope === 'futureAndDetached'}
          onChange={(isOn) => setScope(isOn ? 'futureAndDetached' : 'future')}
        />
      )}
      <SegmentedControl label="Cancellation charge" options={feeOptions} value={fee} onChange={setFee} />
      <Text color="textMuted">
        {fee === 'none'
          ? `${booking.client.name} won’t be charged.`
          : `Adds ${formatPence(feePence)} to ${booking.client.name}’s account.`}
      </Text>
    </Sheet>
  );
}
