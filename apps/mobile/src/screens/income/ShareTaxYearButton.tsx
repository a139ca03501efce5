import { formatTaxYear, type TaxYear } from '@dog-walker/domain/income/taxYear.ts';
import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import Banknote from 'lucide-react-native/icons/banknote';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { ActionSheet } from '../../components/ActionSheet.tsx';
import { Button } from '../../components/Button.tsx';
import { buildTaxYearInvoicesFile, buildTaxYearPaymentsFile } from '../../data/export/taxYearFiles.ts';
import type { Reader } from '../../database/Database.ts';
import { useRuntime, useServices } from '../../hooks/AppContext.ts';
import { useAction } from '../../hooks/useAction.ts';
import type { SharedFile } from '../../services/Sharing.ts';

export function ShareTaxYearButton({ taxYear, currentDate }: { taxYear: TaxYear; currentDate: IsoDate }): ReactNode {
  const { database } = useRuntime();
  const { sharing } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const fileShare = useAction(async (buildFile: (reader: Reader) => Promise<SharedFile>) =>
    sharing.shareFile(await database.read(buildFile)),
  );

  return (
    <>
      <Button
        label="Share with your accountant"
        icon={Share}
        onPress={() => setIsSheetOpen(true)}
        isPending={fileShare.isPending}
      />
      {isSheetOpen && (
        <ActionSheet
          title={`Share ${formatTaxYear(taxYear)}`}
          onDismiss={() => setIsSheetOpen(false)}
          actions={[
            {
              title: 'Payments',
              subtitle: 'Money received and refunded, as CSV',
              icon: Banknote,
              onPress: () => fileShare.run((reader) => buildTaxYearPaymentsFile(reader, taxYear)),
            },
            {
              title: 'Invoices',
              subtitle: 'Every invoice you issued, as CSV',
              icon: FileText,
              onPress: () => fileShare.run((reader) => buildTaxYearInvoicesFile(reader, taxYear, currentDate)),
            },
          ]}
        />
      )}
    </>
  );
}
