import type { MediaStore } from "@/types/mediaStore";

import type { DevServerConnection } from "../server/client";

export function createDevMediaStore(_connection: DevServerConnection): MediaStore | undefined {
  return undefined;
}
