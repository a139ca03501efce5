import type { PriceListItemDetails } from '@dog-walker/domain/forms/priceListForm.ts';
import type { CommandContext } from '../executeCommand.ts';
import { getRow } from '../getRow.ts';

/** Returns the id of the new item. */
export async function createPriceListItem(context: CommandContext, details: PriceListItemDetails): Promise<string> {
  context.describeChange(`Added to your prices: ${details.name}`);
  const id = context.createId();
  await context.writer.createRows('priceListItem', [{ ...details, id }]);
  return id;
}

export async function updatePriceListItem(
  context: CommandContext,
  id: string,
  changes: Partial<PriceListItemDetails>,
): Promise<void> {
  const item = await getRow(context.transaction, 'priceListItem', id);
  context.describeChange(`Price changed: ${item.name}`);
  await context.writer.updateRows('priceListItem', [{ ...changes, id }]);
}

export async function deletePriceListItem(context: CommandContext, id: string): Promise<void> {
  const item = await getRow(context.transaction, 'priceListItem', id);
  context.describeChange(`Removed from your prices: ${item.name}`);
  await context.writer.deleteRows('priceListItem', [item]);
}
