import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { DocumentPicker } from '../services/DocumentPicker.ts';

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // Every type is offered: providers disagree on the MIME type of CSV, and a greyed-out workbook explains nothing.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const copy = new File(asset.uri);
    return { name: asset.name, byteCount: copy.size, readBytes: () => copy.bytes(), deleteCopy: () => copy.delete() };
  },
};
