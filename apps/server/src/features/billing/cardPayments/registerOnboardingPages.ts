import type { OnboardingUrls } from '../../../adapters/PaymentProvider.ts';
import type { Server } from '../../../http/Server.ts';
import { buildMessagePage, sendPage } from '../../../pages/sendPage.ts';

const RETURN_PATH = '/card-setup/finished';
const EXPIRED_PATH = '/card-setup/expired';

export function getOnboardingUrls(publicUrl: string): OnboardingUrls {
  return { returnUrl: publicUrl + RETURN_PATH, expiredUrl: publicUrl + EXPIRED_PATH };
}

/** The pages that the provider opens when the walker leaves its onboarding. */
export function registerOnboardingPages(server: Server): void {
  server.get(RETURN_PATH, { schema: { hide: true } }, (_request, reply) =>
    sendPage(
      reply,
      buildMessagePage(
        'Now go back to the app',
        'It will show whether card payments are ready. You can close this page.',
      ),
    ),
  );
  server.get(EXPIRED_PATH, { schema: { hide: true } }, (_request, reply) =>
    sendPage(
      reply,
      buildMessagePage('This link has expired', 'Go back to the app and tap Continue with Stripe to carry on.'),
    ),
  );
}
