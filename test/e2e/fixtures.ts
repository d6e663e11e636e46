import "../support/environment";

import type { TraderAccount } from "@hatchport/dev/seed/traders";
import { openConversation } from "@hatchport/functions/chat/openConversation";
import { test as baseTest, expect, type BrowserContextOptions, type Page } from "@playwright/test";

import { createAccount } from "../support/accounts";
import { openDevice, signIn } from "../support/pages";

export { expect };

export interface Trader extends TraderAccount {
  page: Page;
}

interface Fixtures {
  /** Creates a trader and signs them in on a device of their own. An uncaught page error fails the test. */
  createTrader(overrides?: Partial<TraderAccount>, options?: BrowserContextOptions): Promise<Trader>;
}

export const test = baseTest.extend<Fixtures>({
  async createTrader({ browser }, provideFixture) {
    const pages: Page[] = [];
    const pageErrors: Error[] = [];
    await provideFixture(async (overrides, options) => {
      const [account, page] = await Promise.all([createAccount(overrides), openDevice(browser, options)]);
      pages.push(page);
      page.on("pageerror", (error) => pageErrors.push(error));
      await signIn(page, account);
      return { ...account, page };
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(pageErrors).toEqual([]);
  },
});

/** Creates the conversation of two traders and opens it on the device of each who has one. */
export async function openChat(first: Trader, second: TraderAccount & { page?: Page }) {
  const conversationId = await openConversation(first.id, second.id);
  for (const { page } of [first, second]) {
    await page?.goto(`/chat/${conversationId}`);
    await page?.getByTestId("message-list").waitFor();
  }
  return conversationId;
}
