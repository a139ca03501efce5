import { sumAmountsPence } from '@dog-walker/domain/billing/calculateCharges.ts';
import { formatPence } from '@dog-walker/domain/money.ts';
import { formatCount } from '@dog-walker/domain/text.ts';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button.tsx';
import { createInvoices } from '../../data/invoices/createInvoices.ts';
import type { ClientAmount } from '../../data/ledger/clientAmounts.ts';
import { useOverlays, useRuntime } from '../../hooks/AppContext.ts';
import { useAction } from '../../hooks/useAction.ts';

export function InvoiceAllButton({
  totals,
  onInvoiced,
}: {
  totals: readonly ClientAmount[];
  onInvoiced?: () => void;
}): ReactNode {
  const { runCommand } = useRuntime();
  const { showToast } = useOverlays();
  const invoicing = useAction(async () => {
    const newInvoices = await runCommand(createInvoices);
    showToast({ message: `${formatCount(newInvoices.length, 'invoice')} drafted` });
    onInvoiced?.();
  });
  return <Button label={`Invoice all · ${formatPence(sumAmountsPence(totals))}`} onPress={invoicing.run} />;
}
