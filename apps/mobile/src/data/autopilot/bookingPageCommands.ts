import type { Walker } from '@dog-walker/domain/model/walker.ts';
import type { CommandContext } from '../executeCommand.ts';
import { updateWalker } from '../walker/walkerCommands.ts';

export type BookingPageSettings = Pick<
  Walker,
  | 'isBookingPageEnabled'
  | 'bookingPageIntroduction'
  | 'boardingLicenceNumber'
  | 'workingHours'
  | 'minimumNoticeHours'
  | 'offersSits'
  | 'offersWalksDuringSits'
  | 'offersGroupSpaces'
>;

export async function updateBookingPage(context: CommandContext, changes: Partial<BookingPageSettings>): Promise<void> {
  context.describeChange('Booking page changed');
  await updateWalker(context, changes);
}
