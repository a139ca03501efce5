import type { VersionedRow } from '@dog-walker/domain/sync/mergeSyncOps.ts';
import { PAY_TOKEN_LENGTH } from '../../database/tables/billing.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';

/**
 * Gives an invoice row its `payLinkUrl`, and returns any other row unchanged. The token is an HMAC of the ids, so an
 * invoice that is pushed again after a restore gets the link that its client already has.
 */
export function addPayLink(
  { masterKey, publicUrl }: ServerDependencies,
  walkerId: string,
  row: VersionedRow,
): VersionedRow {
  if (row.entity !== 'invoice') return row;
  const payToken = masterKey.calculateDigest('payLink', walkerId, row.id).slice(0, PAY_TOKEN_LENGTH);
  return { ...row, fields: { ...row.fields, payLinkUrl: `${publicUrl}/pay/${payToken}` } };
}
