import { calculateCharges, sumAmountsPence } from '@dog-walker/domain/billing/calculateCharges.ts';
import type { RateInput } from '@dog-walker/domain/billing/resolveRate.ts';
import { bookingFormSchema, type BookingFormValues } from '@dog-walker/domain/forms/bookingForm.ts';
import { changeBookingType } from '@dog-walker/domain/forms/bookingFormValues.ts';
import type { Client } from '@dog-walker/domain/model/client.ts';
import type { Booking } from '@dog-walker/domain/model/schedule.ts';
import { formatPence } from '@dog-walker/domain/money.ts';
import { getPlannedInterval, getSuccessorAnchorDate } from '@dog-walker/domain/schedule/bookingPlan.ts';
import { formatDate } from '@dog-walker/domain/time/formatDate.ts';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { ClientAndDogsField } from '../../../components/clients/ClientAndDogsField.tsx';
import { FormScreen } from '../../../components/form/FormScreen.tsx';
import { Notice } from '../../../components/Notice.tsx';
import { StackHeader } from '../../../components/screen/StackHeader.tsx';
import { SegmentedControl } from '../../../components/SegmentedControl.tsx';
import type { PlanConflicts } from '../../../data/bookings/findPlanConflicts.ts';
import type { BookingOptions } from '../../../data/bookings/getBookingOptions.ts';
import type { Form } from '../../../hooks/useForm.ts';
import { RateAndNotesFields } from './RateAndNotesFields.tsx';
import { RepeatFields } from './RepeatFields.tsx';
import { TimingFields } from './TimingFields.tsx';

interface Props {
  title: string;
  form: Form<BookingFormValues>;
  options: BookingOptions;
  conflicts: PlanConflicts | undefined;
  editedBooking?: Booking;
  children?: ReactNode;
}

const typeOptions = [
  { value: 'walk', label: 'Walk' },
  { value: 'sit', label: 'Sit' },
] as const;

/** The rate that applies without an override. */
function getRateInput(
  values: BookingFormValues,
  client: Client,
  { walker, priceListItems }: BookingOptions,
): RateInput {
  const priceListItem = priceListItems.find(({ id }) => id === values.priceListItemId) ?? null;
  return { type: values.type, overrideRatePence: null, priceListItem, client, walker };
}

function getSubmitLabel(values: BookingFormValues, rateInput: RateInput | null): string {
  const plan = bookingFormSchema.safeParse(values).data;
  if (!plan || !rateInput) return 'Save booking';
  const dogs = plan.dogIds.map((id) => ({ id, name: '' }));
  const charges = calculateCharges({
    ...rateInput,
    ...getPlannedInterval(plan, plan.date),
    overrideRatePence: plan.ratePence,
    dogs,
  });
  const label = `Save booking · ${formatPence(sumAmountsPence(charges))}`;
  // No-break spaces keep the price and its unit on one line at a large text size.
  return plan.recurrence ? `${label}\u00a0a\u00a0${plan.type === 'sit' ? 'stay' : 'visit'}` : label;
}

export function BookingForm({ title, form, options, conflicts, editedBooking, children }: Props): ReactNode {
  const { values } = form;
  const client = options.clients.find(({ id }) => id === values.clientId);
  const rateInput = client ? getRateInput(values, client, options) : null;
  const overCapacity = conflicts?.overCapacity;

  return (
    <FormScreen
      form={form}
      header={<StackHeader title={title} isEditor />}
      submitLabel={getSubmitLabel(values, rateInput)}
    >
      <SegmentedControl
        label="Type"
        options={typeOptions}
        value={values.type}
        onChange={(type) => form.setFields(changeBookingType(values, type))}
      />
      <ClientAndDogsField
        clients={options.clients}
        selection={values}
        error={form.getError('clientId') ?? form.getError('dogIds')}
        isClientFixed={editedBooking !== undefined}
        onChange={form.setFields}
      />
      <TimingFields form={form} priceListItems={options.priceListItems} />
      {overCapacity && (
        <Notice
          tone="warning"
          icon={Users}
          message={`That’s ${overCapacity.dogCount} dogs at once on ${formatDate(overCapacity.date, 'weekdayDayMonth')}. Your limit is ${overCapacity.maxDogCount}.`}
        />
      )}
      {children}
      <RepeatFields
        form={form}
        anchorDate={editedBooking ? getSuccessorAnchorDate(editedBooking, values.date) : values.date}
      />
      <RateAndNotesFields form={form} rateInput={rateInput} clientName={client?.name ?? ''} />
    </FormScreen>
  );
}
