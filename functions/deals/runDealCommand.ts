import {
  AppError,
  applyDealCommand,
  applyDealCreation,
  getCommandFileUrls,
  type Deal,
  type DealCommand,
  type DealCommandContext,
} from "@hatchport/domain";
import type { Transaction } from "firebase-admin/firestore";

import { decodeSnapshot } from "../common/firestore";
import { addToRateWindow, getRateWindowRef } from "../common/rateLimit";
import type { ServerMediaStore } from "../media/serverMediaStore";
import { assertParty } from "./assertParty";
import { getCommandRateLimit } from "./commandRateLimit";
import { commitDealChange, type EvaluatedChange } from "./commitDealChange";
import { readDealFiles } from "./readDealFiles";
import { readOfferContext } from "./readOfferContext";
import { getDealCollection, getDealRef, getProofHashRef } from "./references";

/** Returns undefined when the command has been applied before. */
export async function evaluateDealCommand(
  transaction: Transaction,
  command: DealCommand,
  request: Pick<DealCommandContext, "actorId" | "now" | "files">,
): Promise<EvaluatedChange | undefined> {
  const { dealId, clientId } = command;
  const { actorId, files } = request;
  const proofHashRefs = command.type === "uploadProof" ? [getProofHashRef(actorId, files[0].sha256)] : [];
  const rateLimit = getCommandRateLimit(command, actorId);
  const [dealSnapshot, event, windowSnapshot, ...proofHashes] = await transaction.getAll(
    getDealRef(dealId),
    getDealCollection(dealId, "events").doc(clientId),
    getRateWindowRef(actorId, rateLimit),
    ...proofHashRefs,
  );
  if (event.get("actorId") === actorId) return undefined;
  const rateWindow = { ref: windowSnapshot.ref, fields: addToRateWindow(windowSnapshot, rateLimit) };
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
    return { ...applyDealCreation(command, parties, { ...context, ...offerContext }), rateWindow };
  }

  const deal = decodeSnapshot<Deal>(dealSnapshot);
  assertParty(deal, actorId);
  if (event.exists) throw new AppError("invalidInput", `clientId=${clientId} is already in use`);
  if (!("terms" in command) && command.type !== "acceptOffer") {
    return { ...applyDealCommand(deal, command, context), previousDeal: deal, rateWindow };
  }

  const lines = "terms" in command ? command.terms.lines : deal.items;
  const { items, isBlocked } = await readOfferContext(transaction, actorId, deal, lines);
  const change = applyDealCommand(deal, command, { ...context, items, isBlocked });
  return { ...change, previousDeal: deal, stockItems: items, rateWindow };
}

/** Applies one command in one transaction. Repeating its `clientId` succeeds and changes nothing. */
export async function runDealCommand(
  mediaStore: ServerMediaStore | undefined,
  actorId: string,
  command: DealCommand,
): Promise<void> {
  // Downloads happen before the transaction, so that they hold no lock.
  const files = await readDealFiles(mediaStore, command.dealId, actorId, getCommandFileUrls(command));
  await commitDealChange((transaction) =>
    evaluateDealCommand(transaction, command, { actorId, files, now: Date.now() }),
  );
}
