import type { Walker } from '@dog-walker/domain/model/walker.ts';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useServices } from '../hooks/AppContext.ts';
import { paperThemes } from '../theme/paperThemes.ts';
import { renderPaperIcon } from '../theme/renderPaperIcon.tsx';

const paperSettings = { icon: renderPaperIcon };

export function ThemeProvider({
  appearance,
  children,
}: {
  appearance: Walker['appearance'];
  children: ReactNode;
}): ReactNode {
  const { systemUi } = useServices();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  useEffect(() => systemUi.setAppearance(appearance), [appearance, systemUi]);

  return (
    <PaperProvider theme={paperThemes[scheme]} settings={paperSettings}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
