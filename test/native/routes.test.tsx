import { readdirSync } from "node:fs";

import { expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";

import { CONVERSATION_ID, ENDED_STREAM, ITEM, LIVE_STREAM, PARTNER, SHIPPED_LOG } from "./support/fixtures";
import { renderApp, ROUTES_DIRECTORY, type AppOptions } from "./support/renderApp";

type RouteCase = [route: string, url: string, expectedTexts: string[], options?: AppOptions];
type RenderedNode = string | { type: string; children: RenderedNode[] | null };

const SIGNED_OUT: AppOptions = { account: "signedOut" };
const WITH_STREAMS: AppOptions = { isOnline: true, streams: [LIVE_STREAM, ENDED_STREAM] };

const ROUTE_CASES: RouteCase[] = [
  ["(auth)/sign-in", "/sign-in", ["Sign in", "Password"], SIGNED_OUT],
  ["(auth)/sign-up", "/sign-up", ["At least 8 characters"], SIGNED_OUT],
  ["(auth)/reset-password", "/reset-password", ["E-mail"], SIGNED_OUT],
  ["welcome", "/welcome", ["Display name", "Country", "English"], { account: "needsProfile" }],
  ["+not-found", "/no-such-page", ["Page not found"]],
  ["(tabs)/index", "/", ["Jonas Müller", "Is she eating?"]],
  ["(tabs)/deals", "/deals", ["Jonas Müller", "460.00 EUR"]],
  ["(tabs)/inventory", "/inventory", ["Banana Pied", "1,250.50 USD"]],
  ["(tabs)/live", "/live", ["Spring hatchlings", "Rack tour"], WITH_STREAMS],
  [
    "(chat)/chat/[conversationId]",
    `/chat/${CONVERSATION_ID}`,
    ["Is she eating?", "Banana Pied", "460.00 EUR", "Shipment sent"],
  ],
  ["(chat)/new-chat", "/new-chat", ["New chat"]],
  [
    "(deal)/deal/[dealId]",
    `/deal/${SHIPPED_LOG.deal.id}`,
    ["Leopard Gecko", "690.00 EUR", "771234567890", "US-204", "Export record"],
  ],
  ["(deal)/chat-deals/[conversationId]", `/chat-deals/${CONVERSATION_ID}`, ["460.00 EUR", "690.00 EUR"]],
  ["(item)/item/[itemId]", `/item/${ITEM.id}`, ["Banana Pied", "Jun 14, 2025", "2 of 10 reserved"]],
  ["(item)/edit-item/[itemId]", `/edit-item/${ITEM.id}`, ["Species", "1,250.50 USD"]],
  ["(item)/new-item", "/new-item", ["Species", "USD"]],
  ["(item)/import-inventory", "/import-inventory", ["CSV"]],
  ["(live)/go-live", "/go-live", ["Go live", "English"]],
  [
    "(live)/stream/[streamId]",
    `/stream/${LIVE_STREAM.id}`,
    ["Spring hatchlings", "Jonas Müller"],
    WITH_STREAMS,
  ],
  ["(live)/replay/[streamId]", `/replay/${ENDED_STREAM.id}`, ["Rack tour", "1:30"], WITH_STREAMS],
  ["(settings)/settings", "/settings", ["Maya Collins", "Sign out"]],
  ["(settings)/blocked-users", "/blocked-users", ["Sven Berg"]],
  ["(settings)/delete-account", "/delete-account", ["Delete account", "Password"]],
  ["(trader)/trader/[userId]", `/trader/${PARTNER.id}`, ["Jonas Müller", "Germany", "17", "Local time"]],
  ["(trader)/clients", "/clients", ["Germany", "2 deals", "690.00 EUR", "Repeat"]],
  ["(trader)/client/[userId]", `/client/${PARTNER.id}`, ["Has a table at Hamm", "Leopard Gecko"]],
];

/** A string outside `Text` is an error on a phone, and goes unnoticed in a browser. */
function findStringsOutsideText(nodes: RenderedNode[]): string[] {
  return nodes.flatMap((node) => {
    if (typeof node === "string") return [node];
    return node.type === "Text" ? [] : findStringsOutsideText(node.children ?? []);
  });
}

test("every route file has a case", () => {
  const routes = readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((file) => /(?<!_layout)\.tsx?$/.test(file))
    .map((file) => file.replace(/\.tsx?$/, "").replaceAll("\\", "/"));
  expect(ROUTE_CASES.map(([route]) => route).sort()).toEqual(routes.sort());
});

for (const [route, url, expectedTexts, options] of ROUTE_CASES) {
  test(`${route} renders its content`, async () => {
    const view = await renderApp(url, options);

    expect(view.getSegments().join("/")).toBe(route.replace(/\/index$/, ""));
    const missingTexts = expectedTexts.filter(
      (text) => screen.queryAllByText(text, { exact: false }).length === 0,
    );
    expect(missingTexts).toEqual([]);
    expect(findStringsOutsideText([screen.toJSON()].flat())).toEqual([]);
  });
}
