import type { Block } from "@hatchport/domain";

import { BLOCKS, blockUser, unblockUser } from "@/services/chat/blockService";
import type { Loadable } from "@/types/loadable";

import { useLocalDocument, useLocalQuery, useMirrorStatus } from "../useLocalQuery";
import { useSessionMutation, type Mutation } from "../useSessionMutation";

/** After a failed read, an empty list counts as unknown. */
export function useBlocks(): Loadable<Block[]> {
  const syncError = useMirrorStatus(BLOCKS)?.error;
  const { data, error } = useLocalQuery({ collections: [BLOCKS], key: ["blocks"] }, ({ store }) =>
    store.listDocuments(BLOCKS),
  );
  return { data: syncError && data?.length === 0 ? undefined : data, error: error ?? syncError };
}

/** Returns whether the signed-in user has blocked `userId`. */
export function useIsBlocked(userId: string): boolean {
  return Boolean(useLocalDocument(BLOCKS, userId).data);
}

export function useBlockUser(): Mutation<string> {
  return useSessionMutation(blockUser);
}

export function useUnblockUser(): Mutation<string> {
  return useSessionMutation(unblockUser);
}
