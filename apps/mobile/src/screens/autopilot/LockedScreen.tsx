import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';

/** Replaces a screen whose subscription has lapsed while it was open. */
export function LockedScreen({ title }: { title: string }): ReactNode {
  const navigation = useStackNavigation();
  return (
    <Screen header={<StackHeader title={title} />}>
      <EmptyState
        icon={Lock}
        tone="neutral"
        title="Autopilot has ended"
        message="Your link and settings are saved, and work again as soon as you renew."
      >
        <Button label="See Autopilot" onPress={() => navigation.navigate('Paywall')} />
      </EmptyState>
    </Screen>
  );
}
