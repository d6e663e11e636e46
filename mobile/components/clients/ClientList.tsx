import {
  filterClients,
  getCountryName,
  groupClientsByCountry,
  type Client,
  type ClientFilter,
} from "@hatchport/domain";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { List, NoMatches, Text } from "@/components/core";
import { GUTTER } from "@/constants/tokens";
import { useLanguage } from "@/hooks/useLanguage";

import { BalanceCard } from "./BalanceCard";
import { ClientFilters } from "./ClientFilters";
import { ClientRow } from "./ClientRow";

const CONTENT_STYLE = { paddingBottom: GUTTER };

interface CountryHeading {
  id: string;
  country: string;
  clientCount: number;
}

type Row = Client | CountryHeading;

function isClient(row: Row): row is Client {
  return "trader" in row;
}

function CountryRow({ country, clientCount }: CountryHeading): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View className="flex-row items-baseline justify-between gap-3 px-6 pb-2 pt-3">
      <Text role="heading" variant="strong" color="secondary" className="shrink">
        {country ? getCountryName(country, language) : t("clients.deletedAccounts")}
      </Text>
      <Text variant="caption" color="muted">
        {t("clients.clientCount", { count: clientCount })}
      </Text>
    </View>
  );
}

function renderRow({ item }: { item: Row }): ReactElement {
  return isClient(item) ? <ClientRow client={item} /> : <CountryRow {...item} />;
}

/** Clients by country, under the totals of all those that match the search and filters. */
export function ClientList({
  clients,
  isComplete,
}: {
  clients: Client[];
  isComplete: boolean;
}): ReactElement {
  const language = useLanguage();
  const [filter, setFilter] = useState<ClientFilter>({ searchText: "" });
  const groups = useMemo(() => groupClientsByCountry(clients, language), [clients, language]);
  const rows = groups.flatMap((group): Row[] => {
    const matches = filterClients(group.clients, filter, language);
    const heading = { id: `country/${group.country}`, country: group.country, clientCount: matches.length };
    return matches.length > 0 ? [heading, ...matches] : [];
  });
  const balances = rows.filter(isClient).flatMap((client) => client.balances);
  return (
    <>
      <ClientFilters filter={filter} onChange={setFilter} />
      <List
        // Each filter gets a new list, so that its results start at the top.
        key={JSON.stringify(filter)}
        data={rows}
        renderItem={renderRow}
        getItemType={(row) => (isClient(row) ? "client" : "country")}
        contentContainerStyle={CONTENT_STYLE}
        ListEmptyComponent={NoMatches}
        ListHeaderComponent={
          <View className="px-gutter pb-1 pt-4">
            {rows.length > 0 && <BalanceCard balances={balances} isComplete={isComplete} />}
          </View>
        }
      />
    </>
  );
}
