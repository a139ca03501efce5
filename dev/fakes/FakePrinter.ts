// SCAFFOLD
export class FakePrinter {
  constructor(..._a: unknown[]) {}
}
