import { selectElement } from "../support/randomDealCommands";
import { readChatOffline, runChatLoad } from "./chatLoad";
import { runDealLoad, type SoakDeal } from "./dealLoad";
import { retryUntilSuccess } from "../support/retryUntilSuccess";
import { crashFunctions, redeliverCrashedTriggers, repeatTriggers } from "./serverFaults";
import { createTraders, selectPartner, type FaultCounts, type SoakTrader } from "./traders";
import { verifyChats, verifyDeal, verifyHistories, verifyHoldings } from "./verification";

/** Two deals of a round share a seller, so that they compete for the same stock at the same time. */
const DEALS_PER_SELLER = 2;
const SEED_RANGE = 1_000_000;

export interface SoakOptions {
  /** Decides the messages, commands and client faults. Their interleaving is left to the machine. */
  seed: number;
  traderCount: number;
  /** In each round every trader chats while the deals run and the functions crash once. */
  roundCount: number;
  messagesPerTraderAndRound: number;
  dealsPerRound: number;
  onRoundEnd?(roundNumber: number): void;
}

/** Triggers and listeners finish after the load, so a check is repeated until it holds or times out. */
const VERIFICATION_OPTIONS = { timeoutMs: 180_000, intervalMs: 1000 };

async function verifyAllDeals(traders: SoakTrader[], soakDeals: SoakDeal[]) {
  const deals = [];
  for (const soakDeal of soakDeals) deals.push(await verifyDeal(soakDeal));
  for (const trader of traders) await verifyHoldings(trader, deals);
  return deals;
}

/** Runs the load with its faults, and throws unless every message, count, total and stock figure is right. */
export async function runSoak(options: SoakOptions) {
  const { traderCount, roundCount, messagesPerTraderAndRound, dealsPerRound } = options;
  const traders = await createTraders(traderCount);
  const conversationIds = [...new Set(traders.flatMap((trader) => trader.conversationIds))];
  const faults: FaultCounts = {
    droppedConnections: 0,
    clientRestarts: 0,
    functionCrashes: 0,
    redeliveredTriggers: 0,
    repeatedTriggers: 0,
    repeatedCommands: 0,
    translatorFailures: 0,
  };
  const soakDeals: SoakDeal[] = [];
  let nextSeed = options.seed * SEED_RANGE;

  async function runDeal(dealIndex: number) {
    const sellerIndex = Math.floor(dealIndex / DEALS_PER_SELLER);
    const buyer = selectPartner(traders, sellerIndex, dealIndex);
    const soakDeal = await runDealLoad(selectElement(traders, sellerIndex), buyer, nextSeed++, faults);
    soakDeals.push(soakDeal);
    // A crashed function can leave a lock, on which a trigger fails and production retries it.
    await retryUntilSuccess(() => repeatTriggers(soakDeal.dealId, faults));
  }

  for (let roundIndex = 0; roundIndex < roundCount; roundIndex++) {
    const roundStart = new Date();
    await Promise.all(traders.map((trader) => readChatOffline(trader, roundIndex)));
    await Promise.all([
      ...traders.map((trader) => runChatLoad(trader, messagesPerTraderAndRound, nextSeed++, faults)),
      ...Array.from({ length: dealsPerRound }, (_value, index) =>
        runDeal(roundIndex * dealsPerRound + index),
      ),
      crashFunctions((traderCount * messagesPerTraderAndRound) / 2, faults),
    ]);
    await redeliverCrashedTriggers(conversationIds, roundStart, faults);
    for (const trader of traders) {
      await retryUntilSuccess(() => verifyChats(trader), VERIFICATION_OPTIONS);
      await verifyHistories(trader);
    }
    for (const soakDeal of soakDeals.slice(-dealsPerRound))
      await retryUntilSuccess(() => verifyDeal(soakDeal), VERIFICATION_OPTIONS);
    options.onRoundEnd?.(roundIndex + 1);
  }

  const deals = await retryUntilSuccess(() => verifyAllDeals(traders, soakDeals), VERIFICATION_OPTIONS);
  const messageCount = traders.flatMap(({ sentBodies }) => [...sentBodies.values()].flat()).length;
  return { messageCount, deals, faults };
}
