import { deriveVisitId } from '@dog-walker/domain/ids.ts';
import { formatCount } from '@dog-walker/domain/text.ts';
import { getBookingKey, type BookingDetails } from '../data/bookings/bookingDetails.ts';
import { logBookedVisits } from '../data/visits/logBookedVisits.ts';
import { readDrafts } from '../data/visits/storedDrafts.ts';
import { useOverlays, useRuntime } from './AppContext.ts';
import { useAction, type Action } from './useAction.ts';
import { useUndoableCommand } from './useUndoableCommand.ts';

/** Logs bookings without opening the Visit log. */
export function useLogAsBooked(): Action<[bookings: readonly BookingDetails[]]> {
  const { database, runCommand } = useRuntime();
  const { showToast } = useOverlays();
  const runUndoableCommand = useUndoableCommand();
  return useAction(async (bookings: readonly BookingDetails[]) => {
    const keys = bookings.map(getBookingKey);
    const message = `${formatCount(keys.length, 'visit')} logged`;
    const visitIds = keys.map((key) => deriveVisitId(key.id));
    const drafts = await database.read((reader) => readDrafts(reader, visitIds));
    if (drafts.length === 0) return runUndoableCommand(message, logBookedVisits, keys);
    // Undo restores no drafts, so it would lose their notes and photos.
    await runCommand(logBookedVisits, keys);
    showToast({ message });
  });
}
