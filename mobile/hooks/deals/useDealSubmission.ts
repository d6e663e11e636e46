import { getDealFilePath, toMediaUrl } from "@hatchport/domain";

import { submitDealCommand, type DealSubmission } from "@/services/deals/dealUploads";
import type { PickedFile } from "@/types/pickedFile";

import { useSessionMutation, type Mutation } from "../useSessionMutation";

export type { DealSubmission };

/** Returns the URL that `file` will have once it is uploaded. */
export function getDealFileUrl(dealId: string, file: PickedFile): string {
  return toMediaUrl(getDealFilePath(dealId, file.id));
}

export function useDealSubmission(dealId: string): Mutation<DealSubmission> {
  return useSessionMutation(
    (session, submission: DealSubmission) => submitDealCommand(session, dealId, submission),
    { hasInlineError: true },
  );
}
