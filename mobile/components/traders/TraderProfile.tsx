import type { User } from "@hatchport/domain";
import { router } from "expo-router";
import Egg from "lucide-react-native/icons/egg";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, EmptyState, ListRow, NoMatches, Notice, SearchField, Text } from "@/components/core";
import { ItemGrid } from "@/components/inventory/ItemGrid";
import { useClientDeals } from "@/hooks/clients/useClients";
import { useTraderItems } from "@/hooks/inventory/useTraderItems";

import { TraderHero } from "./TraderHero";
import { TraderStats } from "./TraderStats";

const MAX_ITEMS_WITHOUT_SEARCH = 6;

function ClientLink({ traderId }: { traderId: string }): ReactElement | null {
  const { t } = useTranslation();
  const deals = useClientDeals(traderId);
  if (!deals.data?.length) return null;
  return (
    <Card>
      <ListRow
        icon={NotebookPen}
        title={t("trader.dealsAndNotes")}
        onPress={() => router.push(`/client/${traderId}`)}
      />
    </Card>
  );
}

/** A trader's public record above the animals that they have available. */
export function TraderProfile({ trader, isOwn }: { trader: User; isOwn: boolean }): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState<string>();
  const items = useTraderItems(trader.id, searchText);
  const hasSearch = searchText !== undefined || (items.data?.length ?? 0) > MAX_ITEMS_WITHOUT_SEARCH;
  return (
    <ItemGrid
      items={items}
      emptyState={
        searchText ? (
          <NoMatches />
        ) : (
          <EmptyState icon={Egg} title={t("trader.noAnimals.title")} hint={t("trader.noAnimals.hint")} />
        )
      }
      header={
        <View>
          <TraderHero trader={trader} />
          <View className="gap-3 px-gutter pb-1.5 pt-4">
            <TraderStats trader={trader} />
            {isOwn ? <Notice message={t("trader.ownPage")} /> : <ClientLink traderId={trader.id} />}
            <Text role="heading" variant="heading" className="mt-2">
              {t("trader.animals")}
            </Text>
            {hasSearch && (
              <SearchField label={t("trader.search")} value={searchText ?? ""} onChange={setSearchText} />
            )}
          </View>
        </View>
      }
    />
  );
}
