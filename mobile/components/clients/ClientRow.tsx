import { BALANCE_KINDS, sumBalances, type BalanceKind, type Client } from "@hatchport/domain";
import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Avatar, StatusPill, Text } from "@/components/core";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";
import { getTraderName } from "@/utils/traderName";

import { BALANCE_COLORS } from "./balanceColors";
import { TagList } from "./TagList";

function BalanceLine({ client, kind }: { client: Client; kind: BalanceKind }): ReactElement | null {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormat();
  const totals = sumBalances(client.balances, kind);
  if (totals.length === 0) return null;
  return (
    <View className="flex-row justify-between gap-3">
      <Text variant="caption" color="muted" className="shrink">
        {t(`clients.balances.${kind}`)}
      </Text>
      <Text variant="label" color={BALANCE_COLORS[kind]} className="text-right">
        {totals.map(({ amountMinor, currency }) => formatMoney(amountMinor, currency)).join("\n")}
      </Text>
    </View>
  );
}

export const ClientRow = memo(function ClientRow({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const { id, trader, dealCount, openDealCount, note } = client;
  return (
    <Pressable
      role="button"
      testID="client-row"
      onPress={() => router.push(`/client/${id}`)}
      className="mx-gutter mb-2 gap-1.5 rounded-card border border-line bg-surface px-4 py-3 active:bg-field"
    >
      <View className="flex-row items-center gap-3 pb-1">
        <Avatar trader={trader} />
        <View className="flex-1">
          <Text variant="heading" numberOfLines={1}>
            {getTraderName(trader, t)}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="caption" color="muted">
              {t("clients.dealCount", { count: dealCount })}
            </Text>
            {openDealCount > 0 && (
              <StatusPill tone="info" label={t("clients.openCount", { count: openDealCount })} />
            )}
          </View>
        </View>
      </View>
      {BALANCE_KINDS.map((kind) => (
        <BalanceLine key={kind} client={client} kind={kind} />
      ))}
      {note?.text ? (
        <Text
          variant="caption"
          color="secondary"
          numberOfLines={2}
          className="mt-1 border-t border-field pt-2"
        >
          {note.text}
        </Text>
      ) : null}
      <TagList tags={note?.tags} />
    </Pressable>
  );
});
