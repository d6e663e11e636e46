import { getCountryName, type Client, type Deal } from "@hatchport/domain";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar, Card, List, ListRow, Text } from "@/components/core";
import { DealRow } from "@/components/deals/DealRow";
import { useClientDeals } from "@/hooks/clients/useClients";
import { useLanguage } from "@/hooks/useLanguage";
import { getTraderName } from "@/utils/traderName";

import { BalanceCard } from "./BalanceCard";
import { ClientNoteCard } from "./ClientNoteCard";

function renderDeal({ item }: { item: Deal }): ReactElement {
  return <DealRow hidesCounterpart deal={item} />;
}

/** The user's totals, private note and deals with one client. */
export function ClientDetails({ client, isComplete }: { client: Client; isComplete: boolean }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const deals = useClientDeals(client.id);
  const { id, trader, balances, dealCount } = client;
  return (
    <List
      data={deals.data}
      renderItem={renderDeal}
      onEndReached={deals.loadMore}
      ListHeaderComponent={
        <View className="gap-3 px-gutter pb-2 pt-4">
          <Card>
            <ListRow
              leading={<Avatar trader={trader} />}
              title={getTraderName(trader, t)}
              hint={getCountryName(trader.country, language)}
              onPress={trader.isDeleted ? undefined : () => router.push(`/trader/${id}`)}
            />
          </Card>
          <BalanceCard balances={balances} isComplete={isComplete} />
          <ClientNoteCard clientId={id} />
          <Text role="heading" variant="strong" color="secondary" className="px-1 pt-1">
            {t("clients.dealCount", { count: dealCount })}
          </Text>
        </View>
      }
    />
  );
}
