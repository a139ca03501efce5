import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use } from 'react';
import { BusinessSetupScreen } from '../screens/onboarding/BusinessSetupScreen.tsx';
import { FirstDownloadScreen } from '../screens/onboarding/FirstDownloadScreen.tsx';
import { SignInCodeScreen } from '../screens/onboarding/SignInCodeScreen.tsx';
import { SignInEmailScreen } from '../screens/onboarding/SignInEmailScreen.tsx';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen.tsx';
import { accountScreens } from './accountScreens.ts';
import { AppPhaseContext, type AppPhase } from './AppPhaseContext.ts';
import { billingScreens } from './billingScreens.ts';
import { clientScreens } from './clientScreens.ts';
import { scheduleScreens } from './scheduleScreens.ts';
import { settingsScreens } from './settingsScreens.ts';
import { subscriptionScreens } from './subscriptionScreens.ts';
import { Tabs } from './Tabs.tsx';
import { visitScreens } from './visitScreens.ts';

function createPhaseCondition(phase: AppPhase): () => boolean {
  return function useIsPhase() {
    return use(AppPhaseContext) === phase;
  };
}

export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  groups: {
    SignIn: {
      if: createPhaseCondition('signedOut'),
      screens: { Welcome: WelcomeScreen, SignInEmail: SignInEmailScreen, SignInCode: SignInCodeScreen },
    },
    Download: { if: createPhaseCondition('firstDownload'), screens: { FirstDownload: FirstDownloadScreen } },
    Setup: { if: createPhaseCondition('businessSetup'), screens: { BusinessSetup: BusinessSetupScreen } },
    Main: {
      if: createPhaseCondition('complete'),
      screens: {
        Tabs,
        ...clientScreens,
        ...scheduleScreens,
        ...visitScreens,
        ...subscriptionScreens,
        ...billingScreens,
        ...accountScreens,
        ...settingsScreens,
      },
    },
  },
});

// Each screen declares its own parameters, and this makes them known to `useStackNavigation`.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}
