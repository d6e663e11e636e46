import { BLOCKS } from "@/services/chat/blockService";
import { CONVERSATIONS, READ_MARKERS } from "@/services/chat/conversationService";
import { StoredMessages } from "@/services/chat/storedMessages";
import { getProfileSource } from "@/services/account/profileService";
import { CLIENT_NOTES } from "@/services/clients/clientNoteService";
import { getEventCollection } from "@/services/deals/dealLog";
import { DEALS } from "@/services/deals/dealService";
import { INVENTORY, ITEM_NOTES } from "@/services/inventory/inventoryQueries";
import { LocalStore } from "@/services/storage/localStore";
import { openDatabase } from "@/services/storage/openDatabase";
import type { LiveSource } from "@/services/sync/liveSource";

import {
  BLOCKED_USER,
  CONVERSATION,
  ITEM,
  MESSAGES,
  OFFER_LOG,
  PARTNER,
  SHIPPED_LOG,
  USER,
} from "./fixtures";

const MIRRORED_COLLECTIONS = [CONVERSATIONS, READ_MARKERS, DEALS, INVENTORY, ITEM_NOTES, CLIENT_NOTES];

/** Fills the user's database as an earlier run of the app would have left it. */
export async function storeAccountData({ hasProfile }: { hasProfile: boolean }) {
  const store = await LocalStore.open(await openDatabase(USER.id), USER.id);
  const storeSnapshot = <Value>(source: LiveSource<Value>, value: Value) =>
    store.setValue(`snapshot/${source.key}`, value);
  await store.eraseAll();

  for (const { name } of MIRRORED_COLLECTIONS)
    await store.setValue(`mirror/${name}`, { phase: "complete", syncedUntil: 0 });
  await storeSnapshot(getProfileSource(USER.id), hasProfile ? USER : null);
  for (const user of [PARTNER, BLOCKED_USER]) await storeSnapshot(getProfileSource(user.id), user);
  await store.putDocuments(BLOCKS, [{ id: BLOCKED_USER.id, createdAt: 1 }]);
  await store.putDocuments(CONVERSATIONS, [CONVERSATION]);
  await new StoredMessages(store, CONVERSATION.id).saveMessages(MESSAGES);
  await store.putDocuments(INVENTORY, [ITEM]);
  await store.putDocuments(CLIENT_NOTES, [
    { id: PARTNER.id, text: "Has a table at Hamm", tags: ["Repeat"], updatedAt: 1 },
  ]);
  for (const { deal, events } of [OFFER_LOG, SHIPPED_LOG]) {
    await store.putDocuments(DEALS, [deal]);
    await store.putDocuments(getEventCollection(deal.id), events);
  }
}
