import { watch, writeFileSync, writeSync } from "node:fs";
import path from "node:path";

import { DATA_DIRECTORY } from "@hatchport/dev/stack/settings";

const SIGNAL_FILE_NAME = "crash-signal";
export const CRASH_LOG_LINE = "Crashing on the soak's signal";

export function sendCrashSignal() {
  writeFileSync(path.join(DATA_DIRECTORY, SIGNAL_FILE_NAME), String(Date.now()));
}

/** Kills this process, in the middle of whatever it runs, at the next `sendCrashSignal`. */
export function crashOnSignal() {
  watch(DATA_DIRECTORY, { persistent: false }, (_event, fileName) => {
    if (fileName !== SIGNAL_FILE_NAME) return;
    writeSync(process.stdout.fd, `${CRASH_LOG_LINE}\n`);
    process.kill(process.pid, "SIGKILL");
  });
}
