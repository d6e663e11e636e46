import "./environment";

import { randomUUID } from "node:crypto";

import { createTraderAccount, type TraderAccount } from "@hatchport/dev/seed/traders";

/** Creates a trader with a unique id, so that tests share one backend without clearing it. */
export async function createAccount(overrides: Partial<TraderAccount> = {}): Promise<TraderAccount> {
  const id = randomUUID().replaceAll("-", "");
  const account: TraderAccount = {
    id,
    email: `${id}@hatchport.test`,
    displayName: `Trader ${id.slice(0, 6)}`,
    country: "US",
    language: "en",
    ...overrides,
  };
  await createTraderAccount(account);
  return account;
}
