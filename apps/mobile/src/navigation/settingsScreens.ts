import { PriceListItemEditorScreen } from '../screens/prices/PriceListItemEditorScreen.tsx';
import { PriceListScreen } from '../screens/prices/PriceListScreen.tsx';
import { StandardRatesEditorScreen } from '../screens/prices/StandardRatesEditorScreen.tsx';
import { BusinessDetailsScreen } from '../screens/settings/BusinessDetailsScreen.tsx';
import { SyncStatusScreen } from '../screens/settings/SyncStatusScreen.tsx';
import { editorOptions } from './editorOptions.ts';

export const settingsScreens = {
  SyncStatus: SyncStatusScreen,
  PriceList: PriceListScreen,
  BusinessDetails: { screen: BusinessDetailsScreen, options: editorOptions },
  StandardRatesEditor: { screen: StandardRatesEditorScreen, options: editorOptions },
  PriceListItemEditor: { screen: PriceListItemEditorScreen, options: editorOptions },
};
