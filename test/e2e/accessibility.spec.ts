import "../support/environment";

import { randomUUID } from "node:crypto";

import { createDevServerPorts } from "@hatchport/dev/functions/ports";
import type { TraderAccount } from "@hatchport/dev/seed/traders";
import { startReplay } from "@hatchport/functions/replays";
import type { BrowserContextOptions, Locator } from "@playwright/test";

import { createAccount } from "../support/accounts";
import { createClient } from "../support/clients";
import { createDeal } from "../support/deals";
import { createItem } from "../support/items";
import { writeMessageHistory } from "../support/messageHistory";
import { signUp } from "../support/pages";
import { createEndedStream } from "../support/replays/endedStreams";
import { createTextFunction } from "../support/texts";
import { chooseFiles, getButton } from "./inventoryPages";
import { test } from "./liveFixtures";
import { auditScreen } from "./screenAudit";

interface Variant {
  name: string;
  account?: Partial<TraderAccount>;
  device?: BrowserContextOptions;
}

const COMPOSITION_TIMEOUT_MS = 150_000;

const VARIANTS: Variant[] = [
  { name: "at 360 points" },
  { name: "in dark mode", device: { colorScheme: "dark" } },
  { name: "in German", account: { language: "de" } },
  { name: "at 1280 points", device: { viewport: { width: 1280, height: 800 } } },
];

/** `routes` maps each path to an element that appears once the route has loaded its data. */
async function auditRoutes(routes: Record<string, Locator>): Promise<void> {
  for (const [path, content] of Object.entries(routes)) {
    await content.page().goto(path);
    await auditScreen(path, content);
  }
}

/** Gives `buyer` an item, and a chat and an agreed deal with a seller who lists another item. */
async function createTrade(buyer: TraderAccount) {
  const seller = await createAccount({ displayName: "Reptilienzucht Oberschleißheim", country: "DE" });
  const [ownItem, listedItem, deal] = await Promise.all([
    createItem(buyer.id, { description: "Calm and feeding well. ".repeat(40) }),
    createItem(seller.id, { morph: "Banana Pied" }),
    createDeal(seller.id, buyer.id, { status: "agreed" }),
  ]);
  await writeMessageHistory(deal.conversationId, buyer.id, 2);
  return { seller, ownItem, listedItem, deal };
}

for (const { name, account, device } of VARIANTS) {
  test(`the main screens are accessible ${name}`, async ({ createTrader }) => {
    const trader = await createTrader(account, device);
    const { page } = trader;
    const t = createTextFunction(trader.language);
    const { seller } = await createTrade(trader);
    const openTab = (label: string) => page.getByRole("tab", { name: label }).click();

    await auditScreen("Chats", page.getByRole("button", { name: seller.displayName }));
    await openTab(t("tabs.inventory"));
    await auditScreen("Inventory", page.getByTestId("item-card"));
    await openTab(t("tabs.live"));
    await auditScreen("Live", getButton(page, t("live.goLive")));
    await getButton(page, t("settings.title")).click();
    await auditScreen("Settings", page.getByText(t("settings.preferences"), { exact: true }));
    await getButton(page, t("common.back")).click();
    await openTab(t("tabs.deals"));
    await auditScreen("Deals", page.getByTestId("deal-row"));
    await page.getByTestId("deal-row").click();
    await auditScreen("the deal", page.getByTestId("deal-event"));
    await getButton(page, t("deals.openChat")).click();
    await auditScreen("the chat", page.getByRole("button", { name: t("offers.viewDeal") }));
  });
}

test("the other trading and account screens are accessible", async ({ createTrader }) => {
  const trader = await createTrader();
  const { page } = trader;
  const { seller, ownItem, listedItem, deal } = await createTrade(trader);
  await auditRoutes({
    "/new-chat": page.getByText("Find a trader"),
    [`/chat-deals/${deal.conversationId}`]: page.getByTestId("deal-row"),
    "/clients": page.getByRole("button", { name: "1 deal" }),
    [`/client/${seller.id}`]: page.getByText("Private note and tags"),
    [`/trader/${seller.id}`]: page.getByTestId("item-card"),
    [`/item/${ownItem.id}`]: getButton(page, "Edit"),
    [`/edit-item/${ownItem.id}`]: page.getByText("Price and stock"),
    "/new-item": page.getByRole("heading", { name: "Add animal" }),
    "/blocked-users": page.getByText("Nobody is blocked"),
    "/delete-account": page.getByText("Deals affected: 1"),
    "/unknown-path": page.getByText("Page not found"),
    [`/item/${listedItem.id}`]: getButton(page, "Make offer"),
  });
  await getButton(page, "Make offer").click();
  await auditScreen("the offer sheet", page.getByRole("dialog").getByRole("button", { name: "Send offer" }));
});

test("the import screens are accessible", async ({ createTrader }) => {
  const { page } = await createTrader();
  await auditRoutes({ "/import-inventory": getButton(page, "Choose a file") });
  const buffer = Buffer.from("Species,Morph,Price\nBall Python,Pastel,250\n");
  await chooseFiles(page, "Choose a file", [{ name: "animals.csv", mimeType: "text/csv", buffer }]);
  await auditScreen("the import preview", getButton(page, "Import 1 row"));
});

test("the stream screens are accessible", async ({ createSpeaker, hostStream }) => {
  const host = await createClient();
  const endedStreamId = await createEndedStream(host.account);
  await startReplay(createDevServerPorts(), endedStreamId);
  const [{ page }, liveStreamId] = await Promise.all([createSpeaker(), hostStream(host)]);
  page.setDefaultTimeout(COMPOSITION_TIMEOUT_MS);
  await auditRoutes({
    "/go-live": getButton(page, "Start stream"),
    [`/stream/${liveStreamId}`]: page.getByTestId("stage-tile"),
    [`/replay/${endedStreamId}`]: getButton(page, "Back 10 seconds"),
  });
});

test("the sign-in and welcome screens are accessible", async ({ page }) => {
  await page.goto("/");
  await auditScreen("/sign-in", getButton(page, "Sign in"));
  await auditRoutes({
    "/reset-password": getButton(page, "Send link"),
    "/sign-up": getButton(page, "Sign up"),
  });
  await signUp(page, `${randomUUID()}@hatchport.test`);
  await auditScreen("/welcome", getButton(page, "Start trading"));
});

test("a dialog above a sheet is accessible, and so is the sheet afterwards", async ({ createTrader }) => {
  const { page } = await createTrader();
  await getButton(page, "Settings").click();
  await page.getByRole("button", { name: "Edit profile" }).click();
  const sheet = page.getByRole("dialog", { name: "Edit profile" });
  await sheet.getByRole("textbox", { name: "Display name" }).fill("Another name");

  await getButton(page, "Close").click();
  await auditScreen("the dialog", page.getByRole("dialog", { name: "Discard changes?" }));
  await getButton(page, "Keep editing").click();
  await auditScreen("the sheet", sheet);
});
