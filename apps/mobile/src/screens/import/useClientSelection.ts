import { ClientIndex, type ClientIdentity } from '@dog-walker/domain/import/ClientIndex.ts';
import type { ImportedClient } from '@dog-walker/domain/import/ImportedClient.ts';
import { xor } from 'es-toolkit';
import { useMemo, useState } from 'react';

export interface ClientSelection {
  /** The clients of the file who are not in the account yet. */
  newClients: ReadonlySet<ImportedClient>;
  /** Initially, as many active clients as the cap allows. */
  selectedClients: ReadonlySet<ImportedClient>;
  isEdited: boolean;
  toggleClient: (client: ImportedClient) => void;
  /** Selects as many clients as the cap allows. */
  selectAll: () => void;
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

  function selectClients(clients: readonly ImportedClient[]): void {
    setChosenRowNumbers(new Set(clients.map((client) => client.rowNumber)));
  }

  return {
    newClients: new Set(newClients),
    selectedClients: new Set(selectedClients),
    isEdited: chosenRowNumbers !== null,
    toggleClient: (client) => selectClients(xor(selectedClients, [client])),
    selectAll: () => selectClients(newClients),
    selectNone: () => selectClients([]),
  };
}
