import type { ServerMediaStore } from "@hatchport/functions/media/serverMediaStore";

export function createDevServerMediaStore(): ServerMediaStore | undefined {
  return undefined;
}
