import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { StreamLoader } from "@/components/live/StreamLoader";
import { StreamView } from "@/components/live/StreamView";

export default function StreamScreen(): ReactElement {
  const { streamId } = useLocalSearchParams<{ streamId: string }>();
  return (
    <StreamLoader streamId={streamId}>
      {(stream) => <StreamView key={stream.id} stream={stream} />}
    </StreamLoader>
  );
}
