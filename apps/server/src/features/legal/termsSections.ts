import { PRODUCT_NAME } from '@dog-walker/design/productName.ts';
import { FREE_CLIENT_LIMIT } from '@dog-walker/domain/clients/clientCap.ts';

/** Paragraphs by heading. */
export const termsSections: Record<string, string[]> = {
  'What the app is': [
    `${PRODUCT_NAME} helps you plan walks and sits, keep notes and invoice your clients. It is free for up to ${FREE_CLIENT_LIMIT} clients.`,
    'Your work is an agreement between you and your clients. We are not part of it, and we don’t vet walkers or owners.',
  ],
  Autopilot: [
    'Autopilot is a monthly subscription. It removes the client limit and adds a booking page, a calendar feed and reminders for overdue invoices.',
    'You pay through the App Store or Google Play, at the price shown before you buy. It renews each month until you cancel it in that store’s subscription settings. Cancel at least a day before it renews. Refunds follow the store’s rules.',
    'Deleting the app or your account doesn’t cancel the subscription.',
    `When Autopilot ends, the booking page, the feed and the reminders stop. Nothing is deleted and you keep every client, but you can’t add another while you have ${FREE_CLIENT_LIMIT} or more.`,
  ],
  'Your records': [
    'Your records belong to you. You can export them or delete your account in Settings.',
    'Changes made without a connection are only on your phone until they are backed up. If you lose the phone or sign out first, they are lost.',
  ],
  'Your part': [
    'You are responsible for your prices, invoices, tax, insurance and licences, and for having the right to hold your clients’ details.',
    'Anyone who can read your email can sign in as you, so keep it secure. Don’t use the app or your booking page for anything unlawful or misleading.',
  ],
  'Our part': [
    'We take care to keep the service running and your records safe, but we can’t promise that it will never be interrupted. Nothing here affects your rights under UK law.',
    'To reach us, use the developer contact on the app’s page in the App Store or Google Play.',
  ],
};
