import { storeSeedFile } from "@hatchport/dev/media";
import { createDevServerMediaStore } from "@hatchport/dev/media/serverMediaStore";
import { SEED_PASSWORD } from "@hatchport/dev/seed/traders";
import {
  DELETED_TRADER,
  getItemPhotoPath,
  verifyEventChain,
  type Deal,
  type InventoryItem,
} from "@hatchport/domain";
import {
  MAX_AUTHENTICATION_AGE_MS,
  requestAccountDeletion,
} from "@hatchport/functions/accounts/requestDeletion";
import { getConversationRef, getUserRef } from "@hatchport/functions/chat/references";
import { getItemRef } from "@hatchport/functions/inventory/references";
import { getStreamRef } from "@hatchport/functions/live/references";
import { beforeAll, describe, expect, test, vi } from "vitest";

import { deleteAccount } from "@/services/account/accountDeletionService";
import { signIn } from "@/services/account/authService";
import { blockUser } from "@/services/chat/blockService";
import { sendDealCommand } from "@/services/deals/dealCommands";
import { listDeals } from "@/services/deals/dealService";

import { createClient, type Client } from "../../support/clients";
import {
  buildLine,
  createDeal,
  createUniquePdfBytes,
  readDeal,
  readDealEvents,
  readProofs,
} from "../../support/deals";
import { createItem, readItem } from "../../support/items";
import { startStream } from "../../support/streams";

const WAIT_OPTIONS = { timeout: 60_000, interval: 200 };

test("a wrong password deletes nothing", async () => {
  const client = await createClient();
  await expect(deleteAccount(client, "wrong-password")).rejects.toMatchObject({ code: "wrongCredentials" });
  await expect(
    signIn(client.auth, { email: client.account.email, password: SEED_PASSWORD }),
  ).resolves.toBeUndefined();
});

test("the server refuses a caller who has not just entered the password", async () => {
  const request = requestAccountDeletion("anyone", Date.now() - MAX_AUTHENTICATION_AGE_MS - 1);
  await expect(request).rejects.toMatchObject({ code: "signedOut" });
});

describe("after an account is deleted", () => {
  let deletedUser: Client;
  let counterpart: Client;
  let ownItem: InventoryItem;
  let unpaidPurchase: Deal;
  let shippedPurchase: Deal;
  let paidSale: Deal;

  beforeAll(async () => {
    [deletedUser, counterpart] = await Promise.all([createClient(), createClient()]);
    const { userId } = deletedUser;
    const photoUrl = await storeSeedFile(getItemPhotoPath(userId, "cover"), userId, createUniquePdfBytes());
    ownItem = await createItem(userId, { quantity: 2, photos: [photoUrl] });
    const { id: itemId } = await createItem(counterpart.userId, { quantity: 2 });
    unpaidPurchase = await createDeal(counterpart.userId, userId, {
      status: "agreed",
      lines: [buildLine({ itemId })],
    });
    shippedPurchase = await createDeal(counterpart.userId, userId, { status: "shipped" });
    paidSale = await createDeal(userId, counterpart.userId, {
      status: "paid",
      lines: [buildLine({ itemId: ownItem.id })],
    });
    await blockUser(deletedUser, "someone");
    const streamId = await startStream(deletedUser);
    await vi.waitUntil(async () => (await listDeals(deletedUser, {})).length === 3, WAIT_OPTIONS);
    // As in the app, signing out stops the session, so that no download in flight refills the store.
    deletedUser.auth.onAuthStateChanged((user) => {
      if (!user) void deletedUser.stop();
    });

    await deleteAccount(deletedUser, SEED_PASSWORD);

    // Removing the streams is the last step of the erasure.
    await vi.waitUntil(async () => !(await getStreamRef(streamId).get()).exists, WAIT_OPTIONS);
  });

  test("its sign-in no longer works", async () => {
    const { auth } = await createClient();
    const attempt = signIn(auth, { email: deletedUser.account.email, password: SEED_PASSWORD });
    await expect(attempt).rejects.toMatchObject({ code: "wrongCredentials" });
  });

  test("its profile and private data are gone", async () => {
    expect((await getUserRef(deletedUser.userId).get()).exists).toBe(false);
    expect(await getUserRef(deletedUser.userId).listCollections()).toEqual([]);
  });

  test("its inventory and item photos are gone", async () => {
    expect((await getItemRef(ownItem.id).get()).exists).toBe(false);
    expect(await createDevServerMediaStore().read(ownItem.photos[0])).toBeUndefined();
  });

  test("the device holds none of its documents", async () => {
    expect(await deletedUser.store.executeSql("SELECT id FROM documents")).toEqual([]);
  });

  test("an unpaid deal is cancelled with an event, and its stock is released", async () => {
    expect((await readDealEvents(unpaidPurchase.id)).at(-1)).toMatchObject({
      type: "cancelledByDeletion",
      status: "cancelled",
    });
    expect((await readItem(unpaidPurchase.itemIds[0])).status).toBe("available");
  });

  test("the other party keeps the events and can open the proof", async () => {
    const [proof] = await readProofs(shippedPurchase.id);
    expect(
      verifyEventChain(await readDeal(shippedPurchase.id), await readDealEvents(shippedPurchase.id)),
    ).toBe(true);
    expect(await counterpart.mediaStore!.get(proof.fileUrl)).toMatchObject({ mime: "application/pdf" });
  });

  test("the conversation and the deals no longer hold its name", async () => {
    const conversationRef = getConversationRef(paidSale.conversationId);
    await expect
      .poll(async () => (await conversationRef.get()).get("members")[deletedUser.userId])
      .toEqual(DELETED_TRADER);
    const documents = [await readDeal(paidSale.id), await readDealEvents(paidSale.id)];
    expect(JSON.stringify(documents)).not.toContain(deletedUser.account.displayName);
  });

  test("the other party can cancel a paid deal alone", async () => {
    await sendDealCommand(counterpart, { type: "cancelDeal", dealId: paidSale.id, reason: "" });
    expect(await readDeal(paidSale.id)).toMatchObject({ status: "cancelled", refund: { state: "due" } });
  });

  test("the other party can complete a shipped deal alone", async () => {
    await sendDealCommand(counterpart, { type: "completeDeal", dealId: shippedPurchase.id });
    expect((await readDeal(shippedPurchase.id)).status).toBe("completed");
  });
});
