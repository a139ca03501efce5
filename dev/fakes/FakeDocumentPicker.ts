// SCAFFOLD
export class FakeDocumentPicker {
  constructor(..._a: unknown[]) {}
}
