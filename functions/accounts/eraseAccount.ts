import { applyPartyDeletion, getItemPhotoPath } from "@hatchport/domain";

import { getUserRef } from "../chat/references";
import { getDatabase } from "../common/firestore";
import { updateDeal } from "../deals/commitDealChange";
import { getDealsRef } from "../deals/references";
import { endStreamsOfUser } from "../live";
import type { ServerPorts } from "../ports";
import { removeReplaysOfHost } from "../replays";
import { deleteAuthUser } from "./deleteAuthUser";

async function removeFromDeals(userId: string): Promise<void> {
  const { docs } = await getDealsRef().where("partyIds", "array-contains", userId).select().get();
  for (const { id } of docs) await updateDeal(id, (deal) => applyPartyDeletion(deal, userId, Date.now()));
}

async function deleteInventory({ mediaStore }: ServerPorts, ownerId: string): Promise<void> {
  const { docs } = await getDatabase().collection("inventory").where("ownerId", "==", ownerId).select().get();
  const writer = getDatabase().bulkWriter();
  await Promise.all([...docs.map(({ ref }) => writer.delete(ref)), writer.close()]);
  await mediaStore?.removeByPrefix(getItemPhotoPath(ownerId, ""));
}

/** Erases all that belongs to the user alone. Messages, proofs and events stay. Each step can be repeated. */
export async function eraseAccount(ports: ServerPorts, userId: string): Promise<void> {
  // Without the profile no new chat or offer can start, and its trigger removes the name from conversations.
  await getDatabase().recursiveDelete(getUserRef(userId));
  await deleteAuthUser(userId);
  await removeFromDeals(userId);
  await deleteInventory(ports, userId);
  await endStreamsOfUser(ports, userId);
  await removeReplaysOfHost(ports, userId);
}
