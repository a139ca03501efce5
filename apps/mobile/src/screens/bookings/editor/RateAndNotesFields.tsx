import { resolveRate, type RateInput } from '@dog-walker/domain/billing/resolveRate.ts';
import type { BookingFormValues } from '@dog-walker/domain/forms/bookingForm.ts';
import { formatPence, formatPoundsInput } from '@dog-walker/domain/money.ts';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card.tsx';
import { TextField } from '../../../components/form/TextField.tsx';
import type { Form } from '../../../hooks/useForm.ts';

interface Props {
  form: Form<BookingFormValues>;
  /** Null until a client is chosen. */
  rateInput: RateInput | null;
}

function describeRate(rateInput: RateInput, hasOverride: boolean): string {
  const { source, ratePence, extraDogRatePence } = resolveRate(rateInput);
  if (hasOverride) return `For this booking only, instead of ${formatPence(ratePence)}.`;
  const extraDogText = extraDogRatePence === null ? '' : `, with extra dogs at ${formatPence(extraDogRatePence)}`;
  if (source === 'priceListItem') return `Your ${rateInput.priceListItem?.name} rate applies${extraDogText}.`;
  return `${source === 'client' ? 'This client’s' : 'Your usual'} rate applies${extraDogText}.`;
}

export function RateAndNotesFields({ form, rateInput }: Props): ReactNode {
  return (
    <Card>
      <TextField
        label={form.values.type === 'sit' ? 'Rate, per night' : 'Rate, per dog'}
        kind="pounds"
        placeholder={formatPoundsInput(rateInput && resolveRate(rateInput).ratePence)}
        hint={rateInput ? describeRate(rateInput, form.values.ratePence.trim() !== '') : undefined}
        {...form.bindText('ratePence')}
      />
      <TextField
        label="Notes"
        kind="paragraph"
        placeholder="Anything to remember on the day"
        {...form.bindText('notes')}
      />
    </Card>
  );
}
