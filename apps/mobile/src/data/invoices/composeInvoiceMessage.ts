import { renderInvoiceDocument } from '@dog-walker/design/invoice/renderInvoiceDocument.ts';
import { buildInvoiceMessage, type MessagePurpose } from '@dog-walker/domain/billing/buildInvoiceMessage.ts';
import { buildWhatsAppUrl } from '@dog-walker/domain/contactUrls.ts';
import type { Invoice } from '@dog-walker/domain/model/billing.ts';
import { getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import { withTimeout } from 'es-toolkit';
import { findRow } from '../../database/readRows.ts';
import type { Linking } from '../../services/Linking.ts';
import type { MailComposer } from '../../services/MailComposer.ts';
import type { Printer } from '../../services/Printer.ts';
import type { Sharing } from '../../services/Sharing.ts';
import { CommandError } from '../CommandError.ts';
import type { AppRuntime } from '../createAppRuntime.ts';
import { getActiveInvoiceDetail, type InvoiceDetail } from './invoiceDetail.ts';

export type Channel = NonNullable<Invoice['sentVia']>;

export interface MessageRequest {
  invoiceId: string;
  channel: Channel;
  purpose: MessagePurpose;
}

interface MessageServices {
  linking: Linking;
  mailComposer: MailComposer;
  printer: Printer;
  sharing: Sharing;
}

const PAY_LINK_TIMEOUT_MS = 3000;

/** The server adds the pay link when it receives the invoice. Offline, the sync fails at once. */
async function waitForPayLink({ database, syncEngine }: AppRuntime, invoiceId: string): Promise<void> {
  const invoice = await database.read((reader) => findRow(reader, 'invoice', invoiceId));
  if (invoice?.payLinkUrl) return;
  await Promise.allSettled([withTimeout(() => syncEngine.runSync(), PAY_LINK_TIMEOUT_MS)]);
}

async function openWhatsApp({ linking }: MessageServices, { client }: InvoiceDetail, text: string): Promise<void> {
  if (!client.phone) throw new CommandError(`${client.name} has no phone number saved.`);
  try {
    await linking.openUrl(buildWhatsAppUrl(client.phone, text));
  } catch (error) {
    throw new CommandError('WhatsApp couldn’t be opened on this phone.', { cause: error });
  }
}

async function openEmail(
  { printer, mailComposer, sharing }: MessageServices,
  { invoice, client, isPayableByCard }: InvoiceDetail,
  { subject, text }: { subject: string; text: string },
): Promise<boolean> {
  if (!client.email) throw new CommandError(`${client.name} has no email address saved.`);
  // A prefix can contain a slash.
  const baseName = `Invoice-${invoice.number.replace(/[^A-Za-z0-9]/g, '-')}`;
  const attachment = await printer.createPdf(renderInvoiceDocument(invoice, isPayableByCard), baseName);
  if (await mailComposer.isAvailable()) {
    return mailComposer.composeEmail({ to: client.email, subject, body: text, attachment });
  }
  await sharing.shareFile(attachment);
  return true;
}

/** Opens WhatsApp, the mail composer or the share sheet. Resolves to false if the system reports a cancellation. */
export async function composeInvoiceMessage(
  runtime: AppRuntime,
  services: MessageServices,
  { invoiceId, channel, purpose }: MessageRequest,
): Promise<boolean> {
  await waitForPayLink(runtime, invoiceId);
  const currentDate = getLondonDate(runtime.services.clock.getTime());
  const detail = await runtime.database.read((reader) => getActiveInvoiceDetail(reader, invoiceId, currentDate));
  const message = buildInvoiceMessage(detail.invoice, purpose, currentDate);
  if (channel === 'email') return openEmail(services, detail, message);
  await openWhatsApp(services, detail, message.text);
  return true;
}
