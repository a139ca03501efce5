// SCAFFOLD
export function registerReportRoutes(..._a: unknown[]): void {}
