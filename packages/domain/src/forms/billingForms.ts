import { z } from 'zod';
import { dateSchema, shortTextSchema } from '../model/fieldSchemas.ts';
import type { IsoDate } from '../time/calendarDate.ts';
import { poundsInputSchema } from './inputSchemas.ts';

const positivePoundsInputSchema = poundsInputSchema.refine((amountPence) => amountPence > 0, 'Enter more than £0.00');

export const manualEntryFormSchema = z.object({
  kind: z.enum(['charge', 'discount']),
  description: shortTextSchema.min(1, 'Say what it’s for'),
  amountPence: positivePoundsInputSchema,
  serviceDate: dateSchema,
});

const paymentFormSchema = z.object({
  kind: z.enum(['payment', 'refund', 'writeOff']),
  amountPence: positivePoundsInputSchema,
  method: z.enum(['bankTransfer', 'cash']),
  paymentDate: dateSchema,
});

export function createPaymentFormSchema(currentDate: IsoDate): typeof paymentFormSchema {
  return paymentFormSchema.extend({
    paymentDate: dateSchema.refine((date) => date <= currentDate, 'Choose today or an earlier date'),
  });
}

/** `amountPence` is positive for both kinds. */
export type ManualEntryDetails = z.output<typeof manualEntryFormSchema>;
export type PaymentKind = z.output<typeof paymentFormSchema>['kind'];
