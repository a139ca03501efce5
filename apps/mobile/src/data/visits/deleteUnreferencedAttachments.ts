import type { Visit } from '@dog-walker/domain/model/visit.ts';
import { and, isNull, or } from 'drizzle-orm';
import { compact, difference, uniq } from 'es-toolkit';
import { isOneOf } from '../../database/conditions.ts';
import { routes, visits } from '../../database/tables/visit.ts';
import type { CommandContext } from '../executeCommand.ts';

/**
 * Deletes the routes and photos of `formerVisits` that no visit references any longer. Call it after those visits
 * have been changed or deleted. Only the visits of one group can share an attachment.
 */
export async function deleteUnreferencedAttachments(
  context: CommandContext,
  formerVisits: readonly Visit[],
): Promise<void> {
  const { transaction, writer, currentTime } = context;
  const visitIds = formerVisits.map((visit) => visit.id);
  const groupIds = compact(formerVisits.map((visit) => visit.groupId));
  const remainingVisits = await transaction
    .select()
    .from(visits)
    .where(and(or(isOneOf(visits.id, visitIds), isOneOf(visits.groupId, groupIds)), isNull(visits.deletedAt)));
  const listUnreferencedIds = (getIds: (visit: Visit) => string[]): string[] =>
    difference(uniq(formerVisits.flatMap(getIds)), remainingVisits.flatMap(getIds));

  const photoIds = listUnreferencedIds((visit) => visit.photoIds);
  await writer.deleteRows(
    'photo',
    photoIds.map((id) => ({ id })),
  );

  // A soft-deleted row keeps its values, and a route reveals where clients live.
  const routeIds = listUnreferencedIds((visit) => compact([visit.routeId]));
  const storedRoutes = await transaction.select({ id: routes.id }).from(routes).where(isOneOf(routes.id, routeIds));
  await writer.updateRows(
    'route',
    storedRoutes.map(({ id }) => ({ id, pointCount: 0, encodedPoints: '', deletedAt: currentTime })),
  );
}
