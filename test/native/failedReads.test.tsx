import { afterEach, beforeEach, expect, jest, test } from "@jest/globals";
import { screen, within } from "@testing-library/react-native";

import { CLIENT_NOTES } from "@/services/clients/clientNoteService";
import { DEALS } from "@/services/deals/dealService";
import { LocalStore } from "@/services/storage/localStore";
import * as listeners from "@/services/sync/listen";

import { buildProof } from "../support/dealCommands";
import { DealLog } from "../support/dealLogs";
import { CONVERSATION_ID, ENDED_STREAM, LIVE_STREAM, PARTNER, SHIPPED_LOG, USER } from "./support/fixtures";
import { renderApp, type AppOptions } from "./support/renderApp";

const ONLINE: AppOptions = { isOnline: true, streams: [LIVE_STREAM, ENDED_STREAM] };
const STALE_TEXT = "This may be out of date. Reconnecting…";

let spies: { mockRestore(): void }[] = [];

function failListener(_query: unknown, observer: { error?(error: Error): void }) {
  observer.error?.(new Error("resource-exhausted"));
  return () => {};
}

/** Replaces the result of reading any single document of `collectionName` from the device. */
function mockStoredDocument(collectionName: string, readDocument: () => Promise<unknown>) {
  const { getDocument } = LocalStore.prototype;
  spies.push(
    jest.spyOn(LocalStore.prototype, "getDocument").mockImplementation(function (
      this: LocalStore,
      collection,
      id,
    ) {
      return collection.name === collectionName ? readDocument() : getDocument.call(this, collection, id);
    } as typeof getDocument),
  );
}

beforeEach(() => {
  spies = [
    jest.spyOn(listeners, "listenToQuery").mockImplementation(failListener),
    jest.spyOn(listeners, "listenToSnapshots").mockImplementation(failListener),
  ];
});

afterEach(() => spies.forEach((spy) => spy.mockRestore()));

test("a stored deal warns that it may be out of date", async () => {
  await renderApp(`/deal/${SHIPPED_LOG.deal.id}`, ONLINE);

  expect(screen.queryByText(STALE_TEXT)).not.toBeNull();
});

test("an offer that can be answered warns that it may be out of date", async () => {
  await renderApp(`/chat/${CONVERSATION_ID}`, ONLINE);

  expect(within(screen.getByTestId("offer-card")).queryByText(STALE_TEXT)).not.toBeNull();
});

test("an offer card whose deal is not stored reports the failed read", async () => {
  mockStoredDocument(DEALS.name, async () => null);

  await renderApp(`/chat/${CONVERSATION_ID}`, ONLINE);

  expect(within(screen.getByTestId("offer-card")).queryByText("Couldn't load this")).not.toBeNull();
});

test("a proof that is not stored cannot be answered", async () => {
  const { deal } = new DealLog({ seller: USER, buyer: PARTNER })
    .acceptOffer()
    .runCommand("buyer", { type: "uploadProof", fileUrl: "proof", proof: buildProof() });
  mockStoredDocument(DEALS.name, async () => deal);

  await renderApp(`/deal/${deal.id}`, ONLINE);

  expect(
    screen.queryAllByRole("button", { name: /Confirm payment|Not received/, disabled: true }),
  ).toHaveLength(2);
});

test("a client's note reports a failed read", async () => {
  mockStoredDocument(CLIENT_NOTES.name, () => Promise.reject(new Error("disk I/O error")));

  await renderApp(`/client/${PARTNER.id}`, ONLINE);

  expect(screen.queryByText("Couldn't load this")).not.toBeNull();
});

test("a stream's chat reports a failed read", async () => {
  await renderApp(`/stream/${LIVE_STREAM.id}`, ONLINE);

  expect(screen.queryByText("Stream chat · Couldn't load this")).not.toBeNull();
});

test("a replay reports a failed read of its captions", async () => {
  await renderApp(`/replay/${ENDED_STREAM.id}`, ONLINE);

  expect(screen.queryByText("Captions · Couldn't load this")).not.toBeNull();
});
