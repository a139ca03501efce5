import { html, type Html } from '@dog-walker/design/html.ts';
import { formatPence } from '@dog-walker/domain/money.ts';
import type { PayLinkRequest } from '@dog-walker/server/adapters/PaymentProvider.ts';
import { getOnboardingUrls } from '@dog-walker/server/features/billing/cardPayments/registerOnboardingPages.ts';
import type { Server } from '@dog-walker/server/http/Server.ts';
import { buildMessagePage, sendPage, type Page } from '@dog-walker/server/pages/sendPage.ts';
import type { ServerDependencies } from '@dog-walker/server/ServerDependencies.ts';

interface FakeProviderActions {
  checkouts: ReadonlyMap<string, PayLinkRequest>;
  completeOnboarding(providerAccountId: string): Promise<void>;
  completePayment(checkoutId: string): Promise<void>;
}

interface IdRoute {
  Params: { id: string };
}

const routeOptions = { schema: { hide: true } };
const expiredCheckoutPage = buildMessagePage('This test checkout has expired', 'Open the invoice’s link again.');

function buildActionPage(title: string, buttonLabel: string, link?: Html): Page {
  return {
    title,
    body: html`<main>
      <h1>${title}</h1>
      <p class="notice">This page stands in for Stripe during development. No money moves.</p>
      <form method="post"><button class="button">${buttonLabel}</button></form>
      ${link}
    </main>`,
  };
}

/** The pages that a real provider would host. */
export function registerFakePaymentPages(
  server: Server,
  dependencies: ServerDependencies,
  provider: FakeProviderActions,
): void {
  server.get('/dev/onboarding/:id', routeOptions, (_request, reply) =>
    sendPage(reply, buildActionPage('Test onboarding', 'Finish setting up')),
  );
  server.post<IdRoute>('/dev/onboarding/:id', routeOptions, async (request, reply) => {
    await provider.completeOnboarding(request.params.id);
    return reply.redirect(getOnboardingUrls(dependencies.publicUrl).returnUrl, 303);
  });

  server.get<IdRoute>('/dev/checkout/:id', routeOptions, (request, reply) => {
    const checkout = provider.checkouts.get(request.params.id);
    if (!checkout) return sendPage(reply.status(404), expiredCheckoutPage);
    const buttonLabel = `Pay ${formatPence(checkout.invoice.amountDuePence)}`;
    return sendPage(
      reply,
      buildActionPage('Test checkout', buttonLabel, html`<a href=${checkout.cancelUrl}>Cancel</a>`),
    );
  });
  server.post<IdRoute>('/dev/checkout/:id', routeOptions, async (request, reply) => {
    const checkout = provider.checkouts.get(request.params.id);
    if (!checkout) return sendPage(reply.status(404), expiredCheckoutPage);
    await provider.completePayment(request.params.id);
    return reply.redirect(checkout.successUrl, 303);
  });
}
