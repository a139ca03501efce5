import { PaywallScreen } from '../screens/paywall/PaywallScreen.tsx';
import { editorOptions } from './editorOptions.ts';

export const subscriptionScreens = { Paywall: { screen: PaywallScreen, options: editorOptions } };
