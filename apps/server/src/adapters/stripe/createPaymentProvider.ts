// SCAFFOLD
export function createPaymentProvider(_configuration: unknown): null {
  return null;
}
