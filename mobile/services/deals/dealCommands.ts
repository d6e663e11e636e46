import { AppError, getCounterpartId, type DealAction, type DealCommandBody } from "@hatchport/domain";

import { openConversation } from "../chat/conversationService";
import { callFunction } from "../firebase/callFunction";
import type { Session } from "../session";

const UNANSWERED_COMMAND_KEY = "deals/unansweredCommand";
/** For how long sending the same input again counts as a retry. */
const RETRY_WINDOW_MS = 10 * 60 * 1000;

/** Pass `clientId` only where the caller retries by itself, as the upload queue does. */
export type DealCommandInput = { clientId?: string } & (
  DealCommandBody<"createDeal"> | (DealCommandBody<DealAction> & { dealId: string })
);

/** The last command whose reply never arrived, and which the server may or may not have applied. */
interface UnansweredCommand {
  serializedInput: string;
  clientId: string;
  expiresAt: number;
}

/**
 * Sends a command and returns the id of its deal. Sending the same input again after a lost reply reuses
 * the `clientId`, so the server acts once.
 */
export async function sendDealCommand(session: Session, input: DealCommandInput): Promise<string> {
  const { store, connectivity, userId } = session;
  if (!connectivity.getState().isOnline) throw new AppError("offline", `${input.type} needs a connection`);
  if (input.type === "createDeal") await openConversation(session, getCounterpartId(input, userId));

  const serializedInput = JSON.stringify(input);
  const unanswered = await store.getValue<UnansweredCommand | null>(UNANSWERED_COMMAND_KEY);
  const isRetry = unanswered?.serializedInput === serializedInput && unanswered.expiresAt > Date.now();
  const clientId = input.clientId ?? (isRetry ? unanswered.clientId : session.createId());
  const dealId = input.type === "createDeal" ? clientId : input.dealId;
  try {
    await callFunction(session, "runDealCommand", { ...input, dealId, clientId });
  } catch (error) {
    if (error instanceof AppError && error.code === "unreachable") {
      const expiresAt = Date.now() + RETRY_WINDOW_MS;
      await store.setValue(UNANSWERED_COMMAND_KEY, { serializedInput, clientId, expiresAt });
    }
    throw error;
  }
  if (unanswered) await store.setValue(UNANSWERED_COMMAND_KEY, null);
  return dealId;
}
