import { getDealFilePath, type DealAction, type DealCommandBody } from "@hatchport/domain";

import type { PickedFile } from "@/types/pickedFile";

import { enqueueUpload } from "../media/uploadJobs";
import type { Session } from "../session";
import { sendDealCommand } from "./dealCommands";

export interface DealSubmission {
  command: DealCommandBody<DealAction>;
  /** The files whose URLs `command` contains. */
  files?: PickedFile[];
}

/** Sends a command at once, or queues it behind its files so that both survive a restart. */
export async function submitDealCommand(
  session: Session,
  dealId: string,
  { command, files = [] }: DealSubmission,
): Promise<void> {
  if (files.length === 0) {
    await sendDealCommand(session, { ...command, dealId });
    return;
  }
  const clientId = session.createId();
  await enqueueUpload(session, {
    id: clientId,
    kind: "dealCommand",
    subjectId: dealId,
    files: files.map((file) => ({ path: getDealFilePath(dealId, file.id), file })),
    payload: { ...command, dealId, clientId },
  });
}
