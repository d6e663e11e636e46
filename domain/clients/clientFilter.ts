import { normalizeSearchText } from "../common";
import { getCountryName, type Language } from "../languages";
import type { Client } from "./client";
import { isSameTag } from "./clientNote";

export interface ClientFilter {
  searchText: string;
  hasOpenDeals?: boolean;
  hasMoneyDue?: boolean;
  tag?: string;
}

export interface CountryGroup {
  /** Empty for deleted accounts. */
  country: string;
  clients: Client[];
}

function containsWords({ trader, note }: Client, words: string[], language: Language): boolean {
  const fields = [
    trader.displayName,
    getCountryName(trader.country, language),
    note?.text,
    ...(note?.tags ?? []),
  ];
  const clientText = normalizeSearchText(fields.join(" "));
  return words.every((word) => clientText.includes(word));
}

/** The search covers the name, the country's name in `language`, the note and the tags. */
export function filterClients(clients: Client[], filter: ClientFilter, language: Language): Client[] {
  const { hasOpenDeals, hasMoneyDue, tag } = filter;
  const words = normalizeSearchText(filter.searchText).split(" ").filter(Boolean);
  return clients
    .filter(({ openDealCount }) => !hasOpenDeals || openDealCount > 0)
    .filter(
      ({ balances }) => !hasMoneyDue || balances.some(({ receivable, payable }) => receivable + payable > 0),
    )
    .filter(({ note }) => !tag || note?.tags.some((clientTag) => isSameTag(clientTag, tag)))
    .filter((client) => words.length === 0 || containsWords(client, words, language));
}

/** Sorts countries, and the clients of each, by name in `language`. Deleted accounts come last. */
export function groupClientsByCountry(clients: Client[], language: Language): CountryGroup[] {
  const collator = new Intl.Collator(language);
  const sortedClients = [...clients].sort((first, second) =>
    collator.compare(first.trader.displayName, second.trader.displayName),
  );
  const groups = new Map<string, CountryGroup>();
  for (const client of sortedClients) {
    const { country } = client.trader;
    const group = groups.get(country) ?? { country, clients: [] };
    group.clients.push(client);
    groups.set(country, group);
  }
  return [...groups.values()].sort((first, second) => {
    if (!first.country || !second.country) return first.country ? -1 : 1;
    return collator.compare(
      getCountryName(first.country, language),
      getCountryName(second.country, language),
    );
  });
}
