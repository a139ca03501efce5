// SCAFFOLD
export function registerAccountRoutes(..._a: unknown[]): void {}
