// The functions emulator skips token verification and so initializes the Admin SDK in another order than
// the platform does. These helpers run the built functions without it.
import "../support/environment";

import { fork } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import { createRequire } from "node:module";
import type { AddressInfo } from "node:net";
import path from "node:path";

import { EMULATOR_ENVIRONMENT, LOOPBACK_HOST, ROOT_DIRECTORY } from "@hatchport/dev/stack/settings";

const BUNDLE_DIRECTORY = path.join(ROOT_DIRECTORY, "functions/dist");

type TriggerKind = "callableTrigger" | "eventTrigger" | "scheduleTrigger" | "taskQueueTrigger";

/** Returns the sorted names of the built functions that have a trigger of `kind`. */
export function listBuiltFunctions(kind: TriggerKind) {
  return Object.entries<any>(createRequire(__filename)(BUNDLE_DIRECTORY))
    .filter(([, definition]) => definition.__endpoint[kind])
    .map(([name]) => name)
    .sort();
}

/** Accepts each task. Any other request, such as one for credentials, is not found. */
async function startTaskServer() {
  const taskPaths: string[] = [];
  const server = createServer((request, response) => {
    const isTask = request.url!.endsWith("/tasks");
    if (isTask) taskPaths.push(request.url!);
    response.writeHead(isTask ? 200 : 404).end();
  });
  await once(server.listen(0, LOOPBACK_HOST), "listening");
  return { server, taskPaths, host: `${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}` };
}

/** Posts `request` to the built function `name`, in a process that has served no other request. */
export async function postToBuiltFunction(projectId: string, name: string, request: RequestInit) {
  const { server, taskPaths, host } = await startTaskServer();
  const child = fork(path.join(__dirname, "functionServer.js"), [BUNDLE_DIRECTORY, name], {
    execArgv: [],
    stdio: ["ignore", "ignore", "pipe", "ipc"],
    env: {
      ...EMULATOR_ENVIRONMENT,
      NODE_ENV: "production",
      GCLOUD_PROJECT: projectId,
      FIREBASE_CONFIG: JSON.stringify({ projectId }),
      CLOUD_TASKS_EMULATOR_HOST: host,
      GCE_METADATA_HOST: host,
    },
  });
  let errorLog = "";
  child.stderr!.on("data", (chunk) => (errorLog += chunk));
  try {
    const port = await new Promise((resolve, reject) => {
      child.once("message", resolve);
      child.once("close", (exitCode) =>
        reject(new Error(`${name} exited with code ${exitCode}: ${errorLog}`)),
      );
    });
    const response = await fetch(`http://${LOOPBACK_HOST}:${port}`, { ...request, method: "POST" });
    const body = await response.text();
    if (!response.ok)
      throw new Error(`${name} responded with status ${response.status}: ${body}\n${errorLog}`);
    return { body, taskPaths };
  } finally {
    child.kill();
    server.close();
  }
}

export function buildJsonRequest(body: object, headers = {}): RequestInit {
  return {
    method: "POST",
    headers: { ...headers, "content-type": "application/json" },
    body: JSON.stringify(body),
  };
}
