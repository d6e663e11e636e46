import { once } from "node:events";
import { parseArgs } from "node:util";

import { seedIfEmpty } from "../seed";
import { SEED_PASSWORD, SEED_TRADERS } from "../seed/traders";
import { startBackend } from "../stack/backend";
import { EMULATOR_LOG_FILE } from "../stack/emulators";
import { spawnExpo, waitUntilExpoResponds } from "../stack/expo";
import { assertPortFree, StartupError } from "../stack/prerequisites";
import { LOOPBACK_HOST, PORTS } from "../stack/settings";
import { describeDevTranslator } from "../translation";

function printSummary(): void {
  console.log(`\nHatchport is at http://localhost:${PORTS.expo}`);
  console.log(`Translator: ${describeDevTranslator()}`);
  console.log(`Function logs and password-reset links: ${EMULATOR_LOG_FILE}`);
  console.log(`Test logins (password ${SEED_PASSWORD}):`);
  for (const { email, displayName, language } of Object.values(SEED_TRADERS)) {
    console.log(`  ${email.padEnd(24)} ${displayName} (${language})`);
  }
  console.log("Press Ctrl-C to stop.\n");
}

/** The handlers stay installed, so a repeated Ctrl-C cannot interrupt the export of the emulators' data. */
function waitForStopSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => resolve());
  });
}

async function runDevStack(): Promise<void> {
  const { values: flags } = parseArgs({
    options: { lan: { type: "boolean" }, "no-app": { type: "boolean" } },
  });
  const host = flags.lan ? "0.0.0.0" : LOOPBACK_HOST;
  await assertPortFree("expo", PORTS.expo, host);
  const stopSignal = waitForStopSignal();

  console.log("Starting the Firebase emulators…");
  const stopBackend = await startBackend({ host, shouldPersist: true });
  const expo = flags["no-app"] ? undefined : spawnExpo(["start", "--port", String(PORTS.expo)]);
  const stopEvents = expo ? [stopSignal, once(expo, "exit")] : [stopSignal];
  try {
    await seedIfEmpty();
    if (expo) await waitUntilExpoResponds(expo);
    printSummary();
    await Promise.race(stopEvents);
  } finally {
    console.log("Saving data and stopping…");
    expo?.kill();
    await stopBackend();
  }
}

runDevStack().then(
  () => process.exit(0),
  (error: unknown) => {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  },
);
