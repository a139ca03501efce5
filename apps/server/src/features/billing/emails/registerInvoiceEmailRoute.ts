import { invoiceEmailsRequestSchema, invoiceEmailsResponseSchema } from '@dog-walker/domain/api/billing.ts';
import { errorResponseSchema } from '@dog-walker/domain/api/errorResponse.ts';
import type { Server } from '../../../http/Server.ts';
import type { ServerDependencies } from '../../../ServerDependencies.ts';
import { queueInvoiceEmails } from './queueInvoiceEmails.ts';

const schema = {
  summary: 'Queue an email for each unsent invoice. Repeating a request is harmless.',
  body: invoiceEmailsRequestSchema,
  response: { 200: invoiceEmailsResponseSchema, default: errorResponseSchema },
};

export function registerInvoiceEmailRoute(server: Server, dependencies: ServerDependencies): void {
  server.post('/invoice-emails', { schema }, (request) =>
    queueInvoiceEmails(dependencies, request.device.walkerId, request.body.invoiceIds),
  );
}
