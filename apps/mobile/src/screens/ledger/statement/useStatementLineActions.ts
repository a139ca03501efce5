import { compact } from 'es-toolkit';
import FileText from 'lucide-react-native/icons/file-text';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { SheetAction } from '../../../components/ActionSheet.tsx';
import { preventLineBreaks } from '../../../components/billing/preventLineBreaks.ts';
import type { StatementLine } from '../../../data/ledger/findStatement.ts';
import { deleteManualEntry } from '../../../data/ledger/manualEntryCommands.ts';
import { deletePayment } from '../../../data/payments/paymentCommands.ts';
import { useAction } from '../../../hooks/useAction.ts';
import { useStackNavigation } from '../../../hooks/useStackNavigation.ts';
import { useUndoableCommand } from '../../../hooks/useUndoableCommand.ts';

/** A card payment belongs to the server, an invoiced entry to its invoice, and a walk or a sit to its visit. */
function isRemovable({ entity, kind, invoice, visitId }: StatementLine): boolean {
  if (entity === 'payment') return kind !== 'card';
  return !invoice && visitId === null;
}

/** Returns a function that lists what the walker can do with a line. */
export function useStatementLineActions(): (line: StatementLine) => SheetAction[] {
  const navigation = useStackNavigation();
  const runUndoableCommand = useUndoableCommand();
  const removal = useAction(({ id, entity }: StatementLine) =>
    runUndoableCommand('Removed from the statement', entity === 'payment' ? deletePayment : deleteManualEntry, id),
  );

  return (line) => {
    const { invoice, visitId } = line;
    return compact<SheetAction | false | undefined>([
      invoice && {
        title: `Open ${preventLineBreaks(invoice.number)}`,
        icon: FileText,
        onPress: () => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id }),
      },
      visitId !== null && {
        title: 'Open the visit',
        icon: PawPrint,
        onPress: () => navigation.navigate('VisitDetail', { visitId }),
      },
      isRemovable(line) && { title: 'Remove', icon: Trash2, tone: 'error', onPress: () => removal.run(line) },
    ]);
  };
}
