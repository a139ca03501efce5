// SCAFFOLD
export async function createPurchaseVerifier(_configuration: unknown): Promise<object> {
  return {};
}
