import { startAutopilotJobs } from '../features/autopilot/startAutopilotJobs.ts';
import { startBillingJobs } from '../features/billing/startBillingJobs.ts';
import type { ServerDependencies } from '../ServerDependencies.ts';

export async function startJobs(dependencies: ServerDependencies): Promise<void> {
  await startBillingJobs(dependencies);
  await startAutopilotJobs(dependencies);
}
