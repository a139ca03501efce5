import { startBillingJobs } from '../features/billing/startBillingJobs.ts';
import { startSubscriptionJobs } from '../features/subscriptions/startSubscriptionJobs.ts';
import type { ServerDependencies } from '../ServerDependencies.ts';

export async function startJobs(dependencies: ServerDependencies): Promise<void> {
  await startBillingJobs(dependencies);
  await startSubscriptionJobs(dependencies);
}
