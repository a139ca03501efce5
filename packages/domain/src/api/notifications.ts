import { z } from 'zod';
import { idSchema, nameSchema, penceSchema } from '../model/fieldSchemas.ts';

export const pushTokenRequestSchema = z.object({ pushToken: nameSchema });

/** `walk_overrun` is scheduled on the device. The server sends the others. */
export const notificationDataSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('invoice_paid'), invoiceId: idSchema, amountPence: penceSchema }),
  z.object({ type: z.literal('booking_requested'), bookingId: idSchema }),
  z.object({ type: z.literal('walk_overrun') }),
]);

export type NotificationData = z.infer<typeof notificationDataSchema>;

export interface NotificationContent {
  title: string;
  body: string;
  data: NotificationData;
}

/** The Android channel of each notification type. Its id is the type. */
export const notificationChannelNames: Record<NotificationData['type'], string> = {
  invoice_paid: 'Payments',
  booking_requested: 'Booking requests',
  walk_overrun: 'Walk reminders',
};
