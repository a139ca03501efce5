// SCAFFOLD
export class FakePurchaseVerifier {
  constructor(..._a: unknown[]) {}
  registerRoutes(..._a: unknown[]): void {}
}
