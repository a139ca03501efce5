import { resolveRate, type RateInput } from '@dog-walker/domain/billing/resolveRate.ts';
import type { BookingFormValues } from '@dog-walker/domain/forms/bookingForm.ts';
import { formatPence, formatPoundsInput } from '@dog-walker/domain/money.ts';
import { getFirstName } from '@dog-walker/domain/text.ts';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card.tsx';
import { TextField } from '../../../components/form/TextField.tsx';
import type { Form } from '../../../hooks/useForm.ts';

interface Props {
  form: Form<BookingFormValues>;
  /** Null until a client is chosen. */
  rateInput: RateInput | null;
  clientName: string;
}

/** Names the rate that applies without an override. */
function getRateName(rateInput: RateInput, clientName: string): string {
  const { source } = resolveRate(rateInput);
  if (source === 'priceListItem') return `${rateInput.priceListItem?.name} rate`;
  return source === 'client' ? `${getFirstName(clientName)}’s rate` : 'Usual rate';
}

function getRateHint(rateInput: RateInput, hasOverride: boolean): string | undefined {
  const { ratePence, extraDogRatePence } = resolveRate(rateInput);
  if (hasOverride) return `For this booking only, instead of ${formatPence(ratePence)}.`;
  return extraDogRatePence === null ? undefined : `Extra dogs are ${formatPence(extraDogRatePence)}.`;
}

export function RateAndNotesFields({ form, rateInput, clientName }: Props): ReactNode {
  const hasOverride = form.values.ratePence.trim() !== '';
  const rateName = rateInput && !hasOverride ? getRateName(rateInput, clientName) : 'Rate';
  return (
    <Card isCompact>
      <TextField
        isInline
        label={`${rateName}, per ${form.values.type === 'sit' ? 'night' : 'dog'}`}
        kind="pounds"
        placeholder={formatPoundsInput(rateInput && resolveRate(rateInput).ratePence)}
        hint={rateInput ? getRateHint(rateInput, hasOverride) : undefined}
        {...form.bindText('ratePence')}
      />
      <TextField
        isInline
        label="Notes"
        kind="paragraph"
        placeholder="Anything to remember"
        {...form.bindText('notes')}
      />
    </Card>
  );
}
