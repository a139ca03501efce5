import { IncomeScreen } from '../screens/income/IncomeScreen.tsx';

export const accountScreens = {
  Income: IncomeScreen,
};
