import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Button } from './Button.tsx';
import { EmptyState } from './EmptyState.tsx';

export function FailureState({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="error"
      title="Something went wrong"
      message="This screen couldn’t be shown. Everything you’ve saved is still on this phone."
    >
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
