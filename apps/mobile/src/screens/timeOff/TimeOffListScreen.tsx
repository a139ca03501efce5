import { formatCount } from '@dog-walker/domain/text.ts';
import { countDaysBetween } from '@dog-walker/domain/time/calendarDate.ts';
import { formatDateRange } from '@dog-walker/domain/time/formatDate.ts';
import Luggage from 'lucide-react-native/icons/luggage';
import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { RowGroup } from '../../components/RowGroup.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { TextButton } from '../../components/TextButton.tsx';
import { removeTimeOff } from '../../data/timeOff/timeOffCommands.ts';
import { listTimeOff } from '../../data/timeOff/timeOffQueries.ts';
import { useAction } from '../../hooks/useAction.ts';
import { useCurrentDate } from '../../hooks/useCurrentTime.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { useUndoableCommand } from '../../hooks/useUndoableCommand.ts';

export function TimeOffListScreen(): ReactNode {
  const navigation = useStackNavigation();
  const runUndoableCommand = useUndoableCommand();
  const query = useScreenQuery(listTimeOff, { startDate: useCurrentDate() });
  const removal = useAction((timeOffId: string) => runUndoableCommand('Time off removed', removeTimeOff, timeOffId));
  const periods = query.data;
  if (!periods) return <QueryFallbackScreen query={query} />;

  return (
    <Screen
      header={<StackHeader title="Time off" />}
      footer={<Button label="Add time off" icon={Plus} onPress={() => navigation.navigate('TimeOffEditor', {})} />}
    >
      {periods.length === 0 ? (
        <EmptyState
          title="No time off planned"
          message="Add your own holiday or a client’s, and the regular walks in it are skipped for you."
        />
      ) : (
        <RowGroup>
          {periods.map((period) => (
            <ListRow
              key={period.id}
              title={period.clientName ? `${period.clientName} away` : 'Your time off'}
              subtitle={`${formatDateRange(period)} · ${formatCount(countDaysBetween(period.startDate, period.endDate) + 1, 'day')}`}
              leading={
                <IconTile icon={period.clientId ? Luggage : TreePalm} tone={period.clientId ? 'neutral' : 'warning'} />
              }
              action={
                <TextButton
                  label="Remove"
                  accessibleLabel={`Remove time off ${formatDateRange(period)}`}
                  onPress={() => removal.run(period.id)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}
