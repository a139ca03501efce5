import { embedFonts } from '@dog-walker/design/invoice/embedFonts.ts';
import type { FakeServices } from '@dog-walker/fakes/createFakeServices.ts';
import { apiUrl } from './previewState.ts';
import { showFile } from './showActivity.ts';

const PAGE_STYLE = '<style>@media screen { body { max-width: 176mm; margin: 17mm auto } }</style>';

/** Links the panel to a printable page with the fonts that the phone would embed. */
function showDocument(name: string, documentHtml: string): void {
  const page = embedFonts(documentHtml, {
    medium: `${apiUrl}/assets/figtree-500.woff2`,
    bold: `${apiUrl}/assets/figtree-700.woff2`,
    heading: `${apiUrl}/assets/bricolage-700.woff2`,
  });
  showFile({ name, mimeType: 'text/html', bytes: new TextEncoder().encode(page + PAGE_STYLE) });
}

export function connectInvoiceFakes({ printer, mailComposer }: FakeServices): void {
  printer.history.subscribe(({ previewedDocuments }) => showDocument('PDF preview', previewedDocuments.at(-1) ?? ''));
  mailComposer.history.subscribe(({ drafts }) => {
    const draft = drafts.at(-1);
    if (draft) showDocument(`Email to ${draft.to}: ${draft.subject}`, new TextDecoder().decode(draft.attachment.bytes));
  });
}
