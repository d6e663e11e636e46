import type { ChatLine } from "@hatchport/domain";

import { getChatLinesSource, sendChatLine } from "@/services/live/streamChatService";

import { useBlocks } from "../chat/useBlocks";
import { useProfile } from "../useAppContext";
import { useLiveSource } from "../useLiveSource";
import { useSessionMutation, type Mutation } from "../useSessionMutation";

/** Returns the newest lines, oldest first, without those of traders whom the user has blocked. */
export function useChatLines(streamId: string): ChatLine[] {
  const blocks = useBlocks().data ?? [];
  const lines = useLiveSource(getChatLinesSource(streamId)).data ?? [];
  return lines.filter((line) => !blocks.some((block) => block.id === line.authorId));
}

export function useSendChatLine(streamId: string): Mutation<string> {
  const profile = useProfile();
  return useSessionMutation((session, text) => sendChatLine(session, streamId, profile, text));
}
