import { defaultSitTimes } from '@dog-walker/domain/availability/freeSlots.ts';
import { z } from 'zod';

const inputSchema = z.string().catch('');

/** The request form as it was typed. It always parses, so that a page with errors can show the input again. */
export const requestValuesSchema = z.object({
  service: z.string().catch('walk'),
  /** For a walk: the London date and time, as `YYYY-MM-DDTHH:mm`. */
  start: inputSchema,
  /** These four are for a sit. */
  startDate: inputSchema,
  startTime: z.string().catch(defaultSitTimes.startTime),
  endDate: inputSchema,
  endTime: z.string().catch(defaultSitTimes.endTime),
  name: inputSchema,
  email: inputSchema,
  phone: inputSchema,
  addressText: inputSchema,
  dogNames: inputSchema,
  notes: inputSchema,
});

export type RequestValues = z.infer<typeof requestValuesSchema>;

/** Messages for the requester. `form` is about the request as a whole. */
export type RequestErrors = Partial<Record<keyof RequestValues | 'form', string>>;
