import { getConversationId, toMediaUrl, type MediaLocation } from "@hatchport/domain";
import { getConversationRef } from "@hatchport/functions/chat/references";
import { getDatabase } from "@hatchport/functions/common/firestore";

async function getWriterIds({ scope, scopeId }: MediaLocation): Promise<string[]> {
  switch (scope) {
    case "inventory":
      return [scopeId];
    case "chats":
      return (await getConversationRef(scopeId).get()).get("memberIds") ?? [];
    case "deals":
      return (await getDatabase().doc(`deals/${scopeId}`).get()).get("partyIds") ?? [];
  }
}

async function isPhotoOfListedItem(ownerId: string, url: string): Promise<boolean> {
  const items = await getDatabase()
    .collection("inventory")
    .where("ownerId", "==", ownerId)
    .where("photos", "array-contains", url)
    .get();
  return items.docs.some((item) => item.get("listed") && !item.get("isDeleted"));
}

async function isPhotoOnListingCard(conversationId: string, url: string): Promise<boolean> {
  const messages = getConversationRef(conversationId).collection("messages");
  return !(await messages.where("listingRef.imageUrl", "==", url).limit(1).get()).empty;
}

export async function canWriteFile(userId: string, location: MediaLocation): Promise<boolean> {
  return (await getWriterIds(location)).includes(userId);
}

export async function canReadFile(userId: string, location: MediaLocation): Promise<boolean> {
  if (await canWriteFile(userId, location)) return true;
  if (location.scope !== "inventory") return false;
  const ownerId = location.scopeId;
  const url = toMediaUrl(location.path);
  return (
    (await isPhotoOfListedItem(ownerId, url)) || isPhotoOnListingCard(getConversationId(userId, ownerId), url)
  );
}

/** Chat and deal files are evidence, so only an item photo can be removed. */
export async function canRemoveFile(userId: string, location: MediaLocation): Promise<boolean> {
  return location.scope === "inventory" && canWriteFile(userId, location);
}
