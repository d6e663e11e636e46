import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { CLIENT_NOTE_LIMITS } from "@hatchport/domain";
import {
  collection,
  collectionGroup,
  deleteDoc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  Timestamp,
} from "firebase/firestore";
import { beforeEach, describe, test } from "vitest";

import { setUpRules, SIGNED_OUT } from "../support/rules";

const { getFirestoreAs, getRefAs, seedDocuments } = setUpRules();
const { textLength, tagCount, tagLength } = CLIENT_NOTE_LIMITS;

const NOTES_PATH = "users/owner/clientNotes";
const NOTE_PATH = `${NOTES_PATH}/client`;

function writeNote(userId: string | null, overrides: object = {}, path = NOTE_PATH) {
  return setDoc(getRefAs(userId, path), {
    text: "Pays late",
    tags: ["Hamm"],
    updatedAt: serverTimestamp(),
    ...overrides,
  });
}

beforeEach(() => seedDocuments({ [NOTE_PATH]: { text: "Private", tags: [] } }));

describe("the owner", () => {
  test("reads a note", () => assertSucceeds(getDoc(getRefAs("owner", NOTE_PATH))));
  test("lists the notes", () => assertSucceeds(getDocs(collection(getFirestoreAs("owner"), NOTES_PATH))));
  test("creates a note", () => assertSucceeds(writeNote("owner", {}, `${NOTES_PATH}/other`)));
  test("empties a note", () => assertSucceeds(writeNote("owner", { text: "", tags: [] })));

  test("writes the largest note that the form accepts", () =>
    assertSucceeds(
      writeNote("owner", {
        text: "語".repeat(textLength),
        tags: Array(tagCount).fill("語".repeat(tagLength)),
      }),
    ));

  test.each([
    ["a text over the limit", { text: "x".repeat(textLength + 1) }],
    ["a text that is not a string", { text: 5 }],
    ["too many tags", { tags: Array(tagCount + 1).fill("x") }],
    ["a tag over the limit", { tags: ["x".repeat(tagLength + 1)] }],
    ["a tag that is not a string", { tags: [5] }],
    ["tags that are not a list", { tags: "Hamm" }],
    ["a client-side time", { updatedAt: Timestamp.fromMillis(1) }],
    ["an unknown field", { rating: 5 }],
  ])("cannot write %s", (_description, overrides) => assertFails(writeNote("owner", overrides)));
});

describe.each(["client", "outsider", SIGNED_OUT])("userId=%s", (userId) => {
  test("cannot read the note", () => assertFails(getDoc(getRefAs(userId, NOTE_PATH))));
  test("cannot list the notes", () => assertFails(getDocs(collection(getFirestoreAs(userId), NOTES_PATH))));
  test("cannot query all users' notes", () =>
    assertFails(getDocs(collectionGroup(getFirestoreAs(userId), "clientNotes"))));
  test("cannot create a note", () => assertFails(writeNote(userId, {}, `${NOTES_PATH}/other`)));
  test("cannot change the note", () => assertFails(writeNote(userId)));
  test("cannot delete the note", () => assertFails(deleteDoc(getRefAs(userId, NOTE_PATH))));
});
