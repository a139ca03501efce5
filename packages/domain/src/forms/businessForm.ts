import { z } from 'zod';
import { MAX_INVOICE_SEQUENCE_NUMBER, MAX_TERMS_DAYS } from '../limits.ts';
import { shortTextSchema, textSchema } from '../model/fieldSchemas.ts';
import { walkerSchema, type Walker } from '../model/walker.ts';
import { formatPoundsInput } from '../money.ts';
import { formatPhoneNumber } from '../phoneNumber.ts';
import { allowEmptyInput, createIntegerInputSchema, phoneInputSchema, poundsInputSchema } from './inputSchemas.ts';

export const businessFormSchema = z.object({
  businessName: shortTextSchema.min(1, 'Enter your business name'),
  name: shortTextSchema.min(1, 'Enter your name'),
  phone: phoneInputSchema,
  addressText: textSchema.min(1, 'Enter your trading address'),
  defaultWalkRatePence: poundsInputSchema,
  defaultSitRatePerNightPence: poundsInputSchema,
  bankText: textSchema,
  termsDays: createIntegerInputSchema(0, MAX_TERMS_DAYS),
  invoicePrefix: walkerSchema.shape.invoicePrefix,
  nextInvoiceNo: createIntegerInputSchema(1, MAX_INVOICE_SEQUENCE_NUMBER),
});

export const businessSetupFormSchema = businessFormSchema.extend({
  halfHourRatePence: allowEmptyInput(poundsInputSchema),
});

export type BusinessFormValues = z.input<typeof businessFormSchema>;
export type BusinessDetails = z.output<typeof businessFormSchema>;
export type BusinessSetup = z.output<typeof businessSetupFormSchema>;

export function getBusinessFormValues(walker: Walker): BusinessFormValues {
  const hasRates = walker.setupCompletedAt !== null;
  return {
    businessName: walker.businessName,
    name: walker.name,
    phone: formatPhoneNumber(walker.phone ?? ''),
    addressText: walker.addressText,
    defaultWalkRatePence: hasRates ? formatPoundsInput(walker.defaultWalkRatePence) : '',
    defaultSitRatePerNightPence: hasRates ? formatPoundsInput(walker.defaultSitRatePerNightPence) : '',
    bankText: walker.bankText,
    termsDays: String(walker.termsDays),
    invoicePrefix: walker.invoicePrefix,
    nextInvoiceNo: String(walker.nextInvoiceNo),
  };
}
