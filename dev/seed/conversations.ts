export async function seedConversations(): Promise<void> {}
