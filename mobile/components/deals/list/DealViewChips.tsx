import { DEAL_STATUSES } from "@hatchport/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipRow } from "@/components/core";
import type { DealView } from "@/hooks/deals/dealViews";
import { useDealCounts, useTotalDealCount } from "@/hooks/deals/useDeals";

interface DealViewChipsProps {
  value: DealView;
  onChange(view: DealView): void;
}

export function DealViewChips({ value, onChange }: DealViewChipsProps): ReactElement {
  const { t } = useTranslation();
  const countsByStatus = useDealCounts();
  const waitingCount = useTotalDealCount("waitingCount");
  const archivedCount = useTotalDealCount("archivedCount");

  function renderChip(view: DealView, name: string, dealCount = 0): ReactElement {
    const label = dealCount > 0 ? `${name} · ${dealCount}` : name;
    return <Chip key={view} label={label} isSelected={view === value} onPress={() => onChange(view)} />;
  }

  return (
    <ChipRow>
      {renderChip("all", t("deals.list.all"))}
      {(waitingCount > 0 || value === "waiting") && renderChip("waiting", t("deals.yourTurn"), waitingCount)}
      {DEAL_STATUSES.map((status) => {
        const counts = countsByStatus[status];
        return renderChip(
          status,
          t(`dealStatus.${status}`),
          counts && counts.dealCount - counts.archivedCount,
        );
      })}
      {(archivedCount > 0 || value === "archived") &&
        renderChip("archived", t("deals.list.archived"), archivedCount)}
    </ChipRow>
  );
}
