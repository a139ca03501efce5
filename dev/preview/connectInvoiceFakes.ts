// SCAFFOLD
export function connectInvoiceFakes(_services: unknown): void {}
