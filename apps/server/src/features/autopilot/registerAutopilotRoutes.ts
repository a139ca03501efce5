// SCAFFOLD
export function registerAutopilotRoutes(..._a: unknown[]): void {}
