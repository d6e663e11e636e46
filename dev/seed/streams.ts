export async function seedStreams(): Promise<void> {}
