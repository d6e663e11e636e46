import type { TraderSummary } from "@hatchport/domain";
import type { TFunction } from "i18next";

export function getTraderName(trader: TraderSummary | null, t: TFunction): string {
  return !trader || trader.isDeleted ? t("common.deletedUser") : trader.displayName;
}
