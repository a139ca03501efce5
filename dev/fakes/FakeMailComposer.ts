// SCAFFOLD
export class FakeMailComposer {
  constructor(..._a: unknown[]) {}
}
