// SCAFFOLD
export async function seedAutopilot(..._a: unknown[]): Promise<void> {}
