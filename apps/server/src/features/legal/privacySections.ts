import { REQUEST_RETENTION_DAYS } from '../bookingPage/eraseOldRequests.ts';

/** Paragraphs by heading. They describe what the code does, so a change in data handling must update them. */
export const privacySections: Record<string, string[]> = {
  'In short': [
    'We hold your details only to run the service. We don’t sell them. There is no advertising or analytics, and these pages set no cookies.',
  ],
  'If you are a dog walker': [
    'We store your email address, your business and bank details, the names of your signed-in phones, your subscription status, and a backup of what you enter: clients, dogs, bookings, notes, photos, invoices and payments.',
    'Your location is recorded only during a live walk that you start, and is saved as that walk’s route. From your phone’s contacts and photos, we store only the ones you pick.',
    'Entry instructions are encrypted on your phone and in our database. Our server holds the key, so that you can get them back on a new phone. This is not end-to-end encryption.',
    'We keep your records until you delete your account in Settings. You can export them there first. Our database backups hold them until those backups expire. We keep one scrambled marker for each of your phones, so that it knows to erase itself.',
  ],
  'If you are a dog owner': [
    'What you enter on a booking page goes to that walker, and we use your email address to send you their answer.',
    `If the walker accepts, your details become part of their client records, which we store for them. If they decline, we erase your details ${REQUEST_RETENTION_DAYS} days later. If they never answer, we erase them ${REQUEST_RETENTION_DAYS} days after the date you asked for.`,
    'Your walker decides what is kept about you, so ask them to show, correct or erase it. Invoices are kept for their accounts.',
  ],
  'Who else sees anything': [
    'Our hosting and email providers store and deliver data for us. Apple or Google takes the subscription payment, and Stripe takes card payments for invoices. We never see card numbers.',
    'Notifications pass through Expo and Apple or Google, and can include a name or an amount. Maps come from Google.',
    'A walk report, an invoice’s pay page and a calendar feed can be opened by anyone who has the link. A calendar service that a walker subscribes with receives clients’ names, addresses and phone numbers.',
    'Our server logs the IP address of each request, to find faults and limit abuse.',
  ],
  'Questions and complaints': [
    'To ask about your data, use the developer contact on the app’s page in the App Store or Google Play. You can also complain to the Information Commissioner’s Office at ico.org.uk.',
  ],
};
