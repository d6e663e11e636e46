import { scheduleStream } from "@hatchport/functions/live/createStream";

import { SEED_TRADERS } from "./traders";

const HOUR_MS = 3_600_000;

const SCHEDULED_STREAMS = [
  { host: SEED_TRADERS.jonas, title: "Neue Königspython-Nachzuchten", hoursAhead: 8 },
  { host: SEED_TRADERS.maya, title: "Gecko room tour and holdback sale", hoursAhead: 31 },
  { host: SEED_TRADERS.lucia, title: "Preparando envíos para la feria", hoursAhead: 80 },
];

export async function seedStreams(): Promise<void> {
  for (const { host, title, hoursAhead } of SCHEDULED_STREAMS) {
    const scheduledAt = (Math.floor(Date.now() / HOUR_MS) + hoursAhead) * HOUR_MS;
    await scheduleStream(host.id, `${host.id}-scheduled`, { title, sourceLang: host.language, scheduledAt });
  }
}
