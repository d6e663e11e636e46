import type { ClientNoteFields } from "@hatchport/domain";

import { CLIENT_NOTES, listClientTags, saveClientNote } from "@/services/clients/clientNoteService";

import { useLocalQuery, useMirrorStatus } from "../useLocalQuery";
import { useSessionMutation, type Mutation } from "../useSessionMutation";

const EMPTY_NOTE: ClientNoteFields = { text: "", tags: [] };

/** Returns null until the note is known, so that an empty form cannot replace one that is still loading. */
export function useClientNote(clientId: string): ClientNoteFields | null {
  const isMirrored = useMirrorStatus(CLIENT_NOTES)?.phase === "complete";
  const { data } = useLocalQuery(
    { collections: [CLIENT_NOTES], key: ["clientNote", clientId, isMirrored] },
    async ({ store }) =>
      (await store.getDocument(CLIENT_NOTES, clientId)) ?? (isMirrored ? EMPTY_NOTE : null),
  );
  return data ?? null;
}

export function useClientTags(): string[] {
  return useLocalQuery({ collections: [CLIENT_NOTES], key: ["clientTags"] }, listClientTags).data ?? [];
}

export function useSaveClientNote(clientId: string): Mutation<ClientNoteFields> {
  return useSessionMutation((session, fields) => saveClientNote(session, clientId, fields), {
    hasInlineError: true,
  });
}
