import type { Session } from "../session";

export async function readDraft(session: Session, conversationId: string): Promise<string> {
  return (await session.store.getValue<string>(`draft/${conversationId}`)) ?? "";
}

export function writeDraft(session: Session, conversationId: string, text: string): Promise<void> {
  return session.store.setValue(`draft/${conversationId}`, text);
}
