import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Dog from 'lucide-react-native/icons/dog';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import KeyRound from 'lucide-react-native/icons/key-round';
import Store from 'lucide-react-native/icons/store';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { SwitchField } from '../../components/form/SwitchField.tsx';
import { Icon } from '../../components/Icon.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { Notice } from '../../components/Notice.tsx';
import { RowGroup } from '../../components/RowGroup.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { Text } from '../../components/Text.tsx';
import { buildExportArchive } from '../../data/export/buildExportArchive.ts';
import { useRuntime, useServices } from '../../hooks/AppContext.ts';
import { useAction } from '../../hooks/useAction.ts';
import { useDeviceUnlock } from '../../hooks/useDeviceUnlock.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { layout } from '../../theme/layout.ts';

const exportContents = [
  { icon: Dog, text: 'Clients, dogs and contacts' },
  { icon: CalendarDays, text: 'Bookings, visits and notes' },
  { icon: Wallet, text: 'Charges, invoices and payments' },
  { icon: Store, text: 'Business details and prices' },
];

export function ImportAndExportScreen(): ReactNode {
  const runtime = useRuntime();
  const { sharing } = useServices();
  const navigation = useStackNavigation();
  const requestUnlock = useDeviceUnlock();
  const [includesEntryInstructions, setIncludesEntryInstructions] = useState(false);
  const recordExport = useAction(async () => {
    if (includesEntryInstructions && !(await requestUnlock('Unlock to export entry codes'))) return;
    await sharing.shareFile(await buildExportArchive(runtime, { includesEntryInstructions }));
  });

  return (
    <Screen
      header={<StackHeader title="Import and export" />}
      footer={
        <Button
          label="Export everything"
          icon={Download}
          onPress={recordExport.run}
          isPending={recordExport.isPending}
        />
      }
    >
      <RowGroup>
        <ListRow
          title="Import clients"
          subtitle="From a spreadsheet or app"
          leading={<IconTile icon={FileUp} />}
          onPress={() => navigation.navigate('ImportClients')}
        />
        <ListRow
          title="For your accountant"
          subtitle="A tax year’s payments and invoices"
          leading={<IconTile icon={ChartColumn} />}
          onPress={() => navigation.navigate('Income')}
        />
      </RowGroup>

      <SectionHeader title="Export" />
      <Card isHero>
        <View style={layout.tightStack}>
          <Text variant="headline" color="onHero">
            Your records are yours
          </Text>
          <Text color="onHeroMuted">
            One zip of spreadsheets. It has no photos or route maps, and entry codes only if you choose below.
          </Text>
        </View>
        {exportContents.map(({ icon, text }) => (
          <View key={text} style={layout.row}>
            <Icon icon={icon} color="accent" />
            <Text color="onHero" style={layout.fill}>
              {text}
            </Text>
          </View>
        ))}
      </Card>
      <Card>
        <SwitchField
          label="Include entry instructions"
          hint="You’ll be asked to unlock your phone"
          isOn={includesEntryInstructions}
          onChange={setIncludesEntryInstructions}
        />
        {includesEntryInstructions && (
          <Notice
            tone="warning"
            icon={KeyRound}
            message="Anyone with the file can read your clients’ door and alarm codes."
          />
        )}
      </Card>
    </Screen>
  );
}
