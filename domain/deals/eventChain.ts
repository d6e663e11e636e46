import { sha256 } from "@noble/hashes/sha2";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils";

import type { Deal } from "./deal";
import type { DealEvent, UnhashedDealEvent } from "./events";

const FINGERPRINT_LENGTH = 32;

/** A `JSON.stringify` replacer. Firestore does not keep the order of keys, so they are hashed sorted. */
function sortKeys(_key: string, value: unknown): unknown {
  if (typeof value !== "object" || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([first], [second]) => (first < second ? -1 : 1)));
}

/** Returns the SHA-256, in hex, of the event's JSON with sorted keys and without its own `hash`. */
export function hashDealEvent(event: UnhashedDealEvent): string {
  return bytesToHex(sha256(utf8ToBytes(JSON.stringify({ ...event, hash: undefined }, sortKeys))));
}

/** Whether `events`, oldest first, are the complete and unchanged log of `deal`. */
export function verifyEventChain(deal: Pick<Deal, "lastEventHash">, events: DealEvent[]): boolean {
  const isLinked = events.every(
    (event, index) =>
      event.previousHash === (events[index - 1]?.hash ?? "") && event.hash === hashDealEvent(event),
  );
  return isLinked && events.at(-1)?.hash === deal.lastEventHash;
}

/** Returns the first 128 bits of the last event's hash, in groups of four for comparing by eye. */
export function getDealFingerprint({ lastEventHash }: Pick<Deal, "lastEventHash">): string {
  return lastEventHash
    .slice(0, FINGERPRINT_LENGTH)
    .toUpperCase()
    .replace(/.{4}(?!$)/g, "$& ");
}
