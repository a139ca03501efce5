import type { Invoice } from '@dog-walker/domain/model/billing.ts';
import { markInvoicePaid, type ManualMethod } from '../data/payments/markInvoicePaid.ts';
import { useServices } from './AppContext.ts';
import { useAction, type Action } from './useAction.ts';
import { useUndoableCommand } from './useUndoableCommand.ts';

type PayableInvoice = Pick<Invoice, 'id' | 'number'>;

/** Records the payment at once, and offers Undo. */
export function useMarkInvoicePaid(): Action<[invoice: PayableInvoice, method?: ManualMethod]> {
  const { haptics } = useServices();
  const runUndoableCommand = useUndoableCommand();
  return useAction(async ({ id, number }: PayableInvoice, method?: ManualMethod) => {
    await runUndoableCommand(`${number} marked paid`, markInvoicePaid, id, method);
    haptics.playSuccess();
  });
}
