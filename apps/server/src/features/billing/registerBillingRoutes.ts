import type { Server } from '../../http/Server.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import { registerPrivateRoutes } from '../auth/registerPrivateRoutes.ts';
import { registerOnboardingPages } from './cardPayments/registerOnboardingPages.ts';
import { registerPaymentAccountRoutes } from './cardPayments/registerPaymentAccountRoutes.ts';
import { registerPaymentCallbackRoute } from './cardPayments/registerPaymentCallbackRoute.ts';
import { registerInvoiceEmailRoute } from './emails/registerInvoiceEmailRoute.ts';
import { registerPayPageRoutes } from './payPage/registerPayPageRoutes.ts';

export function registerBillingRoutes(server: Server, dependencies: ServerDependencies): void {
  registerPayPageRoutes(server, dependencies);
  registerPaymentCallbackRoute(server, dependencies);
  registerOnboardingPages(server);
  registerPrivateRoutes(server, dependencies, [registerInvoiceEmailRoute, registerPaymentAccountRoutes]);
}
