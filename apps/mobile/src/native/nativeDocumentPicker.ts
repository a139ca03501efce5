// SCAFFOLD
import type { DocumentPicker } from '../services/DocumentPicker.ts';

export const nativeDocumentPicker: DocumentPicker = {};
