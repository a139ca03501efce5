// SCAFFOLD
export interface DocumentPicker {}
