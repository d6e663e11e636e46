export async function seedReplays(): Promise<void> {}
