import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CalendarScreen } from '../screens/calendar/CalendarScreen.tsx';
import { ClientsScreen } from '../screens/clients/ClientsScreen.tsx';
import { LedgerScreen } from '../screens/ledger/LedgerScreen.tsx';
import { SettingsScreen } from '../screens/settings/SettingsScreen.tsx';
import { TodayScreen } from '../screens/today/TodayScreen.tsx';
import { LiveWalkBar } from '../screens/walks/LiveWalkBar.tsx';
import { TabBar } from './TabBar.tsx';

export const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => (
    <>
      <LiveWalkBar />
      <TabBar {...props} />
    </>
  ),
  screens: {
    Today: TodayScreen,
    Calendar: CalendarScreen,
    Clients: ClientsScreen,
    Ledger: LedgerScreen,
    Settings: SettingsScreen,
  },
});
