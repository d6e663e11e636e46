import {
  ACTIVE_DEAL_STATUSES,
  AppError,
  applyDealDeadline,
  applyPartyDeletion,
  applyStockCheck,
  AUTO_COMPLETION_DELAY_MS,
  DEAL_ACTIONS,
  getAvailableActions,
  isActionAvailable,
  isWaitingOn,
  type Deal,
  type DealAction,
  type DealCommandBody,
} from "@hatchport/domain";
import fc from "fast-check";
import { expect, test } from "vitest";

import {
  assertEventLog,
  assertSingleOpenOffer,
  assertStock,
  assertTotals,
} from "../../support/dealInvariants";
import { buildItem } from "../../support/items";
import {
  buildRandomCommand,
  buildRandomTerms,
  commandChoiceArbitrary,
  selectElement,
  selectWeightedAction,
  type CommandChoice,
} from "../../support/randomDealCommands";
import { DAY_MS, MemoryDealStore } from "./memoryDealStore";

const ITEMS = [1, 3, 6].map((quantity) => buildItem("seller", { id: `item-${quantity}`, quantity }));
const INPUTS = { itemIds: ITEMS.map(({ id }) => id), fileUrl: "media://deals/deal/file", text: "Text" };
const DEAL_IDS = ["first", "second", "third"];
const RUN_OPTIONS = { seed: 7, numRuns: 120 };
const STEP_WEIGHTS = {
  availableCommand: 110,
  anyCommand: 40,
  elapsedTime: 5,
  stockCheck: 5,
  accountDeletion: 1,
};

interface RandomStep {
  kind: string;
  dealId: string;
  choice: CommandChoice;
}

const stepKinds = Object.entries(STEP_WEIGHTS).flatMap(([kind, weight]) => Array<string>(weight).fill(kind));
const stepsArbitrary = fc.array(
  fc.record({
    kind: fc.noBias(fc.constantFrom(...stepKinds)),
    dealId: fc.constantFrom(...DEAL_IDS),
    choice: commandChoiceArbitrary,
  }),
  { minLength: 1, maxLength: 160, size: "max" },
);

/** Returns the command and its actor if it was applied, and undefined if it was refused. */
function tryCommand(store: MemoryDealStore, actorId: string, dealId: string, body: DealCommandBody) {
  try {
    store.runCommand(actorId, dealId, body);
    return { actorId, type: body.type };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return undefined;
  }
}

function runStep(store: MemoryDealStore, { kind, dealId, choice }: RandomStep) {
  const partyIds = ["seller", `buyer-${dealId}`];
  const actorId = selectElement(
    kind === "anyCommand" ? [...partyIds, "outsider"] : partyIds,
    choice.actorIndex,
  );
  if (!store.documents.has(dealId)) {
    const [sellerId, buyerId] = partyIds;
    const terms = buildRandomTerms(choice, INPUTS);
    return tryCommand(store, actorId, dealId, {
      type: "createDeal",
      sellerId,
      buyerId,
      currency: "EUR",
      terms,
    });
  }
  const deal = store.getDeal(dealId);
  if (kind === "elapsedTime") store.commitChange(applyDealDeadline(deal, (store.now += 12 * DAY_MS)));
  if (kind === "stockCheck") store.commitChange(applyStockCheck(deal, store.items, store.now));
  if (kind === "accountDeletion") store.commitChange(applyPartyDeletion(deal, actorId, store.now));
  if (!kind.endsWith("Command")) return undefined;
  const actions = kind === "anyCommand" ? DEAL_ACTIONS : getAvailableActions(deal, actorId);
  const action = selectWeightedAction(actions, choice.actionIndex);
  return action && tryCommand(store, actorId, dealId, buildRandomCommand(deal, action, choice, INPUTS));
}

interface StepResult {
  store: MemoryDealStore;
  previous: Deal | undefined;
  deal: Deal;
  command: ReturnType<typeof runStep>;
}

function checkAfterEachStep(check: (result: StepResult) => void) {
  const property = fc.property(stepsArbitrary, (steps) => {
    const store = new MemoryDealStore(ITEMS);
    for (const step of steps) {
      const previous = store.documents.get(step.dealId)?.deal;
      const command = runStep(store, step);
      if (store.documents.has(step.dealId))
        check({ store, previous, command, deal: store.getDeal(step.dealId) });
    }
  });
  fc.assert(property, RUN_OPTIONS);
}

