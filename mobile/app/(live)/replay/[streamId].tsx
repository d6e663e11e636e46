import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { StreamLoader } from "@/components/live/StreamLoader";
import { ReplayScreen } from "@/components/replays/ReplayScreen";

export default function ReplayRoute(): ReactElement {
  const { streamId } = useLocalSearchParams<{ streamId: string }>();
  return <StreamLoader streamId={streamId}>{(stream) => <ReplayScreen stream={stream} />}</StreamLoader>;
}
