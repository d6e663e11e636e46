import {
  getConversationId,
  toListingRef,
  toMessagePreview,
  toTraderSummary,
  type Conversation,
  type InventoryItem,
  type Message,
  type Stream,
  type User,
} from "@hatchport/domain";

import { buildLine, buildShipment } from "../../support/dealCommands";
import { DealLog, LOG_START_TIME } from "../../support/dealLogs";

const PROFILE_DEFAULTS = {
  autoTranslate: true,
  notificationsEnabled: true,
  searchPrefixes: [],
  createdAt: LOG_START_TIME,
};

export const USER: User = {
  ...PROFILE_DEFAULTS,
  id: "maya",
  displayName: "Maya Collins",
  country: "US",
  language: "en",
  timeZone: "America/Chicago",
};
export const PARTNER: User = {
  ...PROFILE_DEFAULTS,
  id: "jonas",
  displayName: "Jonas Müller",
  country: "DE",
  language: "de",
  timeZone: "Europe/Berlin",
  completedDealCount: 17,
};
export const BLOCKED_USER: User = { ...PARTNER, id: "sven", displayName: "Sven Berg" };

export const ITEM: InventoryItem = {
  id: "item",
  ownerId: USER.id,
  species: "Ball Python",
  morph: "Banana Pied",
  sex: "female",
  hatchDate: "2025-06-14",
  priceMinor: 125_050,
  currency: "USD",
  quantity: 10,
  reservedQuantity: 2,
  status: "reserved",
  photos: [`media://inventory/${USER.id}/photo`],
  listed: true,
  updatedAt: LOG_START_TIME,
};

const PARTIES = { seller: USER, buyer: PARTNER };

export const OFFER_LOG = new DealLog(PARTIES);
export const SHIPPED_LOG = new DealLog({
  ...PARTIES,
  lines: [buildLine({ description: "Leopard Gecko", quantity: 3 })],
})
  .acceptOffer()
  .runCommand("seller", { type: "setPaymentInstructions", text: "Account 12345" })
  .runCommand("seller", {
    type: "addPaper",
    paper: { kind: "exportPermit", title: "", provider: "seller", number: "US-204" },
  })
  .payAmount(69_000)
  .runCommand("seller", { type: "addShipment", shipment: buildShipment({ destCountry: "DE" }) });

export const CONVERSATION_ID = getConversationId(USER.id, PARTNER.id);

const MESSAGE_CONTENTS: Partial<Message>[] = [
  { kind: "image", attachmentUrl: `media://chats/${CONVERSATION_ID}/photo` },
  { kind: "listing", senderId: USER.id, listingRef: toListingRef(ITEM) },
  {
    kind: "offer",
    dealId: OFFER_LOG.deal.id,
    offerId: OFFER_LOG.deal.currentOfferId,
    dealEventType: "offerMade",
  },
  { kind: "system", dealId: SHIPPED_LOG.deal.id, dealEventType: "shipped" },
  { kind: "text", body: "Frisst sie?", translations: { en: "Is she eating?" } },
];

export const MESSAGES = MESSAGE_CONTENTS.map((content, index): Message => ({
  id: `message-${index}`,
  clientId: `message-${index}`,
  conversationId: CONVERSATION_ID,
  senderId: PARTNER.id,
  kind: "text",
  body: "",
  sourceLang: "de",
  translations: {},
  sentAt: LOG_START_TIME + index,
  status: "sent",
  isProcessed: true,
  ...content,
}));

export const CONVERSATION: Conversation = {
  id: CONVERSATION_ID,
  memberIds: [PARTNER.id, USER.id],
  members: { [USER.id]: toTraderSummary(USER), [PARTNER.id]: toTraderSummary(PARTNER) },
  receivedCounts: { [USER.id]: 4, [PARTNER.id]: 1 },
  lastMessage: toMessagePreview(MESSAGES.at(-1)!),
  lastMessageAt: LOG_START_TIME,
  createdAt: LOG_START_TIME,
  updatedAt: LOG_START_TIME,
};

export const LIVE_STREAM: Stream = {
  id: "live-stream",
  title: "Spring hatchlings",
  sourceLang: "de",
  hostId: PARTNER.id,
  host: toTraderSummary(PARTNER),
  state: "live",
  layout: "grid",
  stageUserIds: [PARTNER.id],
  stageNames: { [PARTNER.id]: PARTNER.displayName },
  invitedUserIds: [],
  silencedUserIds: [],
  pinnedItem: null,
  viewerCount: 12,
  createdAt: LOG_START_TIME,
  startedAt: LOG_START_TIME,
};

export const ENDED_STREAM: Stream = {
  ...LIVE_STREAM,
  id: "ended-stream",
  title: "Rack tour",
  state: "ended",
  endedAt: LOG_START_TIME + 90_000,
  replayUrl: "replay.mp4",
  replay: { state: "ready", durationMs: 90_000, posterUrl: "poster.jpg", updatedAt: LOG_START_TIME },
};
