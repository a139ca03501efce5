import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const notchedPhoneInsets = { top: 48, bottom: 30, left: 0, right: 0 };
const smallPhoneInsets = { top: 20, bottom: 0, left: 0, right: 0 };

/** Supplies the insets of a phone of the window's size. */
export function FakeSafeAreaProvider({ children }: { children: ReactNode }): ReactNode {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={height > 700 ? notchedPhoneInsets : smallPhoneInsets}>
        {children}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
