import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Notice, Section, Sheet } from "@/components/core";
import { DealRow } from "@/components/deals/DealRow";
import { useDeal } from "@/hooks/deals/useDeals";
import type { DeletionRefusal } from "@/hooks/inventory/useItemDeletion";

function ActiveDealRow({ dealId }: { dealId: string }): ReactElement | null {
  const { data: deal } = useDeal(dealId);
  return deal ? <DealRow deal={deal} /> : null;
}

interface DeletionRefusalSheetProps {
  refusal: DeletionRefusal;
  onClose(): void;
}

/** Explains why items were not deleted and links to their deals. It hides while one of those is open. */
export function DeletionRefusalSheet({ refusal, onClose }: DeletionRefusalSheetProps): ReactElement {
  const { t } = useTranslation();
  const { blockedItemIds, dealIds, deletedCount } = refusal;
  return (
    <Sheet isOpen={useIsFocused()} title={t("inventory.delete.blockedTitle")} onClose={onClose}>
      <Notice tone="warning" message={t("inventory.delete.blocked", { count: blockedItemIds.length })} />
      {deletedCount > 0 && <Notice tone="success" message={t("inventory.delete.othersDeleted")} />}
      <Section title={t("inventory.delete.activeDeals")}>
        <View className="-mx-gutter">
          {dealIds.map((dealId) => (
            <ActiveDealRow key={dealId} dealId={dealId} />
          ))}
        </View>
      </Section>
    </Sheet>
  );
}
