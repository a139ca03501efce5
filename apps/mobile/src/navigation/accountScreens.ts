import { ConfirmAccountDeletionScreen } from '../screens/account/ConfirmAccountDeletionScreen.tsx';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen.tsx';
import { DevicesScreen } from '../screens/account/DevicesScreen.tsx';
import { ImportAndExportScreen } from '../screens/account/ImportAndExportScreen.tsx';
import { TakeOverNumberingScreen } from '../screens/account/TakeOverNumberingScreen.tsx';
import { ImportClientsScreen } from '../screens/import/ImportClientsScreen.tsx';
import { IncomeScreen } from '../screens/income/IncomeScreen.tsx';
import { editorOptions } from './editorOptions.ts';

export const accountScreens = {
  Income: IncomeScreen,
  ImportAndExport: ImportAndExportScreen,
  ImportClients: ImportClientsScreen,
  Devices: DevicesScreen,
  TakeOverNumbering: { screen: TakeOverNumberingScreen, options: editorOptions },
  DeleteAccount: DeleteAccountScreen,
  ConfirmAccountDeletion: ConfirmAccountDeletionScreen,
};
