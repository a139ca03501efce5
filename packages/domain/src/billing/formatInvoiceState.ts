import { capitalize } from 'es-toolkit';
import type { InvoiceState } from './getInvoiceState.ts';
import type { SettledInvoice } from './settledInvoice.ts';

/** A write-off gives an invoice the state `paid`, but its label must not claim that money arrived. */
export function formatInvoiceState(
  state: InvoiceState,
  { totalPence, writtenOffPence }: Pick<SettledInvoice, 'totalPence' | 'writtenOffPence'>,
): string {
  if (state !== 'paid' || writtenOffPence === 0) return capitalize(state);
  return writtenOffPence < totalPence ? 'Part written off' : 'Written off';
}
