import { createInvoices } from '../data/invoices/createInvoices.ts';
import { useRuntime } from './AppContext.ts';
import { useAction, type Action } from './useAction.ts';
import { useStackNavigation } from './useStackNavigation.ts';

/** Drafts an invoice for one client and opens it. */
export function useInvoiceClient(clientId: string): Action {
  const navigation = useStackNavigation();
  const { runCommand } = useRuntime();
  return useAction(async () => {
    const [invoice] = await runCommand(createInvoices, clientId);
    if (invoice) navigation.navigate('InvoiceDetail', { invoiceId: invoice.id });
  });
}
