import { PRODUCT_NAME } from '@dog-walker/design/productName.ts';
import { createTransport } from 'nodemailer';
import type { Mailer } from './Mailer.ts';

const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer(smtpUrl: string, fromAddress: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendEmail({ fromName = PRODUCT_NAME, ...email }) {
      await transport.sendMail({ ...email, from: { name: fromName, address: fromAddress } });
    },
  };
}
