import { paymentMethodLabels } from '@dog-walker/domain/income/paymentMethodLabels.ts';
import { formatPence } from '@dog-walker/domain/money.ts';
import Banknote from 'lucide-react-native/icons/banknote';
import Landmark from 'lucide-react-native/icons/landmark';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { ActionSheet } from '../../components/ActionSheet.tsx';
import type { ManualMethod } from '../../data/payments/markInvoicePaid.ts';

interface Props {
  amountDuePence: number;
  onMarkPaid: (method: ManualMethod) => void;
  onOpenEditor: () => void;
  onDismiss: () => void;
}

export function MarkPaidSheet({ amountDuePence, onMarkPaid, onOpenEditor, onDismiss }: Props): ReactNode {
  const subtitle = `${formatPence(amountDuePence)} today`;
  return (
    <ActionSheet
      title="How did they pay?"
      onDismiss={onDismiss}
      actions={[
        {
          title: paymentMethodLabels.bankTransfer,
          subtitle,
          icon: Landmark,
          onPress: () => onMarkPaid('bankTransfer'),
        },
        { title: paymentMethodLabels.cash, subtitle, icon: Banknote, onPress: () => onMarkPaid('cash') },
        {
          title: 'Another amount or date',
          subtitle: 'Such as a part payment',
          icon: PencilLine,
          tone: 'neutral',
          onPress: onOpenEditor,
        },
      ]}
    />
  );
}
