import { formatPence } from '@dog-walker/domain/money.ts';
import { formatAddressLine } from '@dog-walker/domain/text.ts';
import Link from 'lucide-react-native/icons/link';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { IconTile } from '../../../components/IconTile.tsx';
import { ListRow } from '../../../components/ListRow.tsx';
import { RowGroup } from '../../../components/RowGroup.tsx';
import { TextButton } from '../../../components/TextButton.tsx';
import type { VisitOverview } from '../../../data/visits/findVisitOverview.ts';
import { withdrawReport } from '../../../data/visits/reportCommands.ts';
import { useAction } from '../../../hooks/useAction.ts';
import { useIsOnline } from '../../../hooks/useIsOnline.ts';
import { useStackNavigation } from '../../../hooks/useStackNavigation.ts';
import { useUndoableCommand } from '../../../hooks/useUndoableCommand.ts';

/** The charge, the client, the group and the report link of a visit. */
export function VisitRows({ visit, chargedPence, invoice, groupVisitIds }: VisitOverview): ReactNode {
  const { client } = visit;
  const navigation = useStackNavigation();
  const runUndoableCommand = useUndoableCommand();
  const withdrawalMessage = useIsOnline() ? 'Report link withdrawn' : 'The link stops working once you’re back online';
  const withdrawal = useAction(() => runUndoableCommand(withdrawalMessage, withdrawReport, visit.id));
  return (
    <RowGroup>
      <ListRow
        title={formatPence(chargedPence)}
        subtitle={invoice ? `On invoice ${invoice.number}` : 'Not invoiced yet'}
        leading={<IconTile icon={Wallet} />}
      />
      <ListRow
        title={client.name}
        subtitle={client.deletedAt === null ? formatAddressLine(client.addressText) : 'Deleted client'}
        leading={<IconTile icon={User} />}
        onPress={
          client.deletedAt === null ? () => navigation.navigate('ClientDetail', { clientId: client.id }) : undefined
        }
      />
      {groupVisitIds.length > 1 && (
        <ListRow
          title={`Group walk for ${groupVisitIds.length} clients`}
          subtitle="Reports and drop-offs"
          leading={<IconTile icon={Users} />}
          onPress={() => navigation.navigate('WalkReports', { visitIds: groupVisitIds })}
        />
      )}
      {visit.reportToken !== null && (
        <ListRow
          title="Report shared"
          subtitle="Open to anyone with the link"
          leading={<IconTile icon={Link} />}
          action={
            <TextButton
              label="Withdraw"
              accessibleLabel="Withdraw report link"
              color="error"
              onPress={withdrawal.run}
            />
          }
        />
      )}
    </RowGroup>
  );
}
