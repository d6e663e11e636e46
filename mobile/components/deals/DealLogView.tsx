import type { DealEvent } from "@hatchport/domain";
import type { ReactElement, ReactNode } from "react";

import { InlineLoadState } from "@/components/core";
import { useDealContext } from "@/hooks/deals/useDealContext";

/** Shows a loading, offline or error state until the deal has stored events. */
export function DealLogView({ children }: { children(events: DealEvent[]): ReactNode }): ReactElement {
  const { data: events, error } = useDealContext().events;
  return events ? <>{children(events)}</> : <InlineLoadState error={error} />;
}
