import { HOUR_MS } from '@dog-walker/domain/time/durations.ts';
import { getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import { eq } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { extractPayToken, invoices, PAY_TOKEN_LENGTH } from '../../../database/tables/billing.ts';
import { HttpError } from '../../../http/HttpError.ts';
import { createRateLimiter } from '../../../http/rateLimits.ts';
import type { Server } from '../../../http/Server.ts';
import { buildMessagePage, sendPage } from '../../../pages/sendPage.ts';
import type { ServerDependencies } from '../../../ServerDependencies.ts';
import { findPaymentAccount, getPaymentProvider } from '../cardPayments/paymentAccounts.ts';
import { findInvoiceContext, type InvoiceContext } from '../findInvoiceContext.ts';
import { buildPayPage, type CheckoutResult } from './buildPayPage.ts';

const payTokenSchema = z.hex().length(PAY_TOKEN_LENGTH);
const params = z.object({ token: z.string() });
const querystring = z.object({ checkout: z.enum(['completed', 'cancelled']).optional().catch(undefined) });

// Browsers apply `form-action` to the redirect that follows a POST, and that redirect leads to the provider's site.
const helmet = {
  contentSecurityPolicy: { directives: { formAction: ["'self'", 'https:'], upgradeInsecureRequests: null } },
};

const routeOptions = {
  page: { helmet, schema: { summary: 'The pay page of an invoice, as HTML', params, querystring } },
  checkout: { helmet, schema: { summary: 'Redirect to a card checkout for the amount due', params } },
};

const unknownLinkPage = buildMessagePage(
  'We can’t find that invoice',
  'Check that you have the whole link, or ask your dog walker to send it again.',
);

async function findByToken({ database }: ServerDependencies, token: string): Promise<InvoiceContext | null> {
  if (!payTokenSchema.safeParse(token).success) return null;
  return findInvoiceContext(database, eq(extractPayToken(invoices.payLinkUrl), token));
}

function hasCardButton({ paymentProvider }: ServerDependencies, context: InvoiceContext): boolean {
  return paymentProvider !== null && context.isPayableByCard;
}

async function createCheckoutUrl(
  dependencies: ServerDependencies,
  { invoice, walker }: InvoiceContext,
): Promise<string> {
  const account = await findPaymentAccount(dependencies.database, walker.id);
  if (!account) throw new Error(`Walker ${walker.id} has acceptsCardPayments without a payment account`);
  return getPaymentProvider(dependencies).createPayLink({
    invoice,
    providerAccountId: account.providerAccountId,
    successUrl: `${invoice.payLinkUrl}?checkout=completed`,
    cancelUrl: `${invoice.payLinkUrl}?checkout=cancelled`,
  });
}

export function registerPayPageRoutes(server: Server, dependencies: ServerDependencies): void {
  const limiter = createRateLimiter(dependencies, { name: 'checkoutsByInvoice', maxCount: 20, windowMs: HOUR_MS });

  function sendPayPage(reply: FastifyReply, context: InvoiceContext, checkoutResult?: CheckoutResult): FastifyReply {
    return sendPage(
      reply,
      buildPayPage({
        invoice: context.invoice,
        hasCardButton: hasCardButton(dependencies, context),
        checkoutResult,
        currentDate: getLondonDate(dependencies.clock.getTime()),
      }),
    );
  }

  server.get('/pay/:token', routeOptions.page, async (request, reply) => {
    const context = await findByToken(dependencies, request.params.token);
    if (!context) return sendPage(reply.status(404), unknownLinkPage);
    return sendPayPage(reply, context, request.query.checkout);
  });

  server.post('/pay/:token', routeOptions.checkout, async (request, reply) => {
    const { token } = request.params;
    const context = await findByToken(dependencies, token);
    if (!context) return sendPage(reply.status(404), unknownLinkPage);
    if (!hasCardButton(dependencies, context)) return reply.redirect(`/pay/${token}`, 303);
    try {
      await limiter.countRequest(token);
      return reply.redirect(await createCheckoutUrl(dependencies, context), 303);
    } catch (error) {
      request.log.warn({ err: error, invoiceId: context.invoice.id }, 'Checkout was not created');
      return sendPayPage(reply.status(error instanceof HttpError ? error.statusCode : 502), context, 'failed');
    }
  });
}
