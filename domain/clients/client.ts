import type { TraderSummary } from "../users";
import type { ClientNoteFields } from "./clientNote";

/** `receivable` is what a client still owes the user, and `payable` is what the user still owes. */
export const BALANCE_KINDS = ["sold", "bought", "receivable", "payable"] as const;
export type BalanceKind = (typeof BALANCE_KINDS)[number];

/** The sums of the deals in one currency, in minor units. */
export type CurrencyBalance = Record<BalanceKind, number> & { currency: string };

export interface CurrencyTotal {
  currency: string;
  amountMinor: number;
}

/** A trader with whom the user has at least one deal. */
export interface Client {
  id: string;
  trader: TraderSummary;
  dealCount: number;
  openDealCount: number;
  balances: CurrencyBalance[];
  note?: ClientNoteFields;
}

/** Returns one total for each currency, omitting zeros. Currencies are never converted. */
export function sumBalances(balances: CurrencyBalance[], kind: BalanceKind): CurrencyTotal[] {
  const totals = new Map<string, number>();
  for (const balance of balances)
    totals.set(balance.currency, (totals.get(balance.currency) ?? 0) + balance[kind]);
  return [...totals]
    .map(([currency, amountMinor]) => ({ currency, amountMinor }))
    .filter(({ amountMinor }) => amountMinor > 0)
    .sort((first, second) => (first.currency < second.currency ? -1 : 1));
}
