import type { EntityName, EntityRow } from '@dog-walker/domain/model/entities.ts';
import { lowerCase } from 'es-toolkit';
import type { Reader } from '../database/Database.ts';
import { findRow } from '../database/readRows.ts';
import { CommandError } from './CommandError.ts';

export function createMissingRowError(entity: EntityName): CommandError {
  return new CommandError(`This ${lowerCase(entity)} was removed, perhaps on another of your devices.`);
}

/** The row that a command acts on. Throws a CommandError if it has been deleted since the screen read it. */
export async function getRow<Name extends EntityName>(
  reader: Reader,
  entity: Name,
  id: string,
): Promise<EntityRow<Name>> {
  const row = await findRow(reader, entity, id);
  if (!row) throw createMissingRowError(entity);
  return row;
}
