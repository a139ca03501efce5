import { and, isNull, sql } from 'drizzle-orm';
import { matchesIfSet } from '../../database/conditions.ts';
import type { Reader } from '../../database/Database.ts';
import { ledgerEntries, payments } from '../../database/tables/billing.ts';

/** The total of `table` by client id, for all clients or for `clientId`. */
export async function sumAmountsByClient(
  reader: Reader,
  table: typeof ledgerEntries | typeof payments,
  clientId?: string,
): Promise<Map<string, number>> {
  const rows = await reader
    .select({ clientId: table.clientId, totalPence: sql<number>`sum(${table.amountPence})` })
    .from(table)
    .where(and(isNull(table.deletedAt), matchesIfSet(table.clientId, clientId)))
    .groupBy(table.clientId);
  return new Map(rows.map((row) => [row.clientId, row.totalPence]));
}

/** Entries minus payments by client id, for all clients or for `clientId`. A negative balance is credit. */
export async function getBalancesPence(reader: Reader, clientId?: string): Promise<Map<string, number>> {
  const balancesPence = await sumAmountsByClient(reader, ledgerEntries, clientId);
  for (const [payerId, paidPence] of await sumAmountsByClient(reader, payments, clientId)) {
    balancesPence.set(payerId, (balancesPence.get(payerId) ?? 0) - paidPence);
  }
  return balancesPence;
}
