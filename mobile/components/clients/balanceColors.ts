import type { BalanceKind } from "@hatchport/domain";

import type { TextColor } from "@/components/core";

export const BALANCE_COLORS: Record<BalanceKind, TextColor> = {
  sold: "ink",
  bought: "ink",
  receivable: "success",
  payable: "danger",
};
