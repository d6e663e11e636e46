import { useTotalDealCount } from "./useDeals";

export function useWaitingDealCount(): number {
  return useTotalDealCount("waitingCount");
}
