// SCAFFOLD
export class FakeLocationService {
  constructor(..._a: unknown[]) {}
  startReplay(): void {}
}
