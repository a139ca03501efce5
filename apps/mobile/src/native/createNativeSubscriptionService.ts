// SCAFFOLD
export function createNativeSubscriptionService(): object {
  return {};
}
