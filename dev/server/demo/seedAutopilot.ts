import { getBookingPagePath } from '@dog-walker/domain/api/bookingSlug.ts';
import { addDays, getWeekStartDate } from '@dog-walker/domain/time/calendarDate.ts';
import { getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import { createNodeDevice } from '@dog-walker/fakes/createNodeDevice.ts';
import { updateBookingPage } from '@dog-walker/mobile/data/autopilot/bookingPageCommands.ts';
import { claimBookingSlug } from '@dog-walker/mobile/data/autopilot/bookingSlug.ts';
import type { AppRuntime } from '@dog-walker/mobile/data/createAppRuntime.ts';
import { getWalker } from '@dog-walker/mobile/data/walker/walkerQueries.ts';
import type { DevServer } from '../startDevServer.ts';

const DEMO_SLUG = 'muddy-paws';

/** Subscribes the demo account, publishes its booking page and submits one request on it. */
export async function seedAutopilot(runtime: AppRuntime, { url, dependencies }: DevServer): Promise<void> {
  const currentTime = dependencies.clock.getTime();
  const walker = await runtime.database.read(getWalker);
  await createNodeDevice(url, currentTime).services.createSubscriptionService(runtime.apiClient).purchase(walker.id);
  await runtime.runCommand(updateBookingPage, {
    isBookingPageEnabled: true,
    bookingPageIntroduction: 'Dog walks and home boarding in BS6 and BS7.',
    boardingLicenceNumber: 'AB/0421',
    offersWalksDuringSits: true,
  });
  await claimBookingSlug(runtime, DEMO_SLUG);

  // The demo schedule is free at 14:30 on every Thursday.
  const nextThursday = addDays(getWeekStartDate(addDays(getLondonDate(currentTime), 4)), 3);
  const response = await fetch(`${url}${getBookingPagePath(DEMO_SLUG)}/request`, {
    method: 'POST',
    body: new URLSearchParams({
      start: `${nextThursday}T14:30`,
      name: 'Nina Foster',
      email: 'nina@example.com',
      phone: '07700 900110',
      addressText: '12 Berkeley Road, Bristol BS7 8HF',
      dogNames: 'Bertie',
      notes: 'Bertie is a two-year-old cockapoo. He’s good with other dogs and mad about tennis balls.',
    }),
  });
  if (!response.ok) throw new Error(`The demo booking request received status ${response.status}`);
}
