import {
  AppError,
  applyDealCommand,
  applyDealCreation,
  getCommandFileUrls,
  getConversationId,
  type Deal,
  type DealCommand,
  type DealCommandContext,
  type DealCommandOf,
} from "@hatchport/domain";
import type { DocumentReference, DocumentSnapshot, ReadOptions, Transaction } from "firebase-admin/firestore";

import { getConversationRef } from "../chat/references";
import { decodeSnapshot } from "../common/firestore";
import { addToRateWindow, getRateWindowRef } from "../common/rateLimit";
import type { ServerMediaStore } from "../media/serverMediaStore";
import { assertParty } from "./assertParty";
import { getCommandRateLimit } from "./commandRateLimit";
import { commitDealChange, type EvaluatedChange } from "./commitDealChange";
import { buildOfferContext, getOfferContextRefs, OFFER_CONTEXT_FIELDS } from "./offerContext";
import { readDealFiles } from "./readDealFiles";
import { getDealCollection, getDealRef, getProofHashRef } from "./references";

type CommandRequest = Pick<DealCommandContext, "actorId" | "now" | "files">;

const EMPTY_CONTEXT = { isProofReused: false, items: new Map(), isBlocked: false };
/** The fields of the event and the rate window, besides those of the offer's context. */
const CREATION_FIELDS = ["actorId", "count", "expiresAt", ...OFFER_CONTEXT_FIELDS];

interface CommandDocuments extends Pick<EvaluatedChange, "previousDeal" | "rateWindow"> {
  isClientIdTaken: boolean;
  extraSnapshots: DocumentSnapshot[];
}

/** Reads what every command needs, and `extraRefs`, in one round trip. Returns undefined for a repeat. */
async function readCommandDocuments(
  transaction: Transaction,
  command: DealCommand,
  actorId: string,
  extraRefs: DocumentReference[],
  readOptions: ReadOptions = {},
): Promise<CommandDocuments | undefined> {
  const rateLimit = getCommandRateLimit(command, actorId);
  const [dealSnapshot, event, windowSnapshot, ...extraSnapshots] = await transaction.getAll(
    getDealRef(command.dealId),
    getDealCollection(command.dealId, "events").doc(command.clientId),
    getRateWindowRef(actorId, rateLimit),
    ...extraRefs,
    readOptions,
  );
  if (event.get("actorId") === actorId) return undefined;
  return {
    previousDeal: decodeSnapshot<Deal>(dealSnapshot),
    rateWindow: { ref: windowSnapshot.ref, fields: addToRateWindow(windowSnapshot, rateLimit) },
    isClientIdTaken: event.exists,
    extraSnapshots,
  };
}

async function evaluateCreation(
  transaction: Transaction,
  command: DealCommandOf<"createDeal">,
  request: CommandRequest,
): Promise<EvaluatedChange | undefined> {
  const { actorId } = request;
  assertParty(command, actorId);
  const offerRefs = getOfferContextRefs(command, command.terms.lines);
  const [documents, conversation] = await Promise.all([
    readCommandDocuments(transaction, command, actorId, offerRefs, { fieldMask: CREATION_FIELDS }),
    // A conversation is never deleted, and locking it would hold up the trigger of each chat message.
    getConversationRef(getConversationId(command.sellerId, command.buyerId)).get(),
  ]);
  if (!documents) return undefined;
  const { previousDeal, rateWindow, extraSnapshots } = documents;
  if (previousDeal) throw new AppError("invalidInput", `dealId=${command.dealId} is already in use`);
  if (!conversation.exists)
    throw new AppError("notFound", `conversationId=${conversation.id} does not exist`);
  const { parties, ...offerContext } = await buildOfferContext(extraSnapshots, actorId, command);
  const context = { ...EMPTY_CONTEXT, ...request, ...offerContext };
  return { ...applyDealCreation(command, parties, context), rateWindow };
}

/** Returns undefined when the command has been applied before. */
export async function evaluateDealCommand(
  transaction: Transaction,
  command: DealCommand,
  request: CommandRequest,
): Promise<EvaluatedChange | undefined> {
  if (command.type === "createDeal") return evaluateCreation(transaction, command, request);
  const { actorId, files } = request;
  const proofHashRefs = command.type === "uploadProof" ? [getProofHashRef(actorId, files[0].sha256)] : [];
  const documents = await readCommandDocuments(transaction, command, actorId, proofHashRefs);
  if (!documents) return undefined;
  const { previousDeal, rateWindow, isClientIdTaken, extraSnapshots: proofHashes } = documents;
  assertParty(previousDeal, actorId);
  if (isClientIdTaken) throw new AppError("invalidInput", `clientId=${command.clientId} is already in use`);
  const context = { ...EMPTY_CONTEXT, ...request, isProofReused: proofHashes.some(({ exists }) => exists) };
  if (!("terms" in command) && command.type !== "acceptOffer") {
    return { ...applyDealCommand(previousDeal, command, context), previousDeal, rateWindow };
  }

  const offerRefs = getOfferContextRefs(
    previousDeal,
    "terms" in command ? command.terms.lines : previousDeal.items,
  );
  const snapshots = await transaction.getAll(...offerRefs, { fieldMask: OFFER_CONTEXT_FIELDS });
  const { items, isBlocked } = await buildOfferContext(snapshots, actorId, previousDeal);
  const change = applyDealCommand(previousDeal, command, { ...context, items, isBlocked });
  return { ...change, previousDeal, stockItems: items, rateWindow };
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
