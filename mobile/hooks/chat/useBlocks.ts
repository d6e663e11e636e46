import type { Block } from "@hatchport/domain";

import { BLOCKS, blockUser, unblockUser } from "@/services/chat/blockService";
import type { Loadable } from "@/types/loadable";

import { useLocalDocument, useLocalQuery } from "../useLocalQuery";
import { useSessionMutation, type Mutation } from "../useSessionMutation";

export function useBlocks(): Loadable<Block[]> {
  return useLocalQuery({ collections: [BLOCKS], key: ["blocks"] }, ({ store }) =>
    store.listDocuments(BLOCKS),
  );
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
