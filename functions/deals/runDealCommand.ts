import {
  AppError,
  applyDealCommand,
  applyDealCreation,
  getCommandFileUrls,
  getDealRole,
  type Deal,
  type DealCommand,
  type DealCommandContext,
  type DealFile,
} from "@hatchport/domain";
import type { Transaction } from "firebase-admin/firestore";

import { decodeSnapshot, getDatabase } from "../common/firestore";
import type { ServerMediaStore } from "../media/serverMediaStore";
import { commitDealChange, type EvaluatedChange } from "./commitDealChange";
import { readDealFiles } from "./readDealFiles";
import { readOfferContext } from "./readOfferContext";
import { getDealCollection, getDealRef, getProofHashRef } from "./references";

type Parties = Pick<Deal, "sellerId" | "buyerId">;

/** An outsider gets the same answer whether or not the deal exists. */
function assertParty(deal: Parties | undefined, actorId: string): asserts deal is Parties {
  if (!deal || !getDealRole(deal, actorId)) {
    throw new AppError("forbidden", `userId=${actorId} is not a party to this deal`);
  }
}

/** Returns undefined when the command has been applied before. */
export async function evaluateDealCommand(
  transaction: Transaction,
  command: DealCommand,
  request: Pick<DealCommandContext, "actorId" | "now" | "files">,
): Promise<EvaluatedChange | undefined> {
  const { dealId, clientId } = command;
  const { actorId, files } = request;
  const proofHashRefs = command.type === "uploadProof" ? [getProofHashRef(actorId, files[0].sha256)] : [];
  const [dealSnapshot, event, ...proofHashes] = await transaction.getAll(
    getDealRef(dealId),
    getDealCollection(dealId, "events").doc(clientId),
    ...proofHashRefs,
  );
  if (event.get("actorId") === actorId) return undefined;
  const isProofReused = proofHashes.some((proofHash) => proofHash.exists);
  const context: DealCommandContext = { ...request, isProofReused, items: new Map(), isBlocked: false };

  if (command.type === "createDeal") {
    assertParty(command, actorId);
    if (dealSnapshot.exists) throw new AppError("invalidInput", `dealId=${dealId} is already in use`);
    const { parties, ...offerContext } = await readOfferContext(
      transaction,
      actorId,
      command,
      command.terms.lines,
    );
    return applyDealCreation(command, parties, { ...context, ...offerContext });
  }

  const deal = decodeSnapshot<Deal>(dealSnapshot);
  assertParty(deal, actorId);
  if (event.exists) throw new AppError("invalidInput", `clientId=${clientId} is already in use`);
  if (!("terms" in command) && command.type !== "acceptOffer")
    return applyDealCommand(deal, command, context);

  const lines = "terms" in command ? command.terms.lines : deal.items;
  const { items, isBlocked } = await readOfferContext(transaction, actorId, deal, lines);
  return { ...applyDealCommand(deal, command, { ...context, items, isBlocked }), stockItems: items };
}

/** Downloads happen before the transaction, so that they hold no lock. */
async function readCommandFiles(
  mediaStore: ServerMediaStore | undefined,
  actorId: string,
  command: DealCommand,
): Promise<DealFile[]> {
  const urls = getCommandFileUrls(command);
  if (urls.length === 0) return [];
  const [snapshot] = await getDatabase().getAll(getDealRef(command.dealId), {
    fieldMask: ["sellerId", "buyerId"],
  });
  assertParty(decodeSnapshot<Parties>(snapshot), actorId);
  return readDealFiles(mediaStore, command.dealId, actorId, urls);
}

/** Applies one command in one transaction. Repeating its `clientId` succeeds and changes nothing. */
export async function runDealCommand(
  mediaStore: ServerMediaStore | undefined,
  actorId: string,
  command: DealCommand,
): Promise<void> {
  const files = await readCommandFiles(mediaStore, actorId, command);
  await commitDealChange((transaction) =>
    evaluateDealCommand(transaction, command, { actorId, files, now: Date.now() }),
  );
}
