import { addDays } from '@dog-walker/domain/time/calendarDate.ts';
import { getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import { createNodeDevice } from '@dog-walker/fakes/createNodeDevice.ts';
import { createAppRuntime, type AppRuntime } from '@dog-walker/mobile/data/createAppRuntime.ts';
import { signIn } from '@dog-walker/mobile/data/session/signIn.ts';
import { signOut } from '@dog-walker/mobile/data/session/signOut.ts';
import { completeBusinessSetup } from '@dog-walker/mobile/data/walker/walkerCommands.ts';
import { getWalker } from '@dog-walker/mobile/data/walker/walkerQueries.ts';
import { createSignInCode } from '../createSignInCode.ts';
import type { DevServer } from '../startDevServer.ts';
import { DEMO_EMAIL, demoBusiness } from './demoBusiness.ts';
import { seedAutopilot } from './seedAutopilot.ts';
import { seedBillingHistory } from './seedBillingHistory.ts';
import { seedClients } from './seedClients.ts';
import { seedSchedule } from './seedSchedule.ts';

const HISTORY_DAYS = 28;

async function syncOrThrow(runtime: AppRuntime): Promise<void> {
  if (!(await runtime.syncEngine.runSync())) throw new Error('The device that seeds the demo account failed to sync');
}

/** Creates the demo business, unless it exists, by running the app's own commands on a device in Node. */
export async function seedDemoAccount(devServer: DevServer): Promise<void> {
  const { url, dependencies } = devServer;
  const { services, clock } = createNodeDevice(url, dependencies.clock.getTime());
  const runtime = createAppRuntime(services);
  await signIn(runtime, DEMO_EMAIL, await createSignInCode(dependencies, DEMO_EMAIL));
  await syncOrThrow(runtime);

  if ((await runtime.database.read(getWalker)).setupCompletedAt === null) {
    const currentDate = getLondonDate(clock.getTime());
    await runtime.runCommand(completeBusinessSetup, demoBusiness);
    await seedClients(runtime);
    await seedSchedule(runtime, addDays(currentDate, -HISTORY_DAYS), currentDate);
    await seedBillingHistory(runtime, clock);
    await syncOrThrow(runtime);
    await seedAutopilot(runtime, devServer);
    await syncOrThrow(runtime);
  }
  await signOut(runtime);
}
