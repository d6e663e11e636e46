import type { ReactElement } from "react";

import { useDealContext } from "@/hooks/deals/useDealContext";

import { getTargetProofId, type ActionSheetProps } from "../forms/actionSheetProps";
import { TextActionSheet } from "../forms/TextActionSheet";
import { ProofSummary } from "./ProofSummary";

/** The seller answers "not received" to one proof. */
export function ProofRejectionSheet(props: ActionSheetProps): ReactElement {
  const proof = useDealContext().proofsById.get(getTargetProofId(props));
  return <TextActionSheet {...props}>{proof && <ProofSummary proof={proof} />}</TextActionSheet>;
}
