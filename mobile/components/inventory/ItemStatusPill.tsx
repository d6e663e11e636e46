import type { InventoryItem } from "@hatchport/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StatusPill, type Tone } from "@/components/core";
import type { StatusFilter } from "@/services/inventory/inventoryQueries";

const STATUS_TONES: Record<StatusFilter, Tone> = {
  available: "success",
  reserved: "warning",
  sold: "info",
  unlisted: "neutral",
};

type ItemState = Pick<InventoryItem, "status" | "listed" | "quantity" | "reservedQuantity">;

export function ItemStatusPill({ item }: { item: ItemState }): ReactElement {
  const { t } = useTranslation();
  const { quantity, reservedQuantity } = item;
  const status = item.status === "available" && !item.listed ? "unlisted" : item.status;
  const label =
    status === "reserved" && reservedQuantity < quantity
      ? t("inventory.partlyReserved", { reservedQuantity, quantity })
      : t(`inventory.status.${status}`);
  return <StatusPill label={label} tone={STATUS_TONES[status]} className="shrink" />;
}
