import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { serverTimestamp, setDoc } from "firebase/firestore";
import { beforeEach, describe, test } from "vitest";

import { setUpRules, SIGNED_OUT } from "../support/rules";

const { getRefAs, seedDocuments } = setUpRules();

const LISTING_PATH = "/us/c/reptiles/pythons/ball-pythons/123456";
const LINK = { source: "marketplace", url: `https://www.morphmarket.com${LISTING_PATH}`, title: "" };
const PHOTO = { kind: "image", attachmentUrl: "media://chats/jonas_maya/photo-1" };
const ITEM = {
  ownerId: "maya",
  listed: true,
  priceMinor: 25000,
  currency: "EUR",
  photos: ["media://inventory/maya/cover", "https://images.test/imported.jpg"],
};
const CARD = {
  source: "inventory",
  itemId: "listed",
  title: "Pastel Ball python",
  morph: "Pastel",
  priceMinor: 25000,
  currency: "EUR",
  imageUrl: ITEM.photos[0],
};

function sendMessage(senderId: string | null, content: object): Promise<void> {
  return setDoc(getRefAs(senderId, "conversations/jonas_maya/messages/message-1"), {
    clientId: "message-1",
    conversationId: "jonas_maya",
    senderId: senderId ?? "maya",
    body: "",
    sourceLang: "en",
    translations: {},
    sentAt: serverTimestamp(),
    status: "sent",
    ...content,
  });
}

function sendListing(senderId: string, listingRef: object): Promise<void> {
  return sendMessage(senderId, { kind: "listing", listingRef });
}

beforeEach(() =>
  seedDocuments({
    "conversations/jonas_maya": { memberIds: ["jonas", "maya"] },
    "inventory/listed": ITEM,
    "inventory/unlisted": { ...ITEM, listed: false },
    "inventory/deleted": { ...ITEM, isDeleted: true },
    "inventory/outsiders": { ...ITEM, ownerId: "lucia" },
  }),
);

describe.each([
  ["a photo", PHOTO],
  ["a marketplace link", { kind: "listing", listingRef: LINK }],
  ["a listed item", { kind: "listing", listingRef: CARD }],
])("%s", (_description, content) => {
  test.each(["maya", "jonas"])("can be sent by the member %s", (senderId) =>
    assertSucceeds(sendMessage(senderId, content)),
  );

  test("cannot be sent by an outsider", () => assertFails(sendMessage("lucia", content)));

  test("cannot be sent while signed out", () => assertFails(sendMessage(SIGNED_OUT, content)));
});

test.each([
  "https://other.test/pixel.png",
  "https://other.test/media://chats/jonas_maya/photo-1",
  "file:///photo.jpg",
  "data:image/png;base64,AAAA",
  "media://chats/lucia_maya/photo-1",
  "media://chats/jonas_maya/../photo-1",
  "media://deals/jonas_maya/photo-1",
  7,
])("a photo cannot point at %s", (attachmentUrl) =>
  assertFails(sendMessage("maya", { ...PHOTO, attachmentUrl })),
);

describe("a marketplace card", () => {
  test("can omit www and end in a slash", () =>
    assertSucceeds(sendListing("maya", { ...LINK, url: `https://morphmarket.com${LISTING_PATH}/` })));

  test.each([
    `https://morphmarket.com@other.test${LISTING_PATH}`,
    `https://morphmarket.com.other.test${LISTING_PATH}`,
    `https://wwwxmorphmarket.com${LISTING_PATH}`,
    `https://other.test/${LINK.url}`,
    `http://www.morphmarket.com${LISTING_PATH}`,
    "https://www.morphmarket.com/stores/123456",
  ])("cannot point at %s", (url) => assertFails(sendListing("maya", { ...LINK, url })));

  test.each([
    { title: "Free python" },
    { priceMinor: 1, currency: "EUR" },
    { imageUrl: "https://other.test/pixel.png" },
  ])("cannot carry the server's fields %j", (fields) =>
    assertFails(sendListing("maya", { ...LINK, ...fields })),
  );
});

describe("an inventory card", () => {
  test("needs neither a price nor a photo", () =>
    assertSucceeds(sendListing("jonas", { source: "inventory", itemId: "listed", title: "Pastel" })));

  test("can show the https photo of an imported item", () =>
    assertSucceeds(sendListing("maya", { ...CARD, imageUrl: ITEM.photos[1] })));

  test("of an unlisted item can be sent by its owner", () =>
    assertSucceeds(sendListing("maya", { ...CARD, itemId: "unlisted" })));

  test("of an unlisted item cannot be sent by the other member", () =>
    assertFails(sendListing("jonas", { ...CARD, itemId: "unlisted" })));

  test("that the owner queued before a price change is delivered", () =>
    assertSucceeds(sendListing("maya", { ...CARD, priceMinor: 30000 })));

  test.each([{ priceMinor: 100 }, { currency: "JPY" }])(
    "from the other member cannot misquote %j",
    (fields) => assertFails(sendListing("jonas", { ...CARD, ...fields })),
  );

  test.each([
    ["an outsider's item", { itemId: "outsiders" }],
    ["a deleted item", { itemId: "deleted" }],
    ["a missing item", { itemId: "missing" }],
    ["a photo that the item does not have", { imageUrl: "https://other.test/pixel.png" }],
    ["a link", { url: LINK.url }],
    ["a title over 500 characters", { title: "x".repeat(501) }],
    ["a price that is not an integer", { priceMinor: 1.5 }],
    ["an unknown source", { source: "auction" }],
  ])("cannot have %s", (_description, fields) => assertFails(sendListing("maya", { ...CARD, ...fields })));
});
