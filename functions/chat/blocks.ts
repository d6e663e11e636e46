import { AppError } from "@hatchport/domain";

import { getDatabase } from "../common/firestore";
import { getBlockRef } from "./references";

/** Throws `blocked` when either user has blocked the other. */
export async function assertNotBlocked(firstUserId: string, secondUserId: string): Promise<void> {
  const blocks = await getDatabase().getAll(
    getBlockRef(firstUserId, secondUserId),
    getBlockRef(secondUserId, firstUserId),
  );
  if (blocks.some((block) => block.exists)) {
    throw new AppError("blocked", `A block exists between ${firstUserId} and ${secondUserId}`);
  }
}
