import type { Printer } from '@dog-walker/mobile/services/Printer.ts';
import type { SharedFile } from '@dog-walker/mobile/services/Sharing.ts';
import { createStore } from 'zustand/vanilla';

/** Has no print engine: its "PDF" contains the HTML that a phone would print. */
export class FakePrinter implements Printer {
  readonly history = createStore<{ previewedDocuments: string[] }>(() => ({ previewedDocuments: [] }));

  async createPdf(documentHtml: string, baseName: string): Promise<SharedFile> {
    return { name: `${baseName}.pdf`, mimeType: 'text/html', bytes: new TextEncoder().encode(documentHtml) };
  }

  async previewPdf(documentHtml: string): Promise<void> {
    this.history.setState(({ previewedDocuments }) => ({ previewedDocuments: [...previewedDocuments, documentHtml] }));
  }
}
