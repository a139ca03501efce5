import type { IncomingHttpHeaders } from 'node:http';
import type { PaymentProvider, ProviderEvent } from '../../../adapters/PaymentProvider.ts';
import { HttpError } from '../../../http/HttpError.ts';
import type { Server } from '../../../http/Server.ts';
import type { ServerDependencies } from '../../../ServerDependencies.ts';
import { handleProviderEvent } from './handleProviderEvent.ts';
import { getPaymentProvider } from './paymentAccounts.ts';

export const PAYMENT_CALLBACK_PATH = '/webhooks/payments';

const schema = { summary: 'Receive a signed event from the payment provider. Repeating an event is harmless.' };

function parseEvent(provider: PaymentProvider, body: Buffer, headers: IncomingHttpHeaders): ProviderEvent | null {
  try {
    return provider.parseCallback(body, headers);
  } catch {
    throw new HttpError('invalid_request', 'The signature is missing, expired or does not match the body');
  }
}

export function registerPaymentCallbackRoute(server: Server, dependencies: ServerDependencies): void {
  server.register(async (scope) => {
    // The signature covers the exact bytes, so this scope leaves JSON unparsed.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
    scope.post<{ Body: Buffer }>(PAYMENT_CALLBACK_PATH, { schema }, async ({ body, headers }) => {
      const event = parseEvent(getPaymentProvider(dependencies), body, headers);
      if (event) await handleProviderEvent(dependencies, event);
      return {};
    });
  });
}
