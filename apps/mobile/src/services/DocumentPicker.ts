import type { ImportFile } from '@dog-walker/domain/import/readImportText.ts';

export interface PickedDocument extends ImportFile {
  /** Deletes the picker's temporary copy, which can hold entry instructions in plain text. */
  deleteCopy(): void;
}

export interface DocumentPicker {
  /** Opens the system's file picker. Resolves to null if the walker cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
