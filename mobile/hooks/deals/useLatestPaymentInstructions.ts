import { DEALS } from "@/services/deals/dealService";
import { findLatestPaymentInstructions, type SentInstructions } from "@/services/deals/paymentInstructions";

import { useLocalQuery } from "../useLocalQuery";

/** Returns the payment instructions that the user last saved in a stored sale in `currency`, if any. */
export function useLatestPaymentInstructions(currency: string): SentInstructions | null {
  const { data } = useLocalQuery(
    { collections: [DEALS], key: ["latestPaymentInstructions", currency] },
    (session) => findLatestPaymentInstructions(session, currency),
  );
  return data ?? null;
}
