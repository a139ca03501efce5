import { eq } from 'drizzle-orm';
import { isOneOf } from '../../database/conditions.ts';
import { syncedTables } from '../../database/syncedTables.ts';
import { dogs } from '../../database/tables/client.ts';
import { dogNotes, visits } from '../../database/tables/visit.ts';
import type { RowChanges } from '../../sync/SyncedWriter.ts';
import { defaultDogFields, replaceDogPhoto } from '../dogs/dogCommands.ts';
import type { CommandContext } from '../executeCommand.ts';
import { deleteDogNotes } from '../visits/dogNotes.ts';
import { eraseUnloggedVisits } from '../visits/eraseUnloggedVisits.ts';
import { deleteVisitPhotos } from '../visits/visitPhotos.ts';
import { deleteUnreferencedRoutes } from '../visits/visitRoutes.ts';

type ClientEntity = 'emergencyContact' | 'dog' | 'series' | 'booking' | 'visit';

const ERASED_NAME = 'Erased';

/** Includes deleted rows, because a soft-deleted row keeps its values. */
async function overwriteClientRows<Name extends ClientEntity>(
  { transaction, writer }: CommandContext,
  entity: Name,
  clientId: string,
  buildChanges: (id: string) => RowChanges<Name>,
): Promise<void> {
  const table: (typeof syncedTables)[ClientEntity] = syncedTables[entity];
  const rows = await transaction.select({ id: table.id }).from(table).where(eq(table.clientId, clientId));
  await writer.updateRows(
    entity,
    rows.map((row) => buildChanges(row.id)),
  );
}

async function eraseDogs(context: CommandContext, clientId: string): Promise<void> {
  for (const dog of await context.transaction.select().from(dogs).where(eq(dogs.clientId, clientId))) {
    await replaceDogPhoto(context, dog.photoUri, null);
  }
  await overwriteClientRows(context, 'dog', clientId, (id) => ({
    ...defaultDogFields,
    id,
    name: ERASED_NAME,
    deletedAt: context.currentTime,
  }));
}

async function eraseVisits(context: CommandContext, clientId: string): Promise<void> {
  const { transaction } = context;
  const clientVisits = await transaction.select().from(visits).where(eq(visits.clientId, clientId));
  const visitIds = clientVisits.map((visit) => visit.id);
  const notes = await transaction.select({ id: dogNotes.id }).from(dogNotes).where(isOneOf(dogNotes.visitId, visitIds));

  await deleteDogNotes(context, notes);
  await overwriteClientRows(context, 'visit', clientId, (id) => ({ id, routeId: null, reportToken: null }));
  await deleteVisitPhotos(context, visitIds);
  await deleteUnreferencedRoutes(context, clientVisits);
}

/** Overwrites the personal data of a deleted client. The name, ledger entries, invoices and payments are kept as accounts. */
export async function eraseClientData(context: CommandContext, clientId: string): Promise<void> {
  const { writer, currentTime } = context;
  context.describeChange('A client’s personal data erased');
  await writer.updateRows('client', [
    {
      id: clientId,
      email: null,
      phone: null,
      addressText: '',
      entryInstructions: null,
      vetName: null,
      vetPhone: null,
      erasedAt: currentTime,
    },
  ]);
  await overwriteClientRows(context, 'emergencyContact', clientId, (id) => ({
    id,
    name: ERASED_NAME,
    phone: null,
    relation: '',
    deletedAt: currentTime,
  }));
  await overwriteClientRows(context, 'series', clientId, (id) => ({ id, notes: '' }));
  await overwriteClientRows(context, 'booking', clientId, (id) => ({ id, notes: '', requester: null }));
  await eraseDogs(context, clientId);
  await eraseVisits(context, clientId);
  await eraseUnloggedVisits(context, clientId);
}
