import {
  decodeDocument,
  toListingRef,
  type Caption,
  type InventoryItem,
  type StageLayout,
  type Stream,
  type StreamHistoryEntry,
} from "@hatchport/domain";
import { encodeDocument, getDatabase } from "@hatchport/functions/common/firestore";
import { getItemRef } from "@hatchport/functions/inventory/references";
import { getStreamRef } from "@hatchport/functions/live/references";
import { enqueueTitleTranslation } from "@hatchport/functions/live/translateTitle";
import { startReplay } from "@hatchport/functions/replays";

import { createDevServerPorts } from "../functions/ports";
import { recordPhoto } from "./replayFootage";
import { SEED_TRADERS, type TraderAccount } from "./traders";

const STREAM_ID = "seed-replay";
const DURATION_MS = 18_000;
const CAPTION_DURATION_MS = 1200;
const AGE_MS = 26 * 60 * 60 * 1000;

const { jonas, maya } = SEED_TRADERS;

// prettier-ignore
const CAPTIONS: Pick<Caption, "speakerId" | "offsetMs" | "lang" | "text" | "translations">[] = [
  { speakerId: jonas.id, offsetMs: 200, lang: "de", text: "Dieses Weibchen ist im März geschlüpft.", translations: {
    en: "This female hatched in March.", es: "Esta hembra nació en marzo.", ja: "このメスは3月に孵化しました。", pl: "Ta samica wykluła się w marcu." } },
  { speakerId: maya.id, offsetMs: 4500, lang: "en", text: "Is she eating?", translations: {} },
  { speakerId: jonas.id, offsetMs: 8000, lang: "de", text: "Ja, jede Woche eine Frostratte.", translations: {
    en: "Yes, one thawed rat every week.", es: "Sí, una rata descongelada cada semana.", ja: "はい、毎週冷凍ラットを1匹食べています。", pl: "Tak, co tydzień jednego rozmrożonego szczura." } },
  { speakerId: jonas.id, offsetMs: 12_500, lang: "de", text: "Und dieser Gecko kann nächste Woche reisen.", translations: {
    en: "And this gecko can travel next week.", es: "Y este gecko puede viajar la semana que viene.", ja: "このヤモリは来週発送できます。", pl: "A ten gekon może jechać w przyszłym tygodniu." } },
];

async function readItem(itemId: string): Promise<InventoryItem> {
  return decodeDocument<InventoryItem>(await getItemRef(itemId).get());
}

/** Creates an ended stream with recordings. The task function then composes its replay in the background. */
export async function seedReplays(): Promise<void> {
  const [python, gecko, guestPython] = await Promise.all(["jonas-1", "jonas-5", "maya-1"].map(readItem));
  const startedAt = Date.now() - AGE_MS;

  function createEntry(
    offsetMs: number,
    layout: StageLayout,
    traders: TraderAccount[],
    item: InventoryItem,
  ): StreamHistoryEntry {
    return {
      at: startedAt + offsetMs,
      offsetMs,
      layout,
      stageUserIds: traders.map(({ id }) => id),
      names: Object.fromEntries(traders.map(({ id, displayName }) => [id, displayName])),
      pinnedItem: { ...toListingRef(item), itemId: item.id },
    };
  }

  const lastEntry = createEntry(12_000, "thirds", [jonas, maya], gecko);
  const history = [
    createEntry(0, "grid", [jonas], python),
    createEntry(4000, "grid", [jonas, maya], python),
    lastEntry,
  ];
  const stream: Omit<Stream, "id"> = {
    hostId: jonas.id,
    host: { displayName: jonas.displayName, country: jonas.country },
    title: "Nachzuchten des Jahres, mit Maya",
    sourceLang: jonas.language,
    state: "ended",
    layout: lastEntry.layout,
    stageUserIds: lastEntry.stageUserIds,
    stageNames: lastEntry.names,
    pinnedItem: lastEntry.pinnedItem,
    invitedUserIds: [],
    silencedUserIds: [],
    viewerCount: 0,
    createdAt: startedAt,
    startedAt,
    endedAt: startedAt + DURATION_MS,
  };

  const streamRef = getStreamRef(STREAM_ID);
  const batch = getDatabase().batch().set(streamRef, encodeDocument(stream));
  for (const entry of history) batch.set(streamRef.collection("history").doc(), encodeDocument(entry));
  for (const caption of CAPTIONS) {
    const at = startedAt + caption.offsetMs + CAPTION_DURATION_MS;
    const serverFields = {
      streamId: STREAM_ID,
      durationMs: CAPTION_DURATION_MS,
      at,
      translationFailed: false,
    };
    batch.set(streamRef.collection("captions").doc(), encodeDocument({ ...caption, ...serverFields }));
  }
  await Promise.all([
    batch.commit(),
    recordPhoto(STREAM_ID, python, startedAt, 12_000),
    recordPhoto(STREAM_ID, gecko, startedAt + 12_000, 6000),
    recordPhoto(STREAM_ID, guestPython, startedAt + 4000, 14_000),
  ]);
  await Promise.all([startReplay(createDevServerPorts(), STREAM_ID), enqueueTitleTranslation(STREAM_ID)]);
}
