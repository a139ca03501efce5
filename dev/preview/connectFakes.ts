import type { FakeServices } from '@dog-walker/fakes/createFakeServices.ts';
import { connectDocumentPicker } from './connectDocumentPicker.ts';
import { connectInvoiceFakes } from './connectInvoiceFakes.ts';
import { drawSamplePhoto } from './drawSamplePhoto.ts';
import { showFile, showText } from './showActivity.ts';

/** Connects the fakes to the browser: their output to the panel, and their input to what a browser can supply. */
export function connectFakes(services: FakeServices): void {
  void drawSamplePhoto().then((photo) => (services.photoPicker.photo = photo));
  services.linking.history.subscribe(({ openedUrls }) => showText(openedUrls.at(-1)));
  services.sharing.history.subscribe(({ sharedTexts, copiedTexts, sharedFiles }, previous) => {
    if (sharedTexts !== previous.sharedTexts) showText(sharedTexts.at(-1));
    if (copiedTexts !== previous.copiedTexts) showText(copiedTexts.at(-1));
    if (sharedFiles !== previous.sharedFiles) showFile(sharedFiles.at(-1));
  });
  services.location.startReplay();
  connectInvoiceFakes(services);
  connectDocumentPicker(services);
}
