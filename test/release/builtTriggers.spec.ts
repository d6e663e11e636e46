// The built functions have no translation models, so a translation's effect is `translationFailed`.
import "../support/environment";

import { buildMessage } from "@hatchport/dev/seed/buildMessage";
import { getConversationId } from "@hatchport/domain";
import { expect, test } from "@playwright/test";

import { startTestBackend } from "../support/backend";
import { buildShipment } from "../support/dealCommands";
import { DealLog, LOG_BUYER as BUYER, LOG_SELLER as SELLER } from "../support/dealLogs";
import { buildItem } from "../support/items";
import { listBuiltFunctions } from "./builtFunctions";
import { IsolatedProject } from "./isolatedProject";

const START_TIME = Date.parse("2026-03-01T12:00:00Z");
const CONVERSATION_ID = getConversationId(SELLER.id, BUYER.id);
const CONVERSATION_PATH = `conversations/${CONVERSATION_ID}`;
const SELLER_PATH = `users/${SELLER.id}`;
const STREAM_ID = "tour";
const STREAM_PATH = `streams/${STREAM_ID}`;
const LIVE_STREAM = {
  hostId: SELLER.id,
  title: "Our new hatchlings",
  sourceLang: "en",
  state: "live",
  stageUserIds: [SELLER.id],
  startedAt: START_TIME,
};
const STREAM_TEXT = { text: "She eats well.", lang: "en", translations: {}, at: START_TIME + 5000 };

let project: IsolatedProject;
let stopBackend;

test.beforeAll(async () => {
  test.setTimeout(600_000);
  stopBackend = await startTestBackend();
});

test.afterAll(() => stopBackend?.());

test.beforeEach(async () => {
  project = new IsolatedProject();
  await project.storeDocuments({
    [SELLER_PATH]: { ...SELLER, language: "en", autoTranslate: true },
    [`users/${BUYER.id}`]: { ...BUYER, language: "ja", autoTranslate: true },
    [CONVERSATION_PATH]: {
      memberIds: [SELLER.id, BUYER.id],
      members: { [SELLER.id]: SELLER, [BUYER.id]: BUYER },
      receivedCounts: { [SELLER.id]: 0, [BUYER.id]: 0 },
    },
    [STREAM_PATH]: LIVE_STREAM,
    [`${STREAM_PATH}/room/translation`]: { languages: ["ja"] },
  });
});

test.afterEach(() => project.close());

test("every built function that is not a callable has a test here", () => {
  expect(listBuiltFunctions("eventTrigger")).toEqual([
    "onAccountDeletionRequested",
    "onCaptionCreated",
    "onChatLineCreated",
    "onDealEventCreated",
    "onMessageCreated",
    "onProfileWritten",
  ]);
  expect(listBuiltFunctions("taskQueueTrigger")).toEqual(["composeReplay", "translateStreamTitle"]);
  expect(listBuiltFunctions("scheduleTrigger")).toEqual(["sweepDealDeadlines", "sweepStreams"]);
});

test("onAccountDeletionRequested erases the profile and the inventory", async () => {
  await project.storeDocuments({ "inventory/gecko": buildItem(SELLER.id) });

  await project.deliverWrite("onAccountDeletionRequested", `accountDeletions/${SELLER.id}`, {
    requestedAt: START_TIME,
  });

  expect(await project.readDocument(SELLER_PATH)).toBeUndefined();
  expect(await project.readDocument("inventory/gecko")).toBeUndefined();
});

test("onCaptionCreated broadcasts the caption with its offset", async () => {
  const caption = { ...STREAM_TEXT, streamId: STREAM_ID, speakerId: SELLER.id, durationMs: 2000 };

  await project.deliverWrite("onCaptionCreated", `${STREAM_PATH}/captions/first`, caption);

  const { latestBySpeaker } = await project.readDocument(`${STREAM_PATH}/room/captions`);
  expect(latestBySpeaker[SELLER.id]).toMatchObject({ text: caption.text, offsetMs: 3000 });
});

test("onChatLineCreated stores the result of the translation", async () => {
  const linePath = `${STREAM_PATH}/chat/first`;

  await project.deliverWrite("onChatLineCreated", linePath, { ...STREAM_TEXT, authorId: SELLER.id });

  expect(await project.readDocument(linePath)).toMatchObject({ translationFailed: true });
});

test("onDealEventCreated stores the texts of an offer", async () => {
  const { deal, events } = new DealLog({ note: "よろしくお願いします" });
  await project.storeDocuments({ [`deals/${deal.id}`]: deal });

  await project.deliverWrite("onDealEventCreated", `deals/${deal.id}/events/${events[0].id}`, events[0]);

  const { texts } = await project.readDocument(`deals/${deal.id}/texts/${events[0].id}`);
  expect(texts[0]).toMatchObject({ original: "よろしくお願いします", sourceLang: "ja", authorId: BUYER.id });
});

test("onMessageCreated counts the message for its recipient", async () => {
  const message = buildMessage(CONVERSATION_ID, SELLER.id, { isCounted: false, isProcessed: false });

  await project.deliverWrite("onMessageCreated", `${CONVERSATION_PATH}/messages/${message.id}`, message);

  const { receivedCounts } = await project.readDocument(CONVERSATION_PATH);
  expect(receivedCounts).toEqual({ [SELLER.id]: 0, [BUYER.id]: 1 });
});

test("onProfileWritten copies a new name into the conversation", async () => {
  await project.deliverWrite("onProfileWritten", SELLER_PATH, { ...SELLER, displayName: "Rhine Reptiles" });

  const { members } = await project.readDocument(CONVERSATION_PATH);
  expect(members[SELLER.id].displayName).toBe("Rhine Reptiles");
});

test("composeReplay reports the replay as unavailable without a recording store", async () => {
  const replay = { state: "preparing", segmentCount: 1, composedSegmentIndexes: [] };
  await project.storeDocuments({ [STREAM_PATH]: { ...LIVE_STREAM, state: "ended", replay } });

  await project.deliverTask("composeReplay", { type: "segment", streamId: STREAM_ID, segmentIndex: 0 });

  const stream = await project.readDocument(STREAM_PATH);
  expect(stream.replay).toMatchObject({ state: "failed", failure: "unavailable" });
});

test("translateStreamTitle stores the result of the translation", async () => {
  await project.deliverTask("translateStreamTitle", { streamId: STREAM_ID });

  const stream = await project.readDocument(STREAM_PATH);
  expect(stream.titleTranslation).toEqual({ sourceLang: "en", translations: {}, translationFailed: true });
});

test("sweepDealDeadlines completes a shipped deal that is past its deadline", async () => {
  const log = new DealLog().acceptOffer();
  log.payAmount(log.deal.totalMinor).runCommand("seller", { type: "addShipment", shipment: buildShipment() });
  const dealPath = `deals/${log.deal.id}`;
  const deadline = Date.now();
  await project.storeDocuments({
    [dealPath]: { ...log.deal, autoCompleteAt: deadline, nextSweepAt: deadline },
  });

  await project.runSchedule("sweepDealDeadlines");

  expect(await project.readDocument(dealPath)).toMatchObject({ status: "completed" });
});

test("sweepStreams ends a stream whose host's lease has expired", async () => {
  await project.storeDocuments({ [`streamLeases/${STREAM_ID}`]: { expiresAt: Date.now() } });

  await project.runSchedule("sweepStreams");

  expect(await project.readDocument(STREAM_PATH)).toMatchObject({ state: "ended" });
});