function checkAfterAllSteps(check: (store: MemoryDealStore, choice: CommandChoice) => void) {
  const property = fc.property(stepsArbitrary, commandChoiceArbitrary, (steps, choice) => {
    const store = new MemoryDealStore(ITEMS);
    for (const step of steps) runStep(store, step);
    check(store, choice);
  });
  fc.assert(property, RUN_OPTIONS);
}

test("the random steps apply every command", () => {
  const appliedTypes = new Set<string>();
  checkAfterEachStep(({ command }) => command && appliedTypes.add(command.type));
  expect(appliedTypes).toEqual(new Set(["createDeal", ...DEAL_ACTIONS]));
});

test("totals, payments and refunds add up", () => {
  checkAfterEachStep(({ store, deal }) => assertTotals(store.documents.get(deal.id)!));
});

test("at most one offer is open", () => {
  checkAfterEachStep(({ store, deal }) => assertSingleOpenOffer(store.documents.get(deal.id)!));
});

test("stock is never negative or promised twice", () => {
  checkAfterEachStep(({ store }) => {
    for (const { id, quantity } of ITEMS) assertStock(store.items.get(id)!, quantity, store.listDeals());
  });
});

test("no command of an outsider or a deleted party is applied", () => {
  checkAfterEachStep(({ command, deal }) => {
    if (command) expect(deal.parties[command.actorId]?.displayName).toBeTruthy();
  });
});

test("every change to what the parties share has exactly one event", () => {
  const serializeSharedFields = (deal?: Deal) =>
    JSON.stringify({ ...deal, archivedByIds: 0, waitingOnIds: 0, parties: 0 });
  checkAfterEachStep(({ store, previous, deal }) => {
    const expectedNewCount = serializeSharedFields(previous) === serializeSharedFields(deal) ? 0 : 1;
    expect(store.documents.get(deal.id)!.events.length).toBe((previous?.eventCount ?? 0) + expectedNewCount);
  });
});

test("the events of each deal form a complete hash chain", () => {
  checkAfterAllSteps((store) => store.documents.forEach(assertEventLog));
});

const CLOSING_ACTIONS: DealAction[] = [
  "cancelDeal",
  "confirmCancel",
  "confirmDelivery",
  "withdrawCancel",
  "addShipment",
  "rejectProof",
  "markRefundSent",
];

/** Does all that `userId` can do alone to end the deal, waits 14 days, and puts aside what remains. */
function closeAlone(store: MemoryDealStore, dealId: string, userId: string, choice: CommandChoice) {
  function runWhileAvailable(action: DealAction) {
    while (isActionAvailable(store.getDeal(dealId), userId, action)) {
      store.runCommand(userId, dealId, buildRandomCommand(store.getDeal(dealId), action, choice, INPUTS));
    }
  }
  CLOSING_ACTIONS.forEach(runWhileAvailable);
  store.now += AUTO_COMPLETION_DELAY_MS;
  store.commitChange(applyDealDeadline(store.getDeal(dealId), store.now));
  runWhileAvailable("archiveDeal");
  return store.getDeal(dealId);
}

test("when one party goes silent, the other can end the deal, or put it aside where both are needed", () => {
  const finalStatuses = new Set<string>();
  checkAfterAllSteps((store, choice) => {
    for (const { id, partyIds, parties } of store.listDeals()) {
      const userId = selectElement(partyIds, choice.actorIndex);
      if (parties[userId].isDeleted) continue;

      const deal = closeAlone(store, id, userId, choice);

      finalStatuses.add(deal.status);
      expect(isWaitingOn(deal, userId)).toBe(false);
      if (!ACTIVE_DEAL_STATUSES.includes(deal.status)) continue;
      const isUnshippedPurchase = deal.status === "paid" && userId === deal.buyerId;
      const isDisputedSale = deal.problem !== undefined && userId === deal.sellerId;
      expect(isUnshippedPurchase || isDisputedSale).toBe(true);
      expect(deal.archivedByIds).toContain(userId);
      assertEventLog(store.documents.get(id)!);
    }
  });
  expect(finalStatuses).toEqual(new Set(["paid", "shipped", "completed", "cancelled"]));
});
