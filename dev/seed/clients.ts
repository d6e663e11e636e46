export async function seedClients(): Promise<void> {}
