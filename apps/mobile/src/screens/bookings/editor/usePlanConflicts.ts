import { bookingFormSchema, type BookingFormValues } from '@dog-walker/domain/forms/bookingForm.ts';
import type { BookingKey } from '../../../data/bookings/bookingDetails.ts';
import { findPlanConflicts, type PlanConflicts } from '../../../data/bookings/findPlanConflicts.ts';
import { useScreenQuery } from '../../../hooks/useDatabaseQuery.ts';

export function usePlanConflicts(values: BookingFormValues, editedKey: BookingKey | null): PlanConflicts | undefined {
  // Without the notes, so that typing them runs no query.
  const plan = bookingFormSchema.safeParse({ ...values, notes: '' }).data ?? null;
  return useScreenQuery(findPlanConflicts, plan, editedKey).data;
}
