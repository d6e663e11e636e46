import type { Caption, ReplayCommand, StreamHistoryEntry } from "@hatchport/domain";
import { orderBy, query, where } from "firebase/firestore";

import { callFunction } from "../firebase/callFunction";
import { getStreamCollection } from "../live/streamService";
import type { Session } from "../session";
import { listenToQuery } from "../sync/listen";
import type { LiveSource } from "../sync/liveSource";

/** Captions are read one page of this duration at a time, so opening a long replay costs few reads. */
export const CAPTION_PAGE_DURATION_MS = 60_000;

export function getHistorySource(streamId: string): LiveSource<StreamHistoryEntry[]> {
  return {
    key: `replayHistory/${streamId}`,
    listen: (session, observer) =>
      listenToQuery(query(getStreamCollection(session, streamId, "history"), orderBy("offsetMs")), observer),
  };
}

export function getCaptionPageSource(streamId: string, pageIndex: number): LiveSource<Caption[]> {
  const constraints = [
    where("offsetMs", ">=", pageIndex * CAPTION_PAGE_DURATION_MS),
    where("offsetMs", "<", (pageIndex + 1) * CAPTION_PAGE_DURATION_MS),
    orderBy("offsetMs"),
  ];
  return {
    key: `replayCaptions/${streamId}/${pageIndex}`,
    listen: (session, observer) =>
      listenToQuery(query(getStreamCollection(session, streamId, "captions"), ...constraints), observer),
  };
}

export async function sendReplayCommand(session: Session, command: ReplayCommand): Promise<void> {
  await callFunction(session, "replayCommand", command);
}
