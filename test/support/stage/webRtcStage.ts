import "../environment";

import { once } from "node:events";
import type { AddressInfo } from "node:net";
import path from "node:path";

import { DEV_SERVER_URL, LOOPBACK_HOST, ROOT_DIRECTORY } from "@hatchport/dev/stack/settings";
import { getDatabase } from "@hatchport/functions/common/firestore";
import { chromium, type Browser } from "@playwright/test";
import { build } from "esbuild";
import express from "express";
import { afterEach, beforeAll } from "vitest";

import { LAUNCH_OPTIONS } from "../chromium";
import { createClient } from "../clients";
import type { StageDevice } from "./stageDevice";

async function serveBrowserEntry() {
  const { outputFiles } = await build({
    entryPoints: [path.join(ROOT_DIRECTORY, "test/support/stage/browserEntry.ts")],
    resolveExtensions: [".web.tsx", ".web.ts", ".tsx", ".ts", ".js"],
    bundle: true,
    write: false,
  });
  const server = express()
    .get("/", (_request, response) => response.send('<script src="/entry.js"></script>'))
    .get("/entry.js", (_request, response) => response.type("js").send(outputFiles[0].text))
    .listen(0, LOOPBACK_HOST);
  await once(server, "listening");
  return server;
}

/** Runs the dev transport's browser client in Chromium, with fake cameras, against the dev server. */
export function setUpWebRtcStage() {
  let browser: Browser;
  let pageUrl: string;

  beforeAll(async () => {
    const server = await serveBrowserEntry();
    pageUrl = `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
    browser = await chromium.launch(LAUNCH_OPTIONS);
    return async () => {
      await browser.close();
      server.close();
    };
  });
  afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));

  async function openDevice(idToken: string) {
    const page = await browser.newPage({ permissions: ["camera", "microphone"] });
    await page.goto(pageUrl);
    const handle = await page.evaluateHandle(
      ([baseUrl, token]) => window.createWebRtcDevice(baseUrl, token),
      [DEV_SERVER_URL, idToken],
    );
    const methodNames = await handle.evaluate((device) => Object.keys(device) as (keyof StageDevice)[]);
    const methods = methodNames.map((name) => [
      name,
      (argument: unknown) =>
        handle.evaluate((device, call): unknown => device[call.name](call.argument as never), {
          name,
          argument,
        }),
    ]);
    return { ...(Object.fromEntries(methods) as StageDevice), page, idToken };
  }

  return {
    openDevice,
    async createDevice() {
      const { userId, connection } = await createClient();
      return { ...(await openDevice(await connection.getToken())), userId };
    },
    async setStageUserIds(streamId: string, stageUserIds: string[]) {
      await getDatabase().doc(`streams/${streamId}`).set({ state: "live", stageUserIds });
    },
  };
}
