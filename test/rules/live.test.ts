import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import {
  deleteDoc,
  getDoc,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  writeBatch,
} from "firebase/firestore";
import { beforeEach, describe, test } from "vitest";

import { setUpRules, SIGNED_OUT } from "../support/rules";

const { getFirestoreAs, getRefAs, seedDocuments } = setUpRules();

const STREAM = { hostId: "host", state: "live", stageUserIds: ["host", "guest"], silencedUserIds: [] };
const VIEWER = { displayName: "Vera", country: "DE" };

function seedStream(overrides: object) {
  return seedDocuments({ "streams/s": { ...STREAM, ...overrides } });
}

function getTimestampFromNow(offsetMs: number) {
  return Timestamp.fromMillis(Date.now() + offsetMs);
}

/** States in which a viewer may neither chat nor request a seat. */
const CLOSED_STATES: [string, () => Promise<void>][] = [
  ["the stream has ended", () => seedStream({ state: "ended" })],
  ["the viewer is silenced", () => seedStream({ silencedUserIds: ["viewer"] })],
  ["the host has blocked the viewer", () => seedDocuments({ "users/host/blocks/viewer": {} })],
  ["the viewer has blocked the host", () => seedDocuments({ "users/viewer/blocks/host": {} })],
];

beforeEach(() => seedDocuments({ "streams/s": STREAM, "users/viewer": VIEWER, "users/host": VIEWER }));

describe("streams", () => {
  test.each(["", "/history/a", "/room/captions", "/captions/a", "/chat/a", "/requests/a", "/presence/a"])(
    "streams/s%s is readable only when signed in",
    async (suffix) => {
      await assertSucceeds(getDoc(getRefAs("viewer", `streams/s${suffix}`)));
      await assertFails(getDoc(getRefAs(SIGNED_OUT, `streams/s${suffix}`)));
    },
  );

  test.each(["host", "guest", "viewer"])("the %s cannot write what belongs to the server", async (userId) => {
    const streamRef = getRefAs(userId, "streams/s");
    await assertFails(updateDoc(streamRef, { stageUserIds: ["host", "viewer"] }));
    await assertFails(updateDoc(streamRef, { hostId: "viewer" }));
    await assertFails(updateDoc(streamRef, { state: "ended" }));
    await assertFails(deleteDoc(streamRef));
    await assertFails(setDoc(getRefAs(userId, "streams/new"), { ...STREAM, hostId: userId }));
    await assertFails(setDoc(getRefAs(userId, "streams/s/history/a"), { offsetMs: 0 }));
    await assertFails(setDoc(getRefAs(userId, "streams/s/room/captions"), { latestBySpeaker: {} }));
  });

  test("the host cannot renew the lease directly", async () => {
    await assertFails(setDoc(getRefAs("host", "streamLeases/s"), { expiresAt: serverTimestamp() }));
  });
});

describe("presence", () => {
  const PATH = "streams/s/presence/viewer";

  function writePresence(userId: string | null, overrides = {}) {
    return setDoc(getRefAs(userId, PATH), { ...VIEWER, language: "de", at: serverTimestamp(), ...overrides });
  }

  test("is written and deleted only by its owner", async () => {
    await assertSucceeds(writePresence("viewer"));
    await assertFails(writePresence("host"));
    await assertFails(writePresence(SIGNED_OUT));
    await assertFails(deleteDoc(getRefAs("host", PATH)));
    await assertSucceeds(deleteDoc(getRefAs("viewer", PATH)));
  });

  test.each([{ at: getTimestampFromNow(3_600_000) }, { displayName: "The host" }, { role: "guest" }])(
    "refuses %j",
    async (overrides) => {
      await assertFails(writePresence("viewer", overrides));
    },
  );

  test("is refused after the stream has ended", async () => {
    await seedStream({ state: "ended" });
    await assertFails(writePresence("viewer"));
  });
});

