import { applyDealDeadline, type Deal, type User } from "@hatchport/domain";
import { Timestamp } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";

import { getUserRef } from "../chat/references";
import { decodeSnapshot } from "../common/firestore";
import { notifyUser } from "../notifications/notifyUser";
import type { ServerPorts } from "../ports";
import { updateDeal } from "./commitDealChange";
import { getDealsRef } from "./references";

type SweepPorts = Pick<ServerPorts, "notifier">;

/** The chat message of an automatic completion notifies only the buyer. */
async function notifySeller({ notifier }: SweepPorts, deal: Deal): Promise<void> {
  const seller = decodeSnapshot<User>(await getUserRef(deal.sellerId).get());
  if (!seller) return;
  await notifyUser(notifier, seller, (getText) => ({
    title: deal.parties[deal.buyerId].displayName || getText("common.deletedUser"),
    body: getText("dealEvents.autoCompleted"),
    route: `/deal/${deal.id}`,
  }));
}

/** Sends the reminders and completes the shipped deals that are due at `now`. The next run retries a failure. */
export async function sweepDealDeadlines(ports: SweepPorts, now: number): Promise<void> {
  const { docs } = await getDealsRef().where("nextSweepAt", "<=", Timestamp.fromMillis(now)).select().get();
  for (const { id } of docs) {
    try {
      const change = await updateDeal(id, (deal) => applyDealDeadline(deal, now));
      if (change?.deal.status === "completed") await notifySeller(ports, change.deal);
    } catch (error) {
      logger.error(`The deadline of dealId=${id} was not applied`, error);
    }
  }
}
