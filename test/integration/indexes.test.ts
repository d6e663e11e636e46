import { initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";
import { expect, test } from "vitest";

import { listMissingIndexes } from "../support/indexes";

test("the index check reports a query whose index is not declared, and no other", async () => {
  const projectId = "demo-index-check";
  const conversations = getFirestore(initializeApp({ projectId }, projectId)).collection("conversations");
  const ownConversations = conversations.where("memberIds", "array-contains", "user");

  await ownConversations.orderBy("updatedAt", "desc").get();
  await ownConversations.orderBy("createdAt").get();

  expect(await listMissingIndexes(projectId)).toEqual([
    "conversations (COLLECTION): memberIds CONTAINS, createdAt ASCENDING",
  ]);
});
