import type { FakeServices } from '@dog-walker/fakes/createFakeServices.ts';

function openFileDialog(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Lets the fake picker choose a real file, through the browser's dialog. */
export function connectDocumentPicker({ documentPicker }: FakeServices): void {
  documentPicker.chooseFile = async () => {
    const file = await openFileDialog();
    return file ? { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) } : null;
  };
}
