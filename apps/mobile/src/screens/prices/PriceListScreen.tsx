import { STANDARD_WALK_DURATION_MIN } from '@dog-walker/domain/forms/bookingFormValues.ts';
import { formatPence } from '@dog-walker/domain/money.ts';
import { formatDuration } from '@dog-walker/domain/schedule/describeSchedule.ts';
import { formatCount } from '@dog-walker/domain/text.ts';
import House from 'lucide-react-native/icons/house';
import Moon from 'lucide-react-native/icons/moon';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Amount } from '../../components/Amount.tsx';
import { Button } from '../../components/Button.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { RowGroup } from '../../components/RowGroup.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { Text } from '../../components/Text.tsx';
import { getWalker, listPriceListItems } from '../../data/walker/walkerQueries.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';

function describeService(lengthText: string, extraDogRatePence: number | null): string {
  return extraDogRatePence === null ? lengthText : `${lengthText} · extra dog ${formatPence(extraDogRatePence)}`;
}

export function PriceListScreen(): ReactNode {
  const navigation = useStackNavigation();
  const walkerQuery = useScreenQuery(getWalker);
  const itemsQuery = useScreenQuery(listPriceListItems);
  const walker = walkerQuery.data;
  const items = itemsQuery.data;
  if (!walker) return <QueryFallbackScreen query={walkerQuery} />;
  if (!items) return <QueryFallbackScreen query={itemsQuery} />;

  const editStandardRates = (): void => navigation.navigate('StandardRatesEditor');
  return (
    <Screen
      header={<StackHeader title="Price list" />}
      footer={
        <Button label="Add a service" icon={Plus} onPress={() => navigation.navigate('PriceListItemEditor', {})} />
      }
    >
      <SectionHeader title="Standard rates" />
      <RowGroup>
        <ListRow
          title="Walk"
          subtitle={describeService(formatDuration(STANDARD_WALK_DURATION_MIN), walker.extraDogWalkRatePence)}
          leading={<IconTile icon={PawPrint} />}
          trailing={<Amount amountPence={walker.defaultWalkRatePence} />}
          onPress={editStandardRates}
        />
        <ListRow
          title="Sit"
          subtitle={describeService('Per night', walker.extraDogSitRatePence)}
          leading={<IconTile icon={Moon} tone="sit" />}
          trailing={<Amount amountPence={walker.defaultSitRatePerNightPence} />}
          onPress={editStandardRates}
        />
        <ListRow
          title="Group size"
          subtitle={`Up to ${formatCount(walker.maxDogsPerWalk, 'dog')} at once`}
          leading={<IconTile icon={Users} />}
          onPress={editStandardRates}
        />
      </RowGroup>

      <SectionHeader title="Other services" />
      <RowGroup>
        {items.length === 0 && (
          <ListRow
            title="None yet"
            subtitle="Add a half-hour walk, a pop-in or day care, then pick it when you book."
          />
        )}
        {items.map((item) => (
          <ListRow
            key={item.id}
            title={item.name}
            subtitle={describeService(formatDuration(item.durationMin), item.extraDogRatePence)}
            leading={<IconTile icon={item.isTracked ? PawPrint : House} />}
            trailing={<Amount amountPence={item.ratePence} />}
            onPress={() => navigation.navigate('PriceListItemEditor', { itemId: item.id })}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="textMuted">
        A new price applies to visits you log from now on. Visits already logged keep theirs.
      </Text>
    </Screen>
  );
}
