import type { Client } from '@dog-walker/domain/model/client.ts';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { decryptEntryInstructions } from '../data/clients/entryInstructions.ts';
import { useRuntime } from './AppContext.ts';
import { useAction } from './useAction.ts';
import { useAppBlurListener } from './useAppBlurListener.ts';
import { useDeviceUnlock } from './useDeviceUnlock.ts';

export interface EntryInstructions {
  isRevealed: boolean;
  /** Null while masked, and when the ciphertext cannot be decrypted. */
  plaintext: string | null;
  toggleVisibility: () => void;
}

/** Reveals the client's entry instructions after the device unlock, and masks them on leaving the screen or the app. */
export function useEntryInstructions(client: Pick<Client, 'id' | 'name' | 'entryInstructions'>): EntryInstructions {
  const runtime = useRuntime();
  const requestUnlock = useDeviceUnlock();
  // An id and not a flag, so that a component that receives another client does not reveal that client's code.
  const [unlockedClientId, setUnlockedClientId] = useState<string | null>(null);
  const isRevealed = unlockedClientId === client.id;

  useAppBlurListener(() => setUnlockedClientId(null));
  if (!useIsFocused() && unlockedClientId !== null) setUnlockedClientId(null);

  const reveal = useAction(async () => {
    if (await requestUnlock(`Show how to get in for ${client.name}`)) setUnlockedClientId(client.id);
  });

  return {
    isRevealed,
    plaintext:
      isRevealed && client.entryInstructions ? decryptEntryInstructions(runtime, client.entryInstructions) : null,
    toggleVisibility: isRevealed ? () => setUnlockedClientId(null) : reveal.run,
  };
}
