import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { deleteDoc, getDoc, setDoc, updateDoc } from "firebase/firestore";
import { beforeEach, describe, test } from "vitest";

import { setUpRules, SIGNED_OUT } from "../support/rules";

const STREAM_PATH = "streams/ended";
const HISTORY_PATH = `${STREAM_PATH}/history/first`;
const CAPTION_PATH = `${STREAM_PATH}/captions/first`;

const { getRefAs, seedDocuments } = setUpRules();

beforeEach(() =>
  seedDocuments({
    [STREAM_PATH]: {
      hostId: "host",
      state: "ended",
      stageUserIds: ["host", "guest"],
      replay: { state: "failed", failure: "compositionFailed" },
    },
    [HISTORY_PATH]: { offsetMs: 0, stageUserIds: ["host"] },
    [CAPTION_PATH]: { speakerId: "host", text: "Hello", lang: "en", translations: {} },
  }),
);

describe.each([STREAM_PATH, HISTORY_PATH, CAPTION_PATH])("%s", (documentPath) => {
  test("is readable when signed in", () => assertSucceeds(getDoc(getRefAs("viewer", documentPath))));
  test("is not readable when signed out", () => assertFails(getDoc(getRefAs(SIGNED_OUT, documentPath))));
});

describe.each(["host", "guest", "viewer", SIGNED_OUT])("user %s", (userId) => {
  test("cannot write the replay's address", () =>
    assertFails(updateDoc(getRefAs(userId, STREAM_PATH), { replayUrl: "recording://other/replay.mp4" })));

  test("cannot write the replay's state", () =>
    assertFails(updateDoc(getRefAs(userId, STREAM_PATH), { "replay.state": "ready" })));

  test("cannot create a stream with a replay", () =>
    assertFails(
      setDoc(getRefAs(userId, "streams/new"), { hostId: userId, state: "ended", replay: { state: "ready" } }),
    ));

  test("cannot delete the stream's document", () => assertFails(deleteDoc(getRefAs(userId, STREAM_PATH))));

  test("cannot change the history that the replay is composed from", () =>
    assertFails(updateDoc(getRefAs(userId, HISTORY_PATH), { stageUserIds: ["guest"] })));

  test("cannot write a caption's translation", () =>
    assertFails(updateDoc(getRefAs(userId, CAPTION_PATH), { "translations.de": "Hallo" })));
});
