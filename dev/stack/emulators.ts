import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { existsSync, openSync } from "node:fs";
import { mkdtemp, readFile, rm, symlink, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { PROJECT_ID } from "../addresses";
import { StartupError } from "./prerequisites";
import { DATA_DIRECTORY, PORTS, ROOT_DIRECTORY, RUNTIME_DIRECTORY } from "./settings";

export const EMULATOR_LOG_FILE = path.join(RUNTIME_DIRECTORY, "emulators.log");
const EXPORT_DIRECTORY = path.join(DATA_DIRECTORY, "emulators");
const READY_POLL_INTERVAL_MS = 200;

/** The emulator starts one process per concurrent invocation; its default of 50 exhausts a laptop's memory. */
const MAX_CONCURRENT_INVOCATIONS = "6";

async function writeEmulatorConfig(host: string, temporaryDirectory: string): Promise<void> {
  // The emulator does not watch a path that contains a dot directory, so it reads the bundle through a link.
  const functionsLink = path.join(temporaryDirectory, "functions");
  await symlink(path.join(RUNTIME_DIRECTORY, "functions"), functionsLink, "junction");
  // The CLI resolves firebase-functions from the link's path, and without it finds no Firestore trigger.
  await symlink(
    path.join(ROOT_DIRECTORY, "node_modules"),
    path.join(temporaryDirectory, "node_modules"),
    "junction",
  );
  const config = {
    firestore: { rules: path.join(ROOT_DIRECTORY, "firestore.rules") },
    functions: { source: path.relative(RUNTIME_DIRECTORY, functionsLink) },
    emulators: {
      auth: { host, port: PORTS.auth },
      firestore: { host, port: PORTS.firestore, websocketPort: PORTS.firestoreWebSocket },
      functions: { host, port: PORTS.functions },
      eventarc: { port: PORTS.eventarc },
      tasks: { port: PORTS.tasks },
      hub: { port: PORTS.hub },
      logging: { port: PORTS.logging },
      ui: { enabled: false },
      // Rules tests use project ids of their own, in which no trigger fires.
      singleProjectMode: false,
    },
  };
  await writeFile(path.join(RUNTIME_DIRECTORY, "firebase.json"), JSON.stringify(config, null, 2));
}

async function waitUntilReady(child: ChildProcess): Promise<void> {
  while (child.exitCode === null && child.signalCode === null) {
    const log = await readFile(EMULATOR_LOG_FILE, "utf8");
    if (log.includes("Failed to load function definition")) break;
    if (log.includes("All emulators ready")) return;
    await sleep(READY_POLL_INTERVAL_MS);
  }
  throw new StartupError(`The Firebase emulators did not start. See ${EMULATOR_LOG_FILE}`);
}

/** Starts the Auth, Firestore and Functions emulators, and returns the function that stops them. */
export async function startEmulators(host: string, shouldPersist: boolean): Promise<() => Promise<void>> {
  const commandArguments = ["emulators:start", "--only", "auth,firestore,functions", "--project", PROJECT_ID];
  if (shouldPersist) commandArguments.push("--export-on-exit", EXPORT_DIRECTORY);
  if (existsSync(EXPORT_DIRECTORY)) commandArguments.push("--import", EXPORT_DIRECTORY);

  // The CLI finds its hub through a file in TMPDIR that is named after the project, so stacks must not share it.
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), "hp-"));
  await writeEmulatorConfig(host, temporaryDirectory);
  const logDescriptor = openSync(EMULATOR_LOG_FILE, "w");
  const child = spawn("firebase", commandArguments, {
    cwd: RUNTIME_DIRECTORY,
    // In its own process group the CLI receives one SIGINT, from us. A second one would skip the export.
    detached: true,
    stdio: ["ignore", logDescriptor, logDescriptor],
    env: {
      FUNCTIONS_EMULATOR_PARALLEL: MAX_CONCURRENT_INVOCATIONS,
      FUNCTIONS_DISCOVERY_TIMEOUT: "120",
      ...process.env,
      TMPDIR: temporaryDirectory,
    },
  });
  const exit = once(child, "exit");

  async function stopEmulators(): Promise<void> {
    child.kill("SIGINT");
    await exit;
    await rm(temporaryDirectory, { recursive: true, force: true });
  }

  process.once("exit", () => child.kill("SIGINT"));
  await waitUntilReady(child);
  return stopEmulators;
}
