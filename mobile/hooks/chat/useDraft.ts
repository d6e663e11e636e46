import { useEffect, useState } from "react";

import { readDraft, writeDraft } from "@/services/chat/draftService";

import { useSession } from "../useAppContext";

/** The composer's text. It is stored on each change, so it survives leaving the chat and a restart. */
export function useDraft(conversationId: string): [string, (text: string) => void] {
  const session = useSession();
  const [draft, setDraft] = useState<string>();

  useEffect(() => {
    void readDraft(session, conversationId).then((stored) => setDraft((typed) => typed ?? stored));
  }, [session, conversationId]);

  function updateDraft(text: string): void {
    setDraft(text);
    void writeDraft(session, conversationId, text);
  }

  return [draft ?? "", updateDraft];
}
