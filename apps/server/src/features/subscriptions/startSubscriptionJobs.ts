// SCAFFOLD
export async function startSubscriptionJobs(..._a: unknown[]): Promise<void> {}
