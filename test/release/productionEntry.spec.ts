import "../support/environment";

import { execFileSync } from "node:child_process";
import path from "node:path";

import { FIREBASE_OPTIONS, PROJECT_ID } from "@hatchport/dev/addresses";
import { LOOPBACK_HOST, PORTS, ROOT_DIRECTORY, RUNTIME_DIRECTORY } from "@hatchport/dev/stack/settings";
import { expect, test } from "@playwright/test";

import english from "@/locales/en.json";

import { createAccount } from "../support/accounts";
import { startTestBackend } from "../support/backend";
import { openDevice, sendText, signIn } from "../support/pages";
import { serveExport } from "../support/webApp";

const EMULATOR_URLS = {
  "https://identitytoolkit.googleapis.com": `http://${LOOPBACK_HOST}:${PORTS.auth}/identitytoolkit.googleapis.com`,
  "https://firestore.googleapis.com": `http://${LOOPBACK_HOST}:${PORTS.firestore}`,
  [`https://us-central1-${PROJECT_ID}.cloudfunctions.net`]: `http://${LOOPBACK_HOST}:${PORTS.functions}/${PROJECT_ID}/us-central1`,
};

/** Runs in the page. The production entry knows no emulator, so its requests are readdressed from outside. */
function readdressRequests(emulatorUrls) {
  const readdress = (url) =>
    typeof url === "string"
      ? url.replace(/^https:\/\/[^/]+/, (origin) => emulatorUrls[origin] ?? origin)
      : url;
  window.fetch = new Proxy(window.fetch, {
    apply: (target, _self, [url, options]) => target(readdress(url), options),
  });
  window.Request = new Proxy(Request, {
    construct: (Target, [url, options]) => new Target(readdress(url), options),
  });
}

function exportProductionEntry() {
  const outputDirectory = path.join(RUNTIME_DIRECTORY, "production-web");
  execFileSync("npx", ["expo", "export", "--platform", "web", "--clear", "--output-dir", outputDirectory], {
    cwd: path.join(ROOT_DIRECTORY, "mobile"),
    env: {
      ...process.env,
      EXPO_PUBLIC_FIREBASE_API_KEY: FIREBASE_OPTIONS.apiKey,
      EXPO_PUBLIC_FIREBASE_PROJECT_ID: FIREBASE_OPTIONS.projectId,
      EXPO_PUBLIC_FIREBASE_APP_ID: FIREBASE_OPTIONS.appId,
    },
  });
  return outputDirectory;
}

async function signInNewTrader(browser) {
  const [account, page] = await Promise.all([createAccount(), openDevice(browser)]);
  await page.addInitScript(readdressRequests, EMULATOR_URLS);
  await page.reload();
  await signIn(page, account);
  return { ...account, page };
}

let stopBackend;
let stopWebApp;

test.beforeAll(async () => {
  test.setTimeout(600_000);
  stopWebApp = await serveExport(exportProductionEntry(), PORTS.expo);
  stopBackend = await startTestBackend(path.join(ROOT_DIRECTORY, "functions/index.ts"));
});

test.afterAll(async () => {
  stopWebApp?.();
  await stopBackend?.();
});

test("two traders sign in and chat", async ({ browser }) => {
  const [sender, reader] = [await signInNewTrader(browser), await signInNewTrader(browser)];

  await sender.page.getByRole("button", { name: "New chat" }).click();
  await sender.page.getByRole("textbox", { name: "Search by name" }).fill(reader.displayName);
  await sender.page.getByTestId("trader-result").click();
  await sendText(sender.page, "Is she eating?");

  await expect(reader.page.getByTestId("chat-row")).toContainText("Is she eating?");
});

for (const [portName, route, expectedText] of [
  ["Notifier", "/settings", english.settings.notificationsUnavailable],
  ["MediaStore", "/new-item", english.errors.filesUnavailable],
  ["StageTransport", "/go-live", english.live.unavailable.hint],
]) {
  test(`${route} explains the missing ${portName}`, async ({ browser }) => {
    const { page } = await signInNewTrader(browser);

    await page.goto(route);

    await expect(page.getByText(expectedText)).toBeVisible();
  });
}
