import type { TraderAccount } from "@hatchport/dev/seed/traders";
import { getStreamRef } from "@hatchport/functions/live/references";

import { startHostHeartbeat } from "@/services/live/presenceService";

import { createClient, stopAllClients, type Client } from "../support/clients";
import { seatGuest, startStream } from "../support/streams";
import { test as baseTest, type Trader } from "./fixtures";

interface LiveFixtures {
  /** A trader with a fake camera and microphone. */
  createSpeaker(overrides?: Partial<TraderAccount>): Promise<Trader>;
  /** Starts a stream with `guestCount` guests who send no media, and keeps it live until the test ends. */
  hostStream(host: Client, guestCount?: number): Promise<string>;
}

export const test = baseTest.extend<LiveFixtures>({
  async createSpeaker({ createTrader }, provideFixture) {
    await provideFixture((overrides) => createTrader(overrides, { permissions: ["camera", "microphone"] }));
  },
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  async hostStream({}, provideFixture) {
    const stopFunctions: (() => void)[] = [];
    const streamIds: string[] = [];
    await provideFixture(async (host, guestCount = 0) => {
      const streamId = await startStream(host);
      streamIds.push(streamId);
      stopFunctions.push(startHostHeartbeat(host, streamId));
      for (let index = 0; index < guestCount; index++) await seatGuest(host, await createClient(), streamId);
      return streamId;
    });
    stopFunctions.forEach((stop) => stop());
    // An abandoned stream would end during a later test, move the rows of its Live tab and start ffmpeg.
    await Promise.all(streamIds.map((streamId) => getStreamRef(streamId).delete()));
    await stopAllClients();
  },
});

export async function openRoom(streamId: string, ...traders: Trader[]) {
  for (const { page } of traders) {
    await page.goto(`/stream/${streamId}`);
    await page.getByTestId("stage-tile").first().waitFor();
  }
}
