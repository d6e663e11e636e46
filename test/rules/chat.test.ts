import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { MAX_MESSAGES_PER_HOUR } from "@hatchport/domain";
import {
  collection,
  deleteDoc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from "firebase/firestore";
import { beforeEach, describe, test } from "vitest";

import { setUpRules, SIGNED_OUT } from "../support/rules";

const { getFirestoreAs, getRefAs, seedDocuments } = setUpRules();

const CONVERSATION_PATH = "conversations/recipient_sender";
const CONVERSATION = { memberIds: ["recipient", "sender"] };
const MESSAGE_PATH = `${CONVERSATION_PATH}/messages/m1`;
const MESSAGE = {
  clientId: "m1",
  conversationId: "recipient_sender",
  senderId: "sender",
  kind: "text",
  body: "Hello",
  sourceLang: "en",
  translations: {},
  sentAt: serverTimestamp(),
  status: "sent",
};

function sendAs(userId, fields = {}) {
  return setDoc(getRefAs(userId, MESSAGE_PATH), { ...MESSAGE, ...fields });
}

function seedRateWindow(count, expiresAt) {
  const rateWindows = { sender: { count, expiresAt: new Date(expiresAt) } };
  return seedDocuments({ [CONVERSATION_PATH]: { ...CONVERSATION, rateWindows } });
}

beforeEach(() => seedDocuments({ [CONVERSATION_PATH]: CONVERSATION }));

test.each([CONVERSATION_PATH, MESSAGE_PATH])("%s is read only by the members", async (path) => {
  await seedDocuments({ [MESSAGE_PATH]: MESSAGE });
  for (const userId of [SIGNED_OUT, "outsider"]) await assertFails(getDoc(getRefAs(userId, path)));
  for (const userId of ["sender", "recipient"]) await assertSucceeds(getDoc(getRefAs(userId, path)));
});

describe("a conversation", () => {
  test("is listed only by a query for the caller's own", async () => {
    const conversations = collection(getFirestoreAs("sender"), "conversations");
    await assertFails(getDocs(conversations));
    await assertFails(getDocs(query(conversations, where("memberIds", "array-contains", "recipient"))));
    await assertSucceeds(getDocs(query(conversations, where("memberIds", "array-contains", "sender"))));
  });

  test("is written only by the server", async () => {
    await assertFails(
      setDoc(getRefAs("sender", "conversations/other_sender"), { memberIds: ["other", "sender"] }),
    );
    await assertFails(updateDoc(getRefAs("sender", CONVERSATION_PATH), { receivedCounts: { sender: 0 } }));
    await assertFails(deleteDoc(getRefAs("sender", CONVERSATION_PATH)));
  });
});

describe("a message", () => {
  test("is created only by a member, in their own name", async () => {
    await assertFails(sendAs(SIGNED_OUT));
    await assertFails(sendAs("outsider", { senderId: "outsider" }));
    await assertFails(sendAs("recipient"));
    await assertSucceeds(sendAs("sender"));
  });

  test.each([
    { translations: { de: "Gratis" } },
    { translationFailed: true },
    { isCounted: true },
    { isProcessed: true },
    { kind: "offer" },
    { kind: "system" },
    { dealId: "deal" },
    { dealEventType: "paid" },
    { sentAt: new Date(0) },
    { conversationId: "other_sender" },
    { clientId: "m2" },
    { body: "" },
  ])("is refused with %j", async (fields) => {
    await assertFails(sendAs("sender", fields));
  });

  test("holds at most 4,000 characters", async () => {
    await assertFails(sendAs("sender", { body: "あ".repeat(4001) }));
    await assertSucceeds(sendAs("sender", { body: "あ".repeat(4000) }));
  });

  test.each(["sender", "recipient"])("cannot be changed or deleted by the %s", async (userId) => {
    await seedDocuments({ [MESSAGE_PATH]: MESSAGE });
    await assertFails(sendAs(userId, { senderId: userId }));
    await assertFails(updateDoc(getRefAs(userId, MESSAGE_PATH), { translations: { de: "Gratis" } }));
    await assertFails(deleteDoc(getRefAs(userId, MESSAGE_PATH)));
  });

  test.each(["users/recipient/blocks/sender", "users/sender/blocks/recipient"])(
    "is refused while %s exists",
    async (path) => {
      await seedDocuments({ [path]: {} });
      await assertFails(sendAs("sender"));
    },
  );

  test("is refused at the sender's hourly limit", async () => {
    await seedRateWindow(MAX_MESSAGES_PER_HOUR, Date.now() + 600_000);
    await assertFails(sendAs("sender"));
    await assertSucceeds(sendAs("recipient", { senderId: "recipient" }));
  });

  test("is allowed just below the hourly limit", async () => {
    await seedRateWindow(MAX_MESSAGES_PER_HOUR - 1, Date.now() + 600_000);
    await assertSucceeds(sendAs("sender"));
  });

  test("is allowed once the hour of the limit has passed", async () => {
    await seedRateWindow(MAX_MESSAGES_PER_HOUR, Date.now() - 1000);
    await assertSucceeds(sendAs("sender"));
  });

  test("is refused after the recipient deleted their account", async () => {
    await seedDocuments({
      [CONVERSATION_PATH]: { ...CONVERSATION, members: { recipient: { isDeleted: true } } },
    });
    await assertFails(sendAs("sender"));
  });
});
