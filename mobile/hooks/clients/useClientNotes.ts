import type { ClientNoteFields } from "@hatchport/domain";

import { CLIENT_NOTES, listClientTags, saveClientNote } from "@/services/clients/clientNoteService";
import type { Loadable } from "@/types/loadable";

import { useLocalQuery, useMirrorStatus } from "../useLocalQuery";
import { useSessionMutation, type Mutation } from "../useSessionMutation";

const EMPTY_NOTE: ClientNoteFields = { text: "", tags: [] };

/** `data` is undefined until the note is known, so that an empty form cannot replace one that is still loading. */
export function useClientNote(clientId: string): Loadable<ClientNoteFields> {
  const mirror = useMirrorStatus(CLIENT_NOTES);
  const isMirrored = mirror?.phase === "complete";
  const { data, error } = useLocalQuery(
    { collections: [CLIENT_NOTES], key: ["clientNote", clientId, isMirrored] },
    async ({ store }) =>
      (await store.getDocument(CLIENT_NOTES, clientId)) ?? (isMirrored ? EMPTY_NOTE : null),
  );
  return { data: data ?? undefined, error: error ?? mirror?.error };
}

export function useClientTags(): string[] {
  return useLocalQuery({ collections: [CLIENT_NOTES], key: ["clientTags"] }, listClientTags).data ?? [];
}

export function useSaveClientNote(clientId: string): Mutation<ClientNoteFields> {
  return useSessionMutation((session, fields) => saveClientNote(session, clientId, fields), {
    hasInlineError: true,
  });
}
