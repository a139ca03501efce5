import type { SharedFile } from './Sharing.ts';

/** Lays out a self-contained HTML document on A4 pages, with the app's fonts and without a connection. */
export interface Printer {
  /** `baseName` is the file name without an extension. */
  createPdf(documentHtml: string, baseName: string): Promise<SharedFile>;
  /** Opens the system's print preview. Closing it without printing is not an error. */
  previewPdf(documentHtml: string): Promise<void>;
}
