import "./environment";

import { once } from "node:events";
import path from "node:path";

import { spawnExpo } from "@hatchport/dev/stack/expo";
import { LOOPBACK_HOST, PORTS, RUNTIME_DIRECTORY } from "@hatchport/dev/stack/settings";
import express from "express";

import { isResponding } from "./backend";

export const APP_URL = `http://${LOOPBACK_HOST}:${PORTS.expo}`;

/** Serves an exported single-page app. Returns the function that stops the server. */
export async function serveExport(outputDirectory: string, port: number) {
  const server = express()
    .use(express.static(outputDirectory))
    .use((_request, response) => response.sendFile("index.html", { root: outputDirectory }))
    .listen(port, LOOPBACK_HOST);
  await once(server, "listening");
  return () => server.close().closeAllConnections();
}

/** Builds and serves an optimised bundle of the dev entry, unless the app already runs on the test port. */
export async function startWebApp() {
  if (await isResponding(APP_URL)) return () => {};
  const outputDirectory = path.join(RUNTIME_DIRECTORY, "web");
  const [exitCode] = await once(
    spawnExpo(["export", "--platform", "web", "--output-dir", outputDirectory]),
    "exit",
  );
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
  return serveExport(outputDirectory, PORTS.expo);
}