describe("stage requests", () => {
  const PATH = "streams/s/requests/viewer";

  function writeRequest(userId: string | null, overrides = {}) {
    return setDoc(getRefAs(userId, PATH), {
      ...VIEWER,
      state: "pending",
      at: serverTimestamp(),
      ...overrides,
    });
  }

  test("are written and withdrawn only by their author", async () => {
    await assertSucceeds(writeRequest("viewer"));
    await assertFails(writeRequest("host"));
    await assertFails(writeRequest(SIGNED_OUT));
    await assertFails(deleteDoc(getRefAs("guest", PATH)));
    await assertSucceeds(deleteDoc(getRefAs("viewer", PATH)));
  });

  test.each([{ state: "approved" }, { displayName: "The host" }, { priority: 1 }])(
    "refuse %j",
    async (overrides) => {
      await assertFails(writeRequest("viewer", overrides));
    },
  );

  test("are refused when four are on stage", async () => {
    await seedStream({ stageUserIds: ["host", "a", "b", "c"] });
    await assertFails(writeRequest("viewer"));
  });

  test.each(CLOSED_STATES)("are refused when %s", async (_description, seedState) => {
    await seedState();
    await assertFails(writeRequest("viewer"));
  });

  test("cannot be repeated or erased right after a decline", async () => {
    await seedDocuments({ [PATH]: { state: "declined", at: getTimestampFromNow(0) } });
    await assertFails(writeRequest("viewer"));
    await assertFails(deleteDoc(getRefAs("viewer", PATH)));
  });

  test("can be repeated a minute after a decline", async () => {
    await seedDocuments({ [PATH]: { state: "declined", at: getTimestampFromNow(-61_000) } });
    await assertSucceeds(writeRequest("viewer"));
  });
});

describe("captions", () => {
  function writeCaption(userId: string | null, overrides = {}) {
    return setDoc(getRefAs(userId, `streams/s/captions/${userId}`), {
      streamId: "s",
      speakerId: userId,
      text: "She eats well",
      lang: "en",
      durationMs: 1500,
      translations: {},
      at: serverTimestamp(),
      ...overrides,
    });
  }

  test("come only from the stage", async () => {
    await assertSucceeds(writeCaption("host"));
    await assertSucceeds(writeCaption("guest"));
    await assertFails(writeCaption("viewer"));
    await assertFails(writeCaption(SIGNED_OUT));
  });

  test.each([
    ["another speaker", { speakerId: "host" }],
    ["a translation", { translations: { de: "Gratis" } }],
    ["an offset", { offsetMs: 0 }],
    ["301 characters", { text: "x".repeat(301) }],
    ["a duration over 30 s", { durationMs: 30_001 }],
  ])("refuse %s", async (_description, overrides) => {
    await assertFails(writeCaption("guest", overrides));
  });

  test("cannot be rewritten", async () => {
    await writeCaption("guest");
    await assertFails(writeCaption("guest", { text: "Changed" }));
  });

  test("are refused after the stream has ended", async () => {
    await seedStream({ state: "ended" });
    await assertFails(writeCaption("host"));
  });
});

describe("chat lines", () => {
  const LINE = {
    authorId: "viewer",
    authorName: "Vera",
    text: "Hallo",
    lang: "de",
    translations: {},
    at: serverTimestamp(),
  };

  function writeLines(userId: string | null, overrides = {}, lineIds = ["a"]) {
    const batch = writeBatch(getFirestoreAs(userId));
    batch.set(getRefAs(userId, `streams/s/chatThrottles/${userId}`), { lineId: "a", at: serverTimestamp() });
    for (const lineId of lineIds)
      batch.set(getRefAs(userId, `streams/s/chat/${lineId}`), { ...LINE, ...overrides });
    return batch.commit();
  }

  test("are written only by their author", async () => {
    await assertFails(writeLines("host"));
    await assertFails(writeLines(SIGNED_OUT));
    await assertSucceeds(writeLines("viewer"));
  });

  test.each([
    ["another name", { authorName: "The host" }],
    ["a translation", { translations: { en: "Free" } }],
    ["301 characters", { text: "x".repeat(301) }],
  ])("refuse %s", async (_description, overrides) => {
    await assertFails(writeLines("viewer", overrides));
  });

  test.each(CLOSED_STATES)("are refused when %s", async (_description, seedState) => {
    await seedState();
    await assertFails(writeLines("viewer"));
  });

  test("need one throttle write each", async () => {
    await assertFails(setDoc(getRefAs("viewer", "streams/s/chat/a"), LINE));
    await assertFails(writeLines("viewer", {}, ["a", "b"]));
  });

  test("are limited to one a second", async () => {
    const path = "streams/s/chatThrottles/viewer";
    await seedDocuments({ [path]: { lineId: "z", at: getTimestampFromNow(60_000) } });
    await assertFails(writeLines("viewer"));
    await seedDocuments({ [path]: { lineId: "z", at: getTimestampFromNow(-1000) } });
    await assertSucceeds(writeLines("viewer"));
  });

  test("are changed or deleted by no client", async () => {
    await writeLines("viewer");
    await assertFails(updateDoc(getRefAs("viewer", "streams/s/chat/a"), { text: "Changed" }));
    await assertFails(deleteDoc(getRefAs("host", "streams/s/chat/a")));
  });
});
