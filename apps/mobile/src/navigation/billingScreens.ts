import { CardPaymentsScreen } from '../screens/invoices/CardPaymentsScreen.tsx';
import { InvoiceDetailScreen } from '../screens/invoices/InvoiceDetailScreen.tsx';
import { SendAllScreen } from '../screens/invoices/sendAll/SendAllScreen.tsx';
import { ManualEntryEditorScreen } from '../screens/ledger/ManualEntryEditorScreen.tsx';
import { PaymentEditorScreen } from '../screens/ledger/PaymentEditorScreen.tsx';
import { StatementScreen } from '../screens/ledger/statement/StatementScreen.tsx';
import { UninvoicedClientsScreen } from '../screens/ledger/UninvoicedClientsScreen.tsx';
import { editorOptions } from './editorOptions.ts';

export const billingScreens = {
  InvoiceDetail: InvoiceDetailScreen,
  SendAll: SendAllScreen,
  CardPayments: CardPaymentsScreen,
  Statement: StatementScreen,
  UninvoicedClients: UninvoicedClientsScreen,
  PaymentEditor: { screen: PaymentEditorScreen, options: editorOptions },
  ManualEntryEditor: { screen: ManualEntryEditorScreen, options: editorOptions },
};
