import "../support/environment";

import path from "node:path";

import { ROOT_DIRECTORY } from "@hatchport/dev/stack/settings";

import { startTestBackend } from "../support/backend";

/** Also serves as Vitest's global setup. */
export default function startSoakBackend() {
  return startTestBackend(path.join(ROOT_DIRECTORY, "test/soak/functions/index.ts"));
}
