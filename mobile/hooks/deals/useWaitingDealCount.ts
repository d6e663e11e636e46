export function useWaitingDealCount(): number {
  return 0;
}
