import {
  decodeDocument,
  getChatPhotoPath,
  getConversationId,
  toListingRef,
  type InventoryItem,
  type Message,
  type MessageContent,
} from "@hatchport/domain";
import { getMessageRef } from "@hatchport/functions/chat/references";
import { encodeDocument } from "@hatchport/functions/common/firestore";
import { getItemRef } from "@hatchport/functions/inventory/references";

import { storeSeedFile } from "../media";
import { drawAnimal, type Appearance } from "./pictures";
import { SEED_TRADERS } from "./traders";

const SENDER = SEED_TRADERS.jonas;
const CONVERSATION_ID = getConversationId(SENDER.id, SEED_TRADERS.maya.id);
const BANANA_BALL_PYTHON: Appearance = {
  body: "snake",
  pattern: "blotches",
  groundColor: 0xb08aa6,
  patternColor: 0xffd24a,
};

/** Inserts a message into the history that both members have read, so the chat list does not change. */
async function insertPastMessage(
  clientId: string,
  minutesAgo: number,
  content: MessageContent,
): Promise<void> {
  const message: Omit<Message, "id"> = {
    ...content,
    clientId,
    conversationId: CONVERSATION_ID,
    senderId: SENDER.id,
    sourceLang: SENDER.language,
    translations: {},
    sentAt: Date.now() - minutesAgo * 60_000,
    status: "sent",
    isCounted: true,
    isProcessed: true,
  };
  await getMessageRef(CONVERSATION_ID, clientId).create(encodeDocument(message));
}

/** Adds a photo and a listing card to a seeded chat. It needs the seeded inventory and conversations. */
export async function seedAttachments(): Promise<void> {
  const photoPath = getChatPhotoPath(CONVERSATION_ID, "seed-photo");
  const attachmentUrl = await storeSeedFile(photoPath, SENDER.id, await drawAnimal(BANANA_BALL_PYTHON, 14));
  await insertPastMessage("seed-photo", 74 * 60 + 33, { kind: "image", body: "", attachmentUrl });

  const item = decodeDocument<InventoryItem>(await getItemRef("jonas-1").get());
  await insertPastMessage("seed-listing", 3 * 60, {
    kind: "listing",
    body: "",
    listingRef: toListingRef(item),
  });
}
