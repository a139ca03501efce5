// SCAFFOLD
export async function startBillingJobs(..._a: unknown[]): Promise<void> {}
