// SCAFFOLD
export class FakeSubscriptionService {
  constructor(..._a: unknown[]) {}
}
