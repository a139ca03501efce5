import type { CommandContext } from '../executeCommand.ts';
import { getRow } from '../getRow.ts';

/** Gives the visit `newToken` unless it has a report token already. Returns the token that applies. */
export async function publishReport(context: CommandContext, visitId: string, newToken: string): Promise<string> {
  const reportToken = (await getRow(context.transaction, 'visit', visitId)).reportToken ?? newToken;
  context.describeChange('Walk report shared');
  await context.writer.updateRows('visit', [{ id: visitId, reportToken }]);
  return reportToken;
}

export async function withdrawReport(context: CommandContext, visitId: string): Promise<void> {
  context.describeChange('Walk report link withdrawn');
  await context.writer.updateRows('visit', [{ id: visitId, reportToken: null }]);
}
