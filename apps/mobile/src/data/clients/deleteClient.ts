import { listFutureBookingRows } from '../bookings/bookingRows.ts';
import { endSegments, listClientSegments } from '../bookings/seriesSegments.ts';
import type { CommandContext } from '../executeCommand.ts';
import { getRow } from '../getRow.ts';

/** Soft-deletes the client and cancels its future bookings. Its visits, ledger entries and invoices remain. */
export async function deleteClient(context: CommandContext, clientId: string): Promise<void> {
  const { transaction, writer, currentDate, currentTime } = context;
  const client = await getRow(transaction, 'client', clientId);
  context.describeChange(`Client deleted: ${client.name}`);

  const futureBookings = await listFutureBookingRows(transaction, clientId, currentTime);
  await writer.updateRows(
    'booking',
    futureBookings.map(({ id }) => ({ id, status: 'cancelled' })),
  );
  await endSegments(context, await listClientSegments(transaction, clientId), currentDate);
  await writer.deleteRows('client', [client]);
}
