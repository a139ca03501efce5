import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type RouteParameters = { [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name] };

export function useStackNavigation(): NativeStackNavigationProp<RouteParameters> {
  return useNavigation();
}
