import type { RowProblem } from '@dog-walker/domain/import/ImportedClient.ts';
import type { ParsedClientCsv } from '@dog-walker/domain/import/parseClientCsv.ts';
import { sortBy } from 'es-toolkit';

export interface ListedProblem extends RowProblem {
  key: string;
  /** Null for a skipped row. */
  clientName: string | null;
}

/** In row order. */
export function listProblems({ clients, skippedRows }: ParsedClientCsv): ListedProblem[] {
  const problems = [
    ...skippedRows.map((problem) => ({ ...problem, clientName: null })),
    ...clients.flatMap((client) => client.problems.map((problem) => ({ ...problem, clientName: client.name }))),
  ];
  return sortBy(problems, ['rowNumber']).map((problem, index) => ({ ...problem, key: String(index) }));
}
