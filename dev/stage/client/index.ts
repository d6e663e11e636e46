import type { StageTransport } from "@/types/stageTransport";

import type { DevServerConnection } from "../../server/client";

export function createDevStageTransport(_connection: DevServerConnection): StageTransport | undefined {
  return undefined;
}
