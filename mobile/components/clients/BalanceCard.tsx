import { BALANCE_KINDS, sumBalances, type CurrencyBalance } from "@hatchport/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Notice, Text } from "@/components/core";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

import { BALANCE_COLORS } from "./balanceColors";

interface BalanceCardProps {
  balances: CurrencyBalance[];
  /** Whether every deal is on the device. */
  isComplete: boolean;
}

/** What was sold and bought and what is due in each direction, with one line for each currency. */
export function BalanceCard({ balances, isComplete }: BalanceCardProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormat();
  return (
    <Card>
      <View className="flex-row flex-wrap p-2">
        {BALANCE_KINDS.map((kind) => {
          const totals = sumBalances(balances, kind);
          return (
            <View key={kind} accessible testID={`balance-${kind}`} className="w-1/2 p-2">
              <Text variant="caption" color="muted">
                {t(`clients.balances.${kind}`)}
              </Text>
              {totals.map(({ amountMinor, currency }) => (
                <Text key={currency} variant="strong" color={BALANCE_COLORS[kind]}>
                  {formatMoney(amountMinor, currency)}
                </Text>
              ))}
              {totals.length === 0 && (
                <Text variant="detail" color="muted">
                  {t("clients.nothing")}
                </Text>
              )}
            </View>
          );
        })}
      </View>
      {!isComplete && <Notice tone="warning" message={t("clients.incomplete")} className="mx-3 mb-3" />}
    </Card>
  );
}
