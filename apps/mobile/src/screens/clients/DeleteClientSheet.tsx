import { formatPence } from '@dog-walker/domain/money.ts';
import { formatCount, getFirstName } from '@dog-walker/domain/text.ts';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button.tsx';
import { SwitchField } from '../../components/form/SwitchField.tsx';
import { Notice } from '../../components/Notice.tsx';
import { Sheet } from '../../components/Sheet.tsx';
import { Text } from '../../components/Text.tsx';
import { listUnloggedBookings } from '../../data/bookings/bookingQueries.ts';
import { deleteClient } from '../../data/clients/deleteClient.ts';
import { eraseClientData } from '../../data/clients/eraseClientData.ts';
import type { ClientDetail } from '../../data/clients/findClientDetail.ts';
import { useOverlays, useRuntime } from '../../hooks/AppContext.ts';
import { useAction } from '../../hooks/useAction.ts';
import { useCurrentTime } from '../../hooks/useCurrentTime.ts';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { ERASURE_DESCRIPTION } from './erasureDescription.ts';

function describeOpenAccount({ client, balancePence, uninvoicedPence }: ClientDetail): string | null {
  const firstName = getFirstName(client.name);
  const sentences = [];
  if (balancePence > 0) sentences.push(`${firstName} owes ${formatPence(balancePence)}.`);
  if (balancePence < 0) sentences.push(`${firstName} is ${formatPence(-balancePence)} in credit.`);
  if (uninvoicedPence > 0) sentences.push(`${formatPence(uninvoicedPence)} hasn’t been invoiced.`);
  return sentences.length > 0 ? `${sentences.join(' ')} That stays in your Ledger.` : null;
}

export function DeleteClientSheet({ detail, onDismiss }: { detail: ClientDetail; onDismiss: () => void }): ReactNode {
  const { client } = detail;
  const navigation = useStackNavigation();
  const { runCommand } = useRuntime();
  const { showToast } = useOverlays();
  const [shouldErase, setShouldErase] = useState(false);
  const accountWarning = describeOpenAccount(detail);
  const unloggedBookings = useDatabaseQuery(listUnloggedBookings, useCurrentTime()).data ?? [];
  const unloggedCount = unloggedBookings.filter((booking) => booking.clientId === client.id).length;

  const deletion = useAction(async () => {
    await runCommand(async (context) => {
      await deleteClient(context, client.id);
      if (shouldErase) await eraseClientData(context, client.id);
    });
    navigation.popToTop();
    showToast({ message: `${client.name} deleted` });
  });

  return (
    <Sheet
      title={`Delete ${client.name}?`}
      onDismiss={onDismiss}
      footer={
        <Button
          label={shouldErase ? 'Delete and erase' : 'Delete client'}
          variant="destructive"
          onPress={deletion.run}
        />
      }
    >
      {accountWarning !== null && <Notice tone="warning" message={accountWarning} />}
      {unloggedCount > 0 && (
        <Notice
          tone="warning"
          icon={NotebookPen}
          message={`${formatCount(unloggedCount, 'visit')} not logged yet, which can’t be charged after you delete.`}
          onPress={() => navigation.navigate('UnloggedBookings')}
        />
      )}
      <Text color="textMuted">Their future bookings are cancelled. Their invoices are kept for your records.</Text>
      <SwitchField
        label="Erase personal data"
        hint={ERASURE_DESCRIPTION}
        isOn={shouldErase}
        onChange={setShouldErase}
      />
    </Sheet>
  );
}
