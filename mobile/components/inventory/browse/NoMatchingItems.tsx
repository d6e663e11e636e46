import FunnelX from "lucide-react-native/icons/funnel-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, NoMatches } from "@/components/core";
import type { InventoryFilter } from "@/services/inventory/inventoryQueries";

interface NoMatchingItemsProps {
  filter: InventoryFilter;
  onChange(filter: InventoryFilter): void;
}

/** The empty state of a search or filter. Clearing the filters keeps the search text and the sort order. */
export function NoMatchingItems({ filter, onChange }: NoMatchingItemsProps): ReactElement {
  const { t } = useTranslation();
  const { species, sex, status, searchText, sort } = filter;
  if (!species && !sex && !status) return <NoMatches />;
  return (
    <EmptyState
      icon={FunnelX}
      tone="neutral"
      title={t("common.noMatches.title")}
      hint={t("inventory.filters.noMatches")}
      action={{
        variant: "outlined",
        label: t("inventory.filters.clear"),
        onPress: () => onChange({ searchText, sort }),
      }}
    />
  );
}
