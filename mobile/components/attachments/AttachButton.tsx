export function AttachButton(_props: { conversationId: string }): null {
  return null;
}
