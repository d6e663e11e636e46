import type { Stream } from "@hatchport/domain";
import { useIsFocused } from "@react-navigation/native";

import { useBlocks } from "../chat/useBlocks";
import type { LocalList } from "../useLocalQuery";
import { useStreamList } from "./useStreams";

export type LiveListRow =
  | { id: string; kind: "heading"; state: Stream["state"] }
  | { id: string; kind: Stream["state"]; stream: Stream };

function toSectionRows(streams: Stream[]): LiveListRow[] {
  if (streams.length === 0) return [];
  const { state } = streams[0];
  return [
    { id: state, kind: "heading", state },
    // A stream that changes its state can be in two sections for a moment, so the id includes the state.
    ...streams.map((stream) => ({ id: `${state}/${stream.id}`, kind: state, stream })),
  ];
}

/** Returns the rows of the Live tab. It listens only while the tab is shown, since viewer counts keep changing. */
export function useLiveList(): LocalList<LiveListRow> {
  const isFocused = useIsFocused();
  const blocks = useBlocks().data ?? [];
  const sections = [
    useStreamList("live", isFocused),
    useStreamList("scheduled", isFocused),
    useStreamList("ended", isFocused),
  ];

  function isListed({ hostId, state, replay }: Stream): boolean {
    if (blocks.some((block) => block.id === hostId)) return false;
    return state !== "ended" || (replay !== undefined && replay.state !== "deleting");
  }

  const isLoaded = sections.every(({ data }) => data !== undefined);
  return {
    data: isLoaded ? sections.flatMap(({ data = [] }) => toSectionRows(data.filter(isListed))) : undefined,
    error: sections.find(({ error }) => error)?.error,
    loadMore: () => sections.forEach((section) => section.loadMore()),
  };
}
