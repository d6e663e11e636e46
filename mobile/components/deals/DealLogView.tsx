import type { DealEvent } from "@hatchport/domain";
import type { ReactElement, ReactNode } from "react";

import { useDealContext } from "@/hooks/deals/useDealContext";

import { InlineLoadState } from "./InlineLoadState";

/** Shows a loading, offline or error state until the deal has stored events. */
export function DealLogView({ children }: { children(events: DealEvent[]): ReactNode }): ReactElement {
  const { data: events, error } = useDealContext().events;
  return events ? <>{children(events)}</> : <InlineLoadState error={error} />;
}
