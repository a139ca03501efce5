import type { Server } from '../../http/Server.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import { registerPrivateRoutes } from '../auth/registerPrivateRoutes.ts';
import { registerBookingPageRoutes } from '../bookingPage/registerBookingPageRoutes.ts';
import { registerSlugRoutes } from '../bookingPage/registerSlugRoutes.ts';
import { registerCalendarFeedRoutes } from '../calendarFeed/registerCalendarFeedRoutes.ts';
import { registerSubscriptionRoutes } from '../subscriptions/registerSubscriptionRoutes.ts';

export function registerAutopilotRoutes(server: Server, dependencies: ServerDependencies): void {
  registerBookingPageRoutes(server, dependencies);
  registerCalendarFeedRoutes(server, dependencies);
  registerPrivateRoutes(server, dependencies, [registerSubscriptionRoutes, registerSlugRoutes]);
}
