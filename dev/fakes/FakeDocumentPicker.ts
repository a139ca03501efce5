import type { DocumentPicker, PickedDocument } from '@dog-walker/mobile/services/DocumentPicker.ts';

interface ChosenFile {
  name: string;
  bytes: Uint8Array;
}

export class FakeDocumentPicker implements DocumentPicker {
  /** Supplies the picked file. The default, null, simulates a cancellation. */
  chooseFile: () => Promise<ChosenFile | null> = async () => null;
  /** The temporary copies that have not been deleted. */
  copyCount = 0;

  async pickDocument(): Promise<PickedDocument | null> {
    const file = await this.chooseFile();
    if (!file) return null;
    this.copyCount++;
    return {
      name: file.name,
      byteCount: file.bytes.length,
      readBytes: async () => file.bytes,
      deleteCopy: () => void this.copyCount--,
    };
  }
}
