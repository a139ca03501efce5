import { z } from 'zod';
import { MAX_INVOICE_LINE_COUNT } from '../limits.ts';
import { formatCount } from '../text.ts';
import {
  dateSchema,
  emailSchema,
  idSchema,
  instantSchema,
  nameSchema,
  penceSchema,
  phoneSchema,
  shortTextSchema,
  signedPenceSchema,
  syncedRowSchema,
  textSchema,
} from './fieldSchemas.ts';

export const ledgerEntrySchema = syncedRowSchema.extend({
  clientId: idSchema,
  visitId: idSchema.nullable(),
  bookingId: idSchema.nullable(),
  dogId: idSchema.nullable(),
  kind: z.enum(['walk', 'sit', 'cancellation', 'charge', 'discount', 'openingBalance']),
  description: textSchema,
  serviceDate: dateSchema,
  /** The night count of a sit, otherwise 1. */
  quantity: z.int32().positive(),
  amountPence: signedPenceSchema,
  /** The entry is uninvoiced when this is null or references a void invoice. */
  invoiceId: idSchema.nullable(),
});

const invoiceLineSchema = ledgerEntrySchema
  .pick({ kind: true, description: true, serviceDate: true, quantity: true, amountPence: true })
  .extend({
    ledgerEntryId: idSchema,
    /** Null unless the line is a walk. */
    durationMin: z.int32().nullable(),
  });

/** `lines`, `issuer` and `recipient` are snapshots from the issue date. The state and `paidAt` are derived. */
export const invoiceSchema = syncedRowSchema.extend({
  clientId: idSchema,
  number: nameSchema,
  sequenceNumber: z.int32().positive(),
  issueDate: dateSchema,
  dueDate: dateSchema,
  totalPence: penceSchema,
  createdAt: instantSchema,
  sentAt: instantSchema.nullable(),
  /** Null while unsent, and for an invoice that the walker delivered outside the app. */
  sentVia: z.enum(['email', 'whatsapp']).nullable(),
  voidedAt: instantSchema.nullable(),
  payLinkUrl: z.url().nullable(),
  lastReminderAt: instantSchema.nullable(),
  /** The status of the email that the server sends for "Send all". Null before it is requested and once it is sent. */
  emailStatus: z.enum(['queued', 'failed']).nullable(),
  issuer: z.object({
    name: shortTextSchema,
    businessName: shortTextSchema,
    addressText: textSchema,
    email: emailSchema,
    phone: phoneSchema.nullable(),
    bankText: textSchema,
  }),
  recipient: z.object({
    name: nameSchema,
    addressText: textSchema,
    /** The dogs of the invoiced visits. */
    dogNames: z.array(nameSchema).max(MAX_INVOICE_LINE_COUNT),
  }),
  lines: z
    .array(invoiceLineSchema)
    .min(1)
    .max(MAX_INVOICE_LINE_COUNT, `An invoice can have up to ${formatCount(MAX_INVOICE_LINE_COUNT, 'line')}`),
});

export const paymentSchema = syncedRowSchema.extend({
  clientId: idSchema,
  /** Null for a prepayment. */
  invoiceId: idSchema.nullable(),
  /** Negative for a refund. */
  amountPence: signedPenceSchema,
  paymentDate: dateSchema,
  /** A `writeOff` settles debt and is not income. Only the server records a `card` payment. */
  method: z.enum(['bankTransfer', 'cash', 'card', 'writeOff']),
  createdAt: instantSchema,
});

export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;
export type Invoice = z.infer<typeof invoiceSchema>;
export type InvoiceLine = z.infer<typeof invoiceLineSchema>;
export type Payment = z.infer<typeof paymentSchema>;
