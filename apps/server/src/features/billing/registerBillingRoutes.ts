// SCAFFOLD
export function registerBillingRoutes(..._a: unknown[]): void {}
