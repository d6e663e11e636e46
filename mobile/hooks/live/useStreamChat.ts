import type { ChatLine } from "@hatchport/domain";

import { getChatLinesSource, sendChatLine } from "@/services/live/streamChatService";
import type { Loadable } from "@/types/loadable";

import { useBlocks } from "../chat/useBlocks";
import { useProfile } from "../useAppContext";
import { useLiveSource } from "../useLiveSource";
import { useSessionMutation, type Mutation } from "../useSessionMutation";

/** Returns the newest lines, oldest first, without those of traders whom the user has blocked. */
export function useChatLines(streamId: string): Loadable<ChatLine[]> {
  const blocks = useBlocks().data ?? [];
  const { data: lines, error } = useLiveSource(getChatLinesSource(streamId));
  return { data: lines?.filter((line) => !blocks.some((block) => block.id === line.authorId)), error };
}

export function useSendChatLine(streamId: string): Mutation<string> {
  const profile = useProfile();
  return useSessionMutation((session, text) => sendChatLine(session, streamId, profile, text));
}
