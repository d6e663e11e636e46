import type { Stream } from "@hatchport/domain";
import type { ReactElement } from "react";

import { Text } from "@/components/core";

export function ReplayCard({ stream }: { stream: Stream }): ReactElement {
  return <Text>{stream.title}</Text>;
}
