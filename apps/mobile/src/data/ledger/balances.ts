import { and, eq, isNull, sql, type Column, type SQL } from 'drizzle-orm';
import { matchesIfSet } from '../../database/conditions.ts';
import type { Reader } from '../../database/Database.ts';
import { ledgerEntries, payments } from '../../database/tables/billing.ts';
import { clients } from '../../database/tables/client.ts';

/** A subquery for the total of `table` for the client in `clientIdColumn` of the outer query. */
export function selectClientTotalPence(
  reader: Reader,
  table: typeof ledgerEntries | typeof payments,
  clientIdColumn: Column,
): SQL<number> {
  const subquery = reader
    .select({ totalPence: sql`coalesce(sum(${table.amountPence}), 0)` })
    .from(table)
    .where(and(eq(table.clientId, clientIdColumn), isNull(table.deletedAt)));
  return sql`${subquery}`;
}

/** Entries minus payments by client id, for all clients or for `clientId`. A negative balance is credit. */
export async function getBalancesPence(reader: Reader, clientId?: string): Promise<Map<string, number>> {
  const chargedPence = selectClientTotalPence(reader, ledgerEntries, clients.id);
  const paidPence = selectClientTotalPence(reader, payments, clients.id);
  const rows = await reader
    .select({ id: clients.id, balancePence: sql<number>`${chargedPence} - ${paidPence}` })
    .from(clients)
    .where(matchesIfSet(clients.id, clientId));
  return new Map(rows.map((row) => [row.id, row.balancePence]));
}
