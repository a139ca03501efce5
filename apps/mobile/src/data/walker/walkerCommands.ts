import type { BusinessDetails, BusinessSetup } from '@dog-walker/domain/forms/businessForm.ts';
import type { StandardRates } from '@dog-walker/domain/forms/priceListForm.ts';
import { deriveHalfHourItemId } from '@dog-walker/domain/ids.ts';
import type { Walker } from '@dog-walker/domain/model/walker.ts';
import type { WritableFields } from '@dog-walker/domain/sync/writableSchemas.ts';
import type { CommandContext } from '../executeCommand.ts';
import { getWalker } from './walkerQueries.ts';

export async function updateWalker(context: CommandContext, changes: Partial<WritableFields<'walker'>>): Promise<void> {
  const { id } = await getWalker(context.transaction);
  await context.writer.updateRows('walker', [{ id, ...changes }]);
}

export async function completeBusinessSetup(context: CommandContext, setup: BusinessSetup): Promise<void> {
  const { halfHourRatePence, ...details } = setup;
  context.describeChange('Business set up');
  await updateWalker(context, { ...details, setupCompletedAt: context.currentTime });
  if (halfHourRatePence === null) return;

  const walker = await getWalker(context.transaction);
  await context.writer.createRows('priceListItem', [
    {
      id: deriveHalfHourItemId(walker.id),
      name: '30 min walk',
      durationMin: 30,
      ratePence: halfHourRatePence,
      extraDogRatePence: null,
      isTracked: true,
    },
  ]);
}

export async function updateBusinessDetails(context: CommandContext, changes: Partial<BusinessDetails>): Promise<void> {
  context.describeChange('Business details changed');
  await updateWalker(context, changes);
}

export async function setAppearance(context: CommandContext, appearance: Walker['appearance']): Promise<void> {
  context.describeChange(`Appearance set to ${appearance}`);
  await updateWalker(context, { appearance });
}

export async function updateStandardRates(context: CommandContext, changes: Partial<StandardRates>): Promise<void> {
  context.describeChange('Standard rates changed');
  await updateWalker(context, changes);
}
