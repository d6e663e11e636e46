export function PendingPhotos(_props: { conversationId: string }): null {
  return null;
}
