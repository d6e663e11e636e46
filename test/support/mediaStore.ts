import type { DevServerConnection } from "@hatchport/dev/server/client";

export function createTestMediaStore(_connection: DevServerConnection) {
  return undefined;
}
