// SCAFFOLD
export class FakePaymentProvider {
  constructor(..._a: unknown[]) {}
  registerRoutes(..._a: unknown[]): void {}
}
