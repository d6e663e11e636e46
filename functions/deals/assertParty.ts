import { AppError, getDealRole, type Deal } from "@hatchport/domain";

type Parties = Pick<Deal, "sellerId" | "buyerId">;

/** An outsider gets the same answer whether or not the deal exists. */
export function assertParty(deal: Parties | undefined, userId: string): asserts deal is Parties {
  if (!deal || !getDealRole(deal, userId)) {
    throw new AppError("forbidden", `userId=${userId} is not a party to this deal`);
  }
}
