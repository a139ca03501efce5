import { z } from 'zod';
import { dogIdsSchema, idSchema } from '../model/fieldSchemas.ts';

export const unbookedVisitFormSchema = z.object({
  clientId: idSchema.nullable().pipe(z.string('Choose a client')),
  dogIds: dogIdsSchema.min(1, 'Choose at least one dog'),
});
