import { selectElement } from "../support/randomDealCommands";
import { readChatOffline, runChatLoad } from "./chatLoad";
import { runDealLoad, type SoakDeal } from "./dealLoad";
import { retryUntilSuccess } from "../support/retryUntilSuccess";
import { crashFunctions, redeliverCrashedTriggers, repeatTriggers } from "./serverFaults";
import {
  createTraders,
  listPartners,
  setTradersOnline,
  waitForDevice,
  type FaultCounts,
  type SoakTrader,
} from "./traders";
import { verifyChats, verifyDeal, verifyHistories, verifyHoldings } from "./verification";

/** Two deals of a round share a seller, so that they compete for the same stock at the same time. */
const DEALS_PER_SELLER = 2;
const SEED_RANGE = 1_000_000;

export interface SoakOptions {
  /** Decides the messages, commands and client faults. Their interleaving is left to the machine. */
  seed: number;
  traderCount: number;
  /** In each round the next senders chat and sell, and the functions crash once. */
  roundCount: number;
  /** Only they and their partners are online, because the emulator runs every listener's query on each write. */
  sendersPerRound: number;
  messagesPerSenderAndRound: number;
  dealsPerRound: number;
  onRoundEnd?(roundNumber: number): void;
}

/** Triggers and listeners finish after the load, so a check is repeated until it holds or times out. */
const VERIFICATION_OPTIONS = { timeoutMs: 180_000, intervalMs: 1000 };

async function verifyAllChats(traders: SoakTrader[], faults: FaultCounts) {
  for (const trader of traders) {
    await waitForDevice(trader, () => verifyChats(trader), faults);
    await verifyHistories(trader, faults);
  }
}

async function verifyAllDeals(traders: SoakTrader[], soakDeals: SoakDeal[]) {
  const deals = [];
  for (const soakDeal of soakDeals) deals.push(await verifyDeal(soakDeal));
  for (const trader of traders) await verifyHoldings(trader, deals);
  return deals;
}

/** Runs the load with its faults, and throws unless every message, count, total and stock figure is right. */
export async function runSoak(options: SoakOptions) {
  const { traderCount, roundCount, sendersPerRound, messagesPerSenderAndRound, dealsPerRound } = options;
  const traders = await createTraders(traderCount);
  const faults: FaultCounts = {
    droppedConnections: 0,
    clientRestarts: 0,
    functionCrashes: 0,
    redeliveredTriggers: 0,
    staleListeners: 0,
    repeatedTriggers: 0,
    repeatedCommands: 0,
    translatorFailures: 0,
  };
  const soakDeals: SoakDeal[] = [];
  let nextSeed = options.seed * SEED_RANGE;

  async function runDeal(dealIndex: number) {
    const sellerIndex = Math.floor(dealIndex / DEALS_PER_SELLER);
    const buyer = selectElement(listPartners(traders, sellerIndex), dealIndex);
    const soakDeal = await runDealLoad(selectElement(traders, sellerIndex), buyer, nextSeed++, faults);
    soakDeals.push(soakDeal);
    // A crashed function can leave a lock, on which a trigger fails and production retries it.
    await retryUntilSuccess(() => repeatTriggers(soakDeal.dealId, faults));
  }

  async function runRound(roundIndex: number) {
    const senderIndexes = Array.from(
      { length: sendersPerRound },
      (_, index) => roundIndex * sendersPerRound + index,
    );
    const senders = senderIndexes.map((index) => selectElement(traders, index));
    const onlineTraders = [
      ...new Set([...senders, ...senderIndexes.flatMap((index) => listPartners(traders, index))]),
    ];
    await setTradersOnline(onlineTraders, true);
    await verifyAllChats(onlineTraders, faults);
    await Promise.all(senders.map((trader) => readChatOffline(trader, roundIndex)));

    const roundStart = new Date();
    await Promise.all([
      ...senders.map((trader) => runChatLoad(trader, messagesPerSenderAndRound, nextSeed++, faults)),
      ...Array.from({ length: dealsPerRound }, (_, index) => runDeal(roundIndex * dealsPerRound + index)),
      crashFunctions((sendersPerRound * messagesPerSenderAndRound) / 2, faults),
    ]);
    const conversationIds = [...new Set(senders.flatMap((trader) => trader.conversationIds))];
    await redeliverCrashedTriggers(conversationIds, roundStart, faults);

    await verifyAllChats(onlineTraders, faults);
    for (const soakDeal of soakDeals.slice(-dealsPerRound))
      await retryUntilSuccess(() => verifyDeal(soakDeal), VERIFICATION_OPTIONS);
    await setTradersOnline(onlineTraders, false);
  }

  await setTradersOnline(traders, false);
  for (let roundIndex = 0; roundIndex < roundCount; roundIndex++) {
    await runRound(roundIndex);
    options.onRoundEnd?.(roundIndex + 1);
  }

  await setTradersOnline(traders, true);
  await verifyAllChats(traders, faults);
  const deals = await retryUntilSuccess(() => verifyAllDeals(traders, soakDeals), VERIFICATION_OPTIONS);
  const messageCount = traders.flatMap(({ sentBodies }) => [...sentBodies.values()].flat()).length;
  return { messageCount, deals, faults };
}
