import { ImportFileError } from '@dog-walker/domain/import/ImportFileError.ts';
import { parseClientCsv, type ParsedClientCsv } from '@dog-walker/domain/import/parseClientCsv.ts';
import { readImportText } from '@dog-walker/domain/import/readImportText.ts';
import type { DocumentPicker } from '../../services/DocumentPicker.ts';
import { CommandError } from '../CommandError.ts';

export interface ClientFile extends ParsedClientCsv {
  name: string;
  /** Kept to parse again when the walker changes what a column means. */
  text: string;
}

/** Resolves to null if the walker cancels. Throws a CommandError for a file that cannot be imported. */
export async function pickClientFile(documentPicker: DocumentPicker): Promise<ClientFile | null> {
  const document = await documentPicker.pickDocument();
  if (!document) return null;
  try {
    const text = await readImportText(document);
    return { name: document.name, text, ...parseClientCsv(text) };
  } catch (error) {
    throw error instanceof ImportFileError ? new CommandError(error.message) : error;
  } finally {
    document.deleteCopy();
  }
}
