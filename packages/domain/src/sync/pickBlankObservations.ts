import { isEqual, pickBy } from 'es-toolkit';
import type { EntityName } from '../model/entities.ts';
import type { FieldValues } from './syncOp.ts';

/** What a visit that is logged "as booked" has in place of a route, notes and ticks. */
const blankObservations: Partial<Record<EntityName, FieldValues>> = {
  visit: { distanceM: 0 },
  dogNote: { text: '', hasUrinated: false, hasDefecated: false, wasGivenWater: false, wasFed: false },
};

/**
 * The fields that a create leaves blank. They are merged at time zero, so that they never clear what another device
 * recorded for the same visit. Empty for an update, which clears a field on purpose.
 */
export function pickBlankObservations(entity: EntityName, changes: FieldValues): FieldValues {
  if (changes.deletedAt !== null) return {};
  return pickBy(blankObservations[entity] ?? {}, (blankValue, field) => isEqual(changes[field], blankValue));
}
