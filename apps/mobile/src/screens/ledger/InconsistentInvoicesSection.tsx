import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { IconTile } from '../../components/IconTile.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { RowGroup } from '../../components/RowGroup.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import type { Inconsistency, InconsistentInvoice } from '../../data/invoices/listInconsistentInvoices.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';

const descriptions: Record<Inconsistency, string> = {
  entryMismatch: 'No longer matches your visits',
  duplicatePayment: 'May have been paid twice',
};

export function InconsistentInvoicesSection({ invoices }: { invoices: readonly InconsistentInvoice[] }): ReactNode {
  const navigation = useStackNavigation();
  if (invoices.length === 0) return null;
  return (
    <>
      <SectionHeader title="Needs attention" />
      <RowGroup>
        {invoices.map(({ id, number, inconsistency }) => (
          <ListRow
            key={id}
            title={number}
            subtitle={descriptions[inconsistency]}
            leading={<IconTile icon={TriangleAlert} tone="error" />}
            onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
