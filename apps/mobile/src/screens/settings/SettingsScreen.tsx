import { radii, spacing } from '@dog-walker/design/tokens.ts';
import type { Walker } from '@dog-walker/domain/model/walker.ts';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tags from 'lucide-react-native/icons/tags';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { RowGroup } from '../../components/RowGroup.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { TabHeader } from '../../components/screen/TabHeader.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { SegmentedControl } from '../../components/SegmentedControl.tsx';
import { describeSyncStatus } from '../../components/sync/describeSyncStatus.ts';
import { SignOutSheet } from '../../components/sync/SignOutSheet.tsx';
import { getSyncSummary } from '../../data/unsyncedChanges/getSyncSummary.ts';
import { setAppearance } from '../../data/walker/walkerCommands.ts';
import { getWalker } from '../../data/walker/walkerQueries.ts';
import { useRuntime } from '../../hooks/AppContext.ts';
import { useAction } from '../../hooks/useAction.ts';
import { useCurrentDate } from '../../hooks/useCurrentTime.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { createThemedStyles } from '../../theme/createThemedStyles.ts';
import { layout } from '../../theme/layout.ts';
import { AutopilotSection } from './AutopilotSection.tsx';
import { CardPaymentsRow } from './CardPaymentsRow.tsx';

const appearanceOptions = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

function SyncStatusRow(): ReactNode {
  const navigation = useStackNavigation();
  const currentDate = useCurrentDate();
  const summary = useScreenQuery(getSyncSummary).data;
  if (!summary) return null;
  const { text, icon, tone } = describeSyncStatus(summary, currentDate);
  return (
    <ListRow
      title="Backup"
      subtitle={text}
      leading={<IconTile icon={icon} tone={tone} />}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}

function BusinessLogo(): ReactNode {
  return (
    <View style={[layout.centered, useStyles().logo]}>
      <Icon icon={PawPrint} color="accent" size={26} />
    </View>
  );
}

export function SettingsScreen(): ReactNode {
  const navigation = useStackNavigation();
  const { runCommand } = useRuntime();
  const query = useScreenQuery(getWalker);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const appearanceChange = useAction((appearance: Walker['appearance']) => runCommand(setAppearance, appearance));
  const walker = query.data;
  if (!walker) return <QueryFallbackScreen query={query} />;

  return (
    <Screen header={<TabHeader title="Settings" />}>
      <RowGroup>
        <ListRow
          title={walker.businessName}
          subtitle="Business details, rates and terms"
          leading={<BusinessLogo />}
          onPress={() => navigation.navigate('BusinessDetails')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          title="Price list"
          subtitle="Services and extra-dog rates"
          leading={<IconTile icon={Tags} />}
          onPress={() => navigation.navigate('PriceList')}
        />
        <ListRow
          title="Time off"
          subtitle="Yours and your clients’"
          leading={<IconTile icon={TreePalm} />}
          onPress={() => navigation.navigate('TimeOffList')}
        />
        <CardPaymentsRow walker={walker} />
      </RowGroup>
      <AutopilotSection walker={walker} />

      <SectionHeader title="Appearance" />
      <SegmentedControl
        label="Appearance"
        options={appearanceOptions}
        value={walker.appearance}
        onChange={appearanceChange.run}
      />

      <SectionHeader title="Your data" />
      <RowGroup>
        <SyncStatusRow />
        <ListRow
          title="Import and export"
          subtitle="Clients, visits and money as CSV"
          leading={<IconTile icon={Download} />}
          onPress={() => navigation.navigate('ImportAndExport')}
        />
      </RowGroup>

      <SectionHeader title="Account" />
      <RowGroup>
        <ListRow
          title="Signed-in devices"
          subtitle="Sign out a lost or old phone"
          leading={<IconTile icon={Smartphone} />}
          onPress={() => navigation.navigate('Devices')}
        />
        <ListRow
          title="Delete account"
          subtitle="Remove all your records for good"
          leading={<IconTile icon={UserX} tone="neutral" />}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          title="Sign out"
          subtitle={walker.email}
          leading={<IconTile icon={LogOut} tone="error" />}
          trailing={null}
          onPress={() => setIsSignOutOpen(true)}
        />
      </RowGroup>
      {isSignOutOpen && <SignOutSheet onDismiss={() => setIsSignOutOpen(false)} />}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  logo: { width: 52, height: 52, marginVertical: spacing.xs, borderRadius: radii.button, backgroundColor: colors.hero },
}));
