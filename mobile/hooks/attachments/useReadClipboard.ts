import { AppError } from "@hatchport/domain";
import { getStringAsync } from "expo-clipboard";

import { useSessionMutation, type Mutation } from "../useSessionMutation";

async function readClipboard(): Promise<string> {
  // When the user denies pasting, a browser rejects and iOS returns an empty string.
  const text = await getStringAsync().catch(() => "");
  if (!text) throw new AppError("nothingToPaste", "The clipboard is empty or access to it is denied");
  return text;
}

export function useReadClipboard(): Mutation<void, string> {
  return useSessionMutation(readClipboard, { hasInlineError: true });
}
