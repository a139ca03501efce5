import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { EmptyState } from '../EmptyState.tsx';

export function NoClientMatches(): ReactNode {
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title="No matches"
      message="Try an owner’s name, a dog, a street or a phone number."
    />
  );
}
