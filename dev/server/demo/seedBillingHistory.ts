import { DAY_MS } from '@dog-walker/domain/time/durations.ts';
import { FakeClock } from '@dog-walker/fakes/FakeClock.ts';
import type { AppRuntime } from '@dog-walker/mobile/data/createAppRuntime.ts';
import { createInvoices } from '@dog-walker/mobile/data/invoices/createInvoices.ts';
import { seedVisits } from './seedVisits.ts';

const INVOICE_RUN_AGES_IN_DAYS = [21, 7];

/** Replays the past weeks' visits and invoice runs, and leaves `clock` at the time that it had. */
export async function seedBillingHistory(runtime: AppRuntime, clock: FakeClock): Promise<void> {
  const currentTime = clock.getTime();
  for (const ageInDays of INVOICE_RUN_AGES_IN_DAYS) {
    clock.setTime(currentTime - ageInDays * DAY_MS);
    await seedVisits(runtime, clock.getTime());
    await runtime.runCommand(createInvoices);
  }
  clock.setTime(currentTime);
  await seedVisits(runtime, currentTime);
}
