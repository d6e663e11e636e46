import { router } from "expo-router";
import FileDown from "lucide-react-native/icons/file-down";
import UsersRound from "lucide-react-native/icons/users-round";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton, NoMatches, SearchField } from "@/components/core";
import { DealList } from "@/components/deals/list/DealList";
import { DealsEmptyState } from "@/components/deals/list/DealsEmptyState";
import { DealViewChips } from "@/components/deals/list/DealViewChips";
import { useExportDeals } from "@/hooks/clients/useExportDeals";
import { getViewFilter, type DealView } from "@/hooks/deals/dealViews";
import { useHasNoDeals } from "@/hooks/deals/useDeals";

export default function DealsScreen(): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<DealView>("all");
  const [searchText, setSearchText] = useState("");
  const hasNoDeals = useHasNoDeals();
  const exportDeals = useExportDeals();
  if (hasNoDeals) return <DealsEmptyState hasDeals={false} />;
  return (
    <View className="flex-1">
      <View className="mb-1 ml-gutter mr-2 mt-3 flex-row items-center">
        <SearchField
          label={t("deals.list.search")}
          value={searchText}
          onChange={setSearchText}
          className="mr-1 flex-1"
        />
        <IconButton icon={UsersRound} label={t("clients.title")} onPress={() => router.push("/clients")} />
        <IconButton
          icon={FileDown}
          label={t("clients.exportDeals")}
          isDisabled={exportDeals.isPending}
          onPress={exportDeals.mutate}
        />
      </View>
      <DealViewChips value={view} onChange={setView} />
      <DealList
        key={view}
        filter={getViewFilter(view, searchText)}
        emptyState={searchText ? <NoMatches /> : <DealsEmptyState hasDeals />}
      />
    </View>
  );
}
