import { filterRoutePoints } from '@dog-walker/domain/route/filterRoutePoints.ts';
import { groupBookings, isTrackedWalk, type BookingGroup } from '@dog-walker/domain/schedule/groupBookings.ts';
import { MINUTE_MS, SECOND_MS } from '@dog-walker/domain/time/durations.ts';
import type { EpochMs } from '@dog-walker/domain/time/londonTime.ts';
import type { DogNoteFields } from '@dog-walker/domain/visits/VisitDraft.ts';
import { generateParkWalkFixes } from '@dog-walker/fakes/generateParkWalkFixes.ts';
import type { BookingDetails } from '@dog-walker/mobile/data/bookings/bookingDetails.ts';
import { listUnloggedBookings } from '@dog-walker/mobile/data/bookings/bookingQueries.ts';
import type { AppRuntime } from '@dog-walker/mobile/data/createAppRuntime.ts';
import type { CommandContext } from '@dog-walker/mobile/data/executeCommand.ts';
import { getBookedDrafts } from '@dog-walker/mobile/data/visits/newDrafts.ts';
import { saveVisits } from '@dog-walker/mobile/data/visits/saveVisits.ts';
import { demoClients } from './demoBusiness.ts';

const FIX_INTERVAL_MS = 15 * SECOND_MS;
const WALK_NOTES = [
  'Great recall by the pond. Towelled off and left with fresh water.',
  'Chased the ball until the very last minute.',
  'Walked nicely on the lead, even past the bin lorry.',
  '',
  'Made friends with a spaniel and found the only muddy puddle on the Downs.',
  'A bit slow to start, then full of beans. Asleep before I shut the door.',
  'Lots of sniffing in the long grass. Checked for ticks, all clear.',
];
const POP_IN_NOTES = [
  'Ate all of lunch, then ten minutes of tug in the garden.',
  'Dry bed again. Practised sit and wait.',
];

function buildNote(booking: BookingDetails, variant: number): DogNoteFields {
  const texts = isTrackedWalk(booking) ? WALK_NOTES : POP_IN_NOTES;
  return {
    text: texts[variant % texts.length] ?? '',
    hasUrinated: true,
    hasDefecated: variant % 4 !== 0,
    wasGivenWater: variant % 3 !== 0,
    wasFed: !isTrackedWalk(booking),
  };
}

async function logGroup(
  context: CommandContext,
  group: BookingGroup<BookingDetails>,
  groupIndex: number,
): Promise<void> {
  const [firstBooking] = group.bookings;
  const dogIds = group.bookings.flatMap((booking) => booking.dogIds);
  const delayMs = (groupIndex % 4) * MINUTE_MS;
  const actualInterval = { start: group.start + delayMs, end: group.end + delayMs + (groupIndex % 3) * MINUTE_MS };
  const drafts = (await getBookedDrafts(context.transaction, group.bookings)).map((draft) => ({
    ...draft,
    actualInterval,
    notesByDogId: Object.fromEntries(
      draft.plan.dogIds.map((dogId) => [dogId, buildNote(firstBooking, groupIndex + dogIds.indexOf(dogId))]),
    ),
  }));
  const fixes = isTrackedWalk(firstBooking) ? generateParkWalkFixes(actualInterval, FIX_INTERVAL_MS) : [];
  await saveVisits(context, drafts, filterRoutePoints(fixes));
}

/** Logs the bookings that ended by `endedBy`, apart from the latest pop-in, which stays under "Not logged yet". */
export async function seedVisits(runtime: AppRuntime, endedBy: EpochMs): Promise<void> {
  const bookings = await runtime.database.read((reader) => listUnloggedBookings(reader, endedBy));
  const unloggedBooking = bookings.findLast((booking) => booking.client.name === demoClients.ada.name);
  const groups = groupBookings(bookings.filter((booking) => booking !== unloggedBooking));
  for (const [groupIndex, group] of groups.entries()) await runtime.runCommand(logGroup, group, groupIndex);
}
