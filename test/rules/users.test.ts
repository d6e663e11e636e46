import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import {
  collection,
  deleteDoc,
  getDoc,
  getDocs,
  limit,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
} from "firebase/firestore";
import { describe, test } from "vitest";

import { setUpRules, SIGNED_OUT } from "../support/rules";

const { getFirestoreAs, getRefAs, seedDocuments } = setUpRules();

const PROFILE_PATH = "users/owner";
const PROFILE = {
  displayName: "Ana",
  searchPrefixes: ["a", "an", "ana"],
  country: "ES",
  language: "es",
  timeZone: "Europe/Madrid",
  autoTranslate: true,
  notificationsEnabled: true,
  createdAt: serverTimestamp(),
};

describe("a profile", () => {
  test("is created only by its owner", async () => {
    await assertFails(setDoc(getRefAs(SIGNED_OUT, PROFILE_PATH), PROFILE));
    await assertFails(setDoc(getRefAs("outsider", PROFILE_PATH), PROFILE));
    await assertSucceeds(setDoc(getRefAs("owner", PROFILE_PATH), PROFILE));
  });

  test("is updated only by its owner", async () => {
    await seedDocuments({ [PROFILE_PATH]: { ...PROFILE, completedDealCount: 3 } });
    await assertFails(updateDoc(getRefAs(SIGNED_OUT, PROFILE_PATH), { language: "zh-Hans" }));
    await assertFails(updateDoc(getRefAs("outsider", PROFILE_PATH), { language: "zh-Hans" }));
    await assertSucceeds(updateDoc(getRefAs("owner", PROFILE_PATH), { language: "zh-Hans" }));
  });

  test.each([
    { completedDealCount: 99 },
    { role: "admin" },
    { email: "ana@example.com" },
    { createdAt: new Date(0) },
    { displayName: "" },
    { displayName: "x".repeat(61) },
    { country: "Spain" },
    { language: "../en" },
    { searchPrefixes: ["x".repeat(6000)] },
  ])("refuses the field in case %# on create and on update", async (fields) => {
    await assertFails(setDoc(getRefAs("owner", PROFILE_PATH), { ...PROFILE, ...fields }));
    await seedDocuments({ [PROFILE_PATH]: PROFILE });
    await assertFails(updateDoc(getRefAs("owner", PROFILE_PATH), fields));
  });

  test("cannot be created again with the token of a deleted account", async () => {
    await seedDocuments({ "accountDeletions/owner": {} });
    await assertFails(setDoc(getRefAs("owner", PROFILE_PATH), PROFILE));
  });

  test("is deleted only by the server", async () => {
    await seedDocuments({ [PROFILE_PATH]: PROFILE });
    await assertFails(deleteDoc(getRefAs("owner", PROFILE_PATH)));
  });

  test("is read only when signed in", async () => {
    await assertFails(getDoc(getRefAs(SIGNED_OUT, PROFILE_PATH)));
    await assertSucceeds(getDoc(getRefAs("outsider", PROFILE_PATH)));
  });

  test("is listed only by a bounded query", async () => {
    const users = collection(getFirestoreAs("outsider"), "users");
    await assertFails(getDocs(query(collection(getFirestoreAs(SIGNED_OUT), "users"), limit(25))));
    await assertFails(getDocs(users));
    await assertFails(getDocs(query(users, limit(26))));
    await assertSucceeds(getDocs(query(users, limit(25))));
  });
});

describe.each([
  ["users/owner/blocks/other", { createdAt: serverTimestamp() }],
  ["users/owner/readMarkers/other_owner", { readCount: 2, updatedAt: serverTimestamp() }],
  ["users/owner/pushTokens/device", { token: "abc", updatedAt: serverTimestamp() }],
])("%s", (path, data) => {
  test("is written only by its owner", async () => {
    for (const userId of [SIGNED_OUT, "outsider", "other"])
      await assertFails(setDoc(getRefAs(userId, path), data));
    await assertSucceeds(setDoc(getRefAs("owner", path), data));
  });

  test("is read only by its owner", async () => {
    await seedDocuments({ [path]: data });
    for (const userId of [SIGNED_OUT, "outsider", "other"]) await assertFails(getDoc(getRefAs(userId, path)));
    await assertSucceeds(getDoc(getRefAs("owner", path)));
  });

  test("cannot be deleted by another user", async () => {
    await seedDocuments({ [path]: data });
    await assertFails(deleteDoc(getRefAs("other", path)));
  });

  test("takes no unknown field", async () => {
    await assertFails(setDoc(getRefAs("owner", path), { ...data, extra: true }));
  });
});

test("a read marker never decreases", async () => {
  const path = "users/owner/readMarkers/other_owner";
  await seedDocuments({ [path]: { readCount: 5 } });
  await assertFails(setDoc(getRefAs("owner", path), { readCount: 4, updatedAt: serverTimestamp() }));
  await assertSucceeds(setDoc(getRefAs("owner", path), { readCount: 6, updatedAt: serverTimestamp() }));
});

test("a user cannot reset their own rate limit", async () => {
  await assertFails(deleteDoc(getRefAs("owner", "users/owner/rateLimits/newConversation")));
});

test.each(["owner", "other", SIGNED_OUT])(
  "the stored translations of an item are closed to %s",
  async (userId) => {
    const path = "users/owner/itemTranslations/item";
    await seedDocuments({ [path]: { translations: {} } });
    await assertFails(getDoc(getRefAs(userId, path)));
    await assertFails(setDoc(getRefAs(userId, path), { translations: { de: "Gratis" } }));
  },
);
