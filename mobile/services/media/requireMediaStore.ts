import { AppError } from "@hatchport/domain";

import type { MediaStore } from "@/types/mediaStore";

import type { Session } from "../session";

export function requireMediaStore({ mediaStore }: Session): MediaStore {
  if (!mediaStore) throw new AppError("filesUnavailable", "The entry point provided no MediaStore");
  return mediaStore;
}
