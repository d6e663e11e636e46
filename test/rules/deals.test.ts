import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { collection, deleteDoc, getDoc, getDocs, query, setDoc, updateDoc, where } from "firebase/firestore";
import { beforeEach, describe, test } from "vitest";

import { setUpRules, SIGNED_OUT } from "../support/rules";

const { getFirestoreAs, getRefAs, seedDocuments } = setUpRules();

const PARTY_IDS = ["seller", "buyer"];
const SHARED_DOCUMENTS = {
  "deals/deal": { partyIds: PARTY_IDS, status: "agreed" },
  "deals/deal/offers/offer": { state: "accepted" },
  "deals/deal/proofs/proof": { uploaderId: "buyer", acknowledged: false },
  "deals/deal/events/event": { actorId: "buyer" },
  "deals/deal/texts/event": { texts: [] },
};
const SERVER_DOCUMENTS = { "users/buyer/proofHashes/hash": {}, "accountDeletions/buyer": {} };

beforeEach(() => seedDocuments({ ...SHARED_DOCUMENTS, ...SERVER_DOCUMENTS }));

describe.each(Object.entries(SHARED_DOCUMENTS))("%s", (path, data) => {
  test.each(PARTY_IDS)("the %s reads it", async (userId) => {
    await assertSucceeds(getDoc(getRefAs(userId, path)));
  });

  test.each(["outsider", SIGNED_OUT])("userId=%s cannot read it", (userId) =>
    assertFails(getDoc(getRefAs(userId, path))),
  );

  test.each([...PARTY_IDS, "outsider", SIGNED_OUT])("userId=%s cannot write it", async (userId) => {
    await assertFails(setDoc(getRefAs(userId, `${path}-new`), data));
    await assertFails(updateDoc(getRefAs(userId, path), { status: "paid", acknowledged: true }));
    await assertFails(deleteDoc(getRefAs(userId, path)));
  });
});

test("a user lists only their own deals", async () => {
  const deals = collection(getFirestoreAs("buyer"), "deals");
  await assertSucceeds(getDocs(query(deals, where("partyIds", "array-contains", "buyer"))));
  await assertFails(getDocs(query(deals, where("partyIds", "array-contains", "seller"))));
  await assertFails(getDocs(deals));
});

test("only a party lists a deal's events", async () => {
  await assertSucceeds(getDocs(collection(getFirestoreAs("seller"), "deals/deal/events")));
  await assertFails(getDocs(collection(getFirestoreAs("outsider"), "deals/deal/events")));
});

test.each(Object.keys(SERVER_DOCUMENTS))("the user whom %s concerns has no access to it", async (path) => {
  await assertFails(getDoc(getRefAs("buyer", path)));
  await assertFails(setDoc(getRefAs("buyer", path), {}));
  await assertFails(deleteDoc(getRefAs("buyer", path)));
});
