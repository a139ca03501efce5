// SCAFFOLD
export function connectDocumentPicker(_services: unknown): void {}
