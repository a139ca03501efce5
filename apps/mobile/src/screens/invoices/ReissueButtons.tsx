import type { ReactNode } from 'react';
import { Button } from '../../components/Button.tsx';
import { ButtonRow } from '../../components/ButtonRow.tsx';
import { useInvoiceClient } from '../../hooks/useInvoiceClient.ts';

/** The next steps for a void invoice whose entries have not been invoiced again. */
export function ReissueButtons({
  clientId,
  onOpenStatement,
}: {
  clientId: string;
  onOpenStatement: () => void;
}): ReactNode {
  const invoicing = useInvoiceClient(clientId);
  return (
    <ButtonRow>
      <Button label="Edit charges" variant="tonal" onPress={onOpenStatement} />
      <Button label="Invoice again" onPress={invoicing.run} />
    </ButtonRow>
  );
}
