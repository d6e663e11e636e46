import { LANGUAGE_CODES, type InventoryItem } from "@hatchport/domain";

import { openConversation } from "@/services/chat/conversationService";

import { createClient, type Client } from "../support/clients";
import { createItem } from "../support/items";
import { selectElement } from "../support/randomDealCommands";
import { retryUntilSuccess } from "../support/retryUntilSuccess";

/** The smallest lot runs out, so that deals compete for stock. */
const ITEM_QUANTITIES = [2, 8, 40];
const STALE_DEVICE_TIMEOUT_MS = 30_000;
const COUNTRIES = ["DE", "US", "JP"];
const PARTNER_OFFSETS = [1, 2];

export interface SoakTrader {
  userId: string;
  /** Replaced on each restart. */
  client: Client;
  initialItems: InventoryItem[];
  conversationIds: string[];
  /** What this trader sent, in order, by conversation. */
  sentBodies: Map<string, string[]>;
  /** How many received messages this trader has marked as read, by conversation. */
  readCounts: Map<string, number>;
}

export interface FaultCounts {
  droppedConnections: number;
  clientRestarts: number;
  functionCrashes: number;
  redeliveredTriggers: number;
  staleListeners: number;
  repeatedTriggers: number;
  repeatedCommands: number;
  translatorFailures: number;
}

async function createTrader(index: number): Promise<SoakTrader> {
  const client = await createClient({
    language: selectElement(LANGUAGE_CODES, index),
    country: selectElement(COUNTRIES, index),
  });
  const { userId } = client;
  const initialItems = await Promise.all(ITEM_QUANTITIES.map((quantity) => createItem(userId, { quantity })));
  return { userId, client, initialItems, conversationIds: [], sentBodies: new Map(), readCounts: new Map() };
}

/** Creates traders who each chat with two on either side of them. `traderCount` must be at least 5. */
export async function createTraders(traderCount: number) {
  const traders = await Promise.all(
    Array.from({ length: traderCount }, (_value, index) => createTrader(index)),
  );
  for (const [index, trader] of traders.entries()) {
    for (const partner of listPartners(traders, index)) {
      const conversationId = await openConversation(trader.client, partner.userId);
      for (const member of [trader, partner]) {
        member.conversationIds.push(conversationId);
        member.sentBodies.set(conversationId, []);
      }
    }
  }
  return traders;
}

/** Returns the traders to whom the one at `traderIndex` sells. */
export function listPartners(traders: SoakTrader[], traderIndex: number) {
  return PARTNER_OFFSETS.map((offset) => selectElement(traders, traderIndex + offset));
}

export async function setTradersOnline(traders: SoakTrader[], isOnline: boolean) {
  await Promise.all(traders.map(({ client }) => client.setOnline(isOnline)));
}

/** The emulator can lose a listener's update, so a device that stays out of date reconnects once. */
export async function waitForDevice<Result>(
  trader: SoakTrader,
  check: () => Promise<Result>,
  faults: FaultCounts,
) {
  try {
    return await retryUntilSuccess(check, { timeoutMs: STALE_DEVICE_TIMEOUT_MS });
  } catch (error) {
    console.warn(`Reconnecting userId=${trader.userId} after: ${error}`);
    faults.staleListeners++;
    await trader.client.setOnline(true);
    return retryUntilSuccess(check);
  }
}
