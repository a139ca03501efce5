import { ClientIndex, type ClientIdentity } from '@dog-walker/domain/import/ClientIndex.ts';
import type { ImportedClient } from '@dog-walker/domain/import/ImportedClient.ts';
import { xor } from 'es-toolkit';
import { useMemo, useState } from 'react';

export interface ClientSelection {
  /** The clients of the file who are not in the account yet. */
  newClients: ReadonlySet<ImportedClient>;
  selectedClients: ReadonlySet<ImportedClient>;
  isEdited: boolean;
  toggleClient: (client: ImportedClient) => void;
  /** Selects as many active clients as the cap allows, which is also the initial selection. */
  selectDefault: () => void;
  selectNone: () => void;
}

/** The selection is kept by row number, so it survives a change to the meaning of a column. */
export function useClientSelection(
  fileClients: readonly ImportedClient[],
  existingClients: readonly ClientIdentity[],
  remainingCount: number,
): ClientSelection {
  const [chosenRowNumbers, setChosenRowNumbers] = useState<ReadonlySet<number> | null>(null);
  const newClients = useMemo(() => {
    const clientIndex = new ClientIndex(existingClients);
    return fileClients.filter((client) => !clientIndex.findMatch(client));
  }, [fileClients, existingClients]);
  const selectedClients = newClients
    .filter((client) => chosenRowNumbers?.has(client.rowNumber) ?? !client.isInactive)
    .slice(0, remainingCount);

  return {
    newClients: new Set(newClients),
    selectedClients: new Set(selectedClients),
    isEdited: chosenRowNumbers !== null,
    toggleClient: (client) =>
      setChosenRowNumbers(new Set(xor(selectedClients, [client]).map(({ rowNumber }) => rowNumber))),
    selectDefault: () => setChosenRowNumbers(null),
    selectNone: () => setChosenRowNumbers(new Set()),
  };
}
