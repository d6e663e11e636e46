import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";

import {
  AppError,
  getAvailableActions,
  getDealFilePath,
  isWaitingOn,
  toMediaUrl,
  type DealCommandBody,
} from "@hatchport/domain";
import fc from "fast-check";

import { sendDealCommand } from "@/services/deals/dealCommands";
import { DEALS } from "@/services/deals/dealService";

import { createUniquePdfBytes, readDeal } from "../support/deals";
import {
  buildRandomCommand,
  buildRandomTerms,
  commandChoiceArbitrary,
  selectElement,
  selectWeightedAction,
} from "../support/randomDealCommands";
import { retryUntilSuccess } from "../support/retryUntilSuccess";
import { waitForDevice, type FaultCounts, type SoakTrader } from "./traders";

const COMMANDS_PER_DEAL = 14;
const REPEAT_INTERVAL = 4;
/** What a well-formed random command can be refused with. Any other error is retried. */
const EXPECTED_REFUSALS = [
  "dealChanged",
  "insufficientStock",
  "itemUnavailable",
  "nothingChanged",
  "offerUnavailable",
  "paperHasFile",
];

export interface SoakDeal {
  dealId: string;
  /** The `clientId` of each command that the server accepted, in order. */
  acceptedIds: string[];
}

/** Sends a command until the server answers, and returns whether it was accepted. */
function sendUntilAnswered(
  trader: SoakTrader,
  command: DealCommandBody & { dealId: string; clientId: string },
) {
  return retryUntilSuccess(async () => {
    try {
      await sendDealCommand(trader.client, command);
      return true;
    } catch (error) {
      if (error instanceof AppError && EXPECTED_REFUSALS.includes(error.code)) return false;
      throw error;
    }
  });
}

/** Returns the deal as the trader's device stores it, once that is at least as new as `updatedAt`. */
function readStoredDeal(trader: SoakTrader, dealId: string, updatedAt: number, faults: FaultCounts) {
  return waitForDevice(
    trader,
    async () => {
      const deal = await trader.client.store.getDocument(DEALS, dealId);
      assert.ok(deal && deal.updatedAt >= updatedAt, `dealId=${dealId} is stale on userId=${trader.userId}`);
      return deal;
    },
    faults,
  );
}

/** Opens a deal and alternates between its next main step and a random available command. */
export async function runDealLoad(
  seller: SoakTrader,
  buyer: SoakTrader,
  seed: number,
  faults: FaultCounts,
): Promise<SoakDeal> {
  const [firstChoice, ...choices] = fc.sample(fc.noBias(commandChoiceArbitrary), {
    seed,
    numRuns: COMMANDS_PER_DEAL,
  });
  const dealId = randomUUID();
  const inputs = { itemIds: seller.initialItems.map(({ id }) => id), text: "Is she eating?" };
  const creation = {
    type: "createDeal",
    dealId,
    clientId: dealId,
    sellerId: seller.userId,
    buyerId: buyer.userId,
    currency: "EUR",
  } as const;
  const isInStock = await sendUntilAnswered(buyer, {
    ...creation,
    terms: buildRandomTerms(firstChoice, inputs),
  });
  if (!isInStock) {
    await sendUntilAnswered(buyer, {
      ...creation,
      terms: buildRandomTerms(firstChoice, { ...inputs, itemIds: [] }),
    });
  }

  const acceptedIds = [dealId];
  for (const [index, choice] of choices.entries()) {
    const serverDeal = await readDeal(dealId);
    const waitingParty = [seller, buyer].find(({ userId }) => isWaitingOn(serverDeal, userId));
    const isMainStep = waitingParty !== undefined && index % 2 === 0;
    const actor = isMainStep ? waitingParty : selectElement([seller, buyer], choice.actorIndex);
    const deal = await readStoredDeal(actor, dealId, serverDeal.updatedAt, faults);
    // Putting a deal aside writes no event to compare with `acceptedIds`.
    const actions = getAvailableActions(deal, actor.userId).filter((action) => action !== "archiveDeal");
    const action = isMainStep ? actions[0] : selectWeightedAction(actions, choice.actionIndex);
    if (!action) continue;

    const clientId = randomUUID();
    const filePath = getDealFilePath(dealId, clientId);
    const body = buildRandomCommand(deal, action, choice, { ...inputs, fileUrl: toMediaUrl(filePath) });
    if ("fileUrl" in body) {
      const bytes = createUniquePdfBytes();
      await retryUntilSuccess(() => actor.client.mediaStore!.put(filePath, bytes, "application/pdf"));
    }
    const command = { ...body, dealId, clientId };
    if (!(await sendUntilAnswered(actor, command))) continue;
    acceptedIds.push(clientId);
    if (index % REPEAT_INTERVAL === 0) {
      assert.ok(await sendUntilAnswered(actor, command), `The retry of ${action} was refused`);
      faults.repeatedCommands++;
    }
  }
  return { dealId, acceptedIds };
}
