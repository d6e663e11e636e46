import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { ITEM_TEXT_LIMITS, MAX_ITEM_PHOTOS, MAX_TRADER_ITEMS_PER_QUERY } from "@hatchport/domain";
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
  writeBatch,
  type QueryConstraint,
} from "firebase/firestore";
import { beforeEach, describe, test } from "vitest";

import { setUpRules, SIGNED_OUT } from "../support/rules";

const { getFirestoreAs, getRefAs, seedDocuments } = setUpRules();

const ITEM = {
  ownerId: "owner",
  species: "Ball Python",
  morph: "Pastel",
  sex: "female",
  priceMinor: 25_000,
  currency: "EUR",
  quantity: 10,
  reservedQuantity: 0,
  status: "available",
  photos: [],
  listed: true,
  updatedAt: serverTimestamp(),
};
const NOTE = { text: "Paid 100", updatedAt: serverTimestamp() };
const NOTE_PATH = "users/owner/itemNotes/listed";
const OTHER_USERS = ["buyer", SIGNED_OUT];

function createAs(userId: string | null, overrides = {}, itemId = "new") {
  return setDoc(getRefAs(userId, `inventory/${itemId}`), { ...ITEM, ...overrides });
}

function updateAs(userId: string | null, itemId: string, changes: object) {
  return updateDoc(getRefAs(userId, `inventory/${itemId}`), { updatedAt: serverTimestamp(), ...changes });
}

function listAs(userId: string | null, ...constraints: QueryConstraint[]) {
  return getDocs(
    query(collection(getFirestoreAs(userId), "inventory"), where("ownerId", "==", "owner"), ...constraints),
  );
}

beforeEach(() =>
  seedDocuments({
    "users/owner": { displayName: "Owner" },
    "users/buyer": { displayName: "Buyer" },
    "inventory/listed": ITEM,
    "inventory/unlisted": { ...ITEM, listed: false },
    "inventory/reserved": { ...ITEM, reservedQuantity: 2, status: "reserved" },
    "inventory/sold": { ...ITEM, quantity: 0, status: "sold" },
    "inventory/deleted": { ...ITEM, listed: false, isDeleted: true },
    [NOTE_PATH]: NOTE,
  }),
);

describe("reading", () => {
  const isListed = where("listed", "==", true);
  const pageLimit = limit(MAX_TRADER_ITEMS_PER_QUERY);

  test("the owner lists all of their items", () => assertSucceeds(listAs("owner")));
  test("a buyer reads a listed item", () => assertSucceeds(getDoc(getRefAs("buyer", "inventory/listed"))));
  test("a buyer cannot read an unlisted item", () =>
    assertFails(getDoc(getRefAs("buyer", "inventory/unlisted"))));
  test("a buyer lists one page of listed items", () => assertSucceeds(listAs("buyer", isListed, pageLimit)));
  test("a buyer's query must exclude unlisted items", () => assertFails(listAs("buyer", pageLimit)));
  test("a buyer's query must have a limit", () => assertFails(listAs("buyer", isListed)));
  test("a buyer's limit is bounded", () =>
    assertFails(listAs("buyer", isListed, limit(MAX_TRADER_ITEMS_PER_QUERY + 1))));
  test("a signed-out user cannot read an item", () =>
    assertFails(getDoc(getRefAs(SIGNED_OUT, "inventory/listed"))));
  test("a signed-out user cannot list items", () => assertFails(listAs(SIGNED_OUT, isListed, pageLimit)));
});

describe("creating", () => {
  test("the owner creates a batch of items with every field at its limit", async () => {
    const { url: maxUrlLength, ...textLimits } = ITEM_TEXT_LIMITS;
    const texts = Object.entries(textLimits).map(([field, length]) => [field, "x".repeat(length)]);
    const url = "https://photos.test/".padEnd(maxUrlLength, "x");
    const fields = {
      photos: Array(MAX_ITEM_PHOTOS).fill(url),
      sourceUrl: url,
      hatchDate: "2026-03-01",
      groupSize: 6,
    };
    const batch = writeBatch(getFirestoreAs("owner"));
    for (let index = 0; index < 30; index++) {
      batch.set(doc(getFirestoreAs("owner"), `inventory/import-owner-${index}`), {
        ...ITEM,
        ...fields,
        ...Object.fromEntries(texts),
      });
    }
    await assertSucceeds(batch.commit());
  });

  test("the owner creates an item with their own photo", () =>
    assertSucceeds(createAs("owner", { photos: ["media://inventory/owner/photo"] })));

  test.each(OTHER_USERS)("%s cannot create an item for the owner", (userId) => assertFails(createAs(userId)));

  test("a user cannot take the id of another user's import", () =>
    assertFails(createAs("buyer", { ownerId: "buyer" }, "import-owner-0a")));

  test.each([
    { status: "sold", quantity: 0 },
    { status: "reserved" },
    { reservedQuantity: 1 },
    { isDeleted: true },
    { privateNote: "Paid 100" },
    { quantity: 0 },
    { priceMinor: 0 },
    { priceMinor: 1.5 },
    { species: "" },
    { sex: "other" },
    { hatchDate: "1/3/2026" },
    { updatedAt: new Date(0) },
    { photos: Array(MAX_ITEM_PHOTOS + 1).fill("https://photos.test/a.jpg") },
    { photos: ["media://inventory/buyer/photo"] },
    { photos: ["https://photos.test/a.jpg", "media://deals/deal/proof"] },
  ])("an item with %j is refused", (overrides) => assertFails(createAs("owner", overrides)));
});

describe("changing", () => {
  test("the owner reprices an item", () => assertSucceeds(updateAs("owner", "listed", { priceMinor: 100 })));
  test("the owner edits a sold item", () => assertSucceeds(updateAs("owner", "sold", { morph: "Clown" })));
  test("the quantity can equal the reserved count", () =>
    assertSucceeds(updateAs("owner", "reserved", { quantity: 2 })));

  test.each(OTHER_USERS)("%s cannot reprice the item", (userId) =>
    assertFails(updateAs(userId, "listed", { priceMinor: 100 })),
  );

  test.each([
    ["reserved", { quantity: 1 }],
    ["reserved", { reservedQuantity: 0 }],
    ["reserved", { status: "available" }],
    ["listed", { quantity: 0 }],
    ["listed", { ownerId: "buyer" }],
    ["listed", { isDeleted: true }],
    ["sold", { quantity: 1 }],
    ["sold", { quantity: 1, status: "available" }],
    ["deleted", { listed: true }],
  ])("the owner cannot give the %s item %j", (itemId, changes) =>
    assertFails(updateAs("owner", itemId, changes)),
  );

  test("the owner cannot delete without the server's guard", () =>
    assertFails(deleteDoc(getRefAs("owner", "inventory/listed"))));
});

describe("private notes", () => {
  test("the owner reads a note", () => assertSucceeds(getDoc(getRefAs("owner", NOTE_PATH))));
  test("the owner writes a note", () => assertSucceeds(setDoc(getRefAs("owner", NOTE_PATH), NOTE)));
  test.each(OTHER_USERS)("%s cannot read it", (userId) => assertFails(getDoc(getRefAs(userId, NOTE_PATH))));
  test.each(OTHER_USERS)("%s cannot write it", (userId) =>
    assertFails(setDoc(getRefAs(userId, NOTE_PATH), NOTE)),
  );
});

test("the token of a deleted account cannot create an item", async () => {
  await seedDocuments({ "accountDeletions/owner": {} });
  await assertFails(createAs("owner"));
});
