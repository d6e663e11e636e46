import type { ReactElement } from "react";

import type { ActionSheetProps } from "../forms/actionSheetProps";
import { TextActionSheet } from "../forms/TextActionSheet";
import { InstructionsSuggestion } from "./InstructionsSuggestion";

/** The seller says where to pay. Earlier instructions are offered until the deal has its own. */
export function PaymentInstructionsSheet(props: ActionSheetProps): ReactElement {
  const { paymentInstructions, currency } = props.deal;
  return (
    <TextActionSheet
      {...props}
      renderSuggestion={(setText) =>
        !paymentInstructions && <InstructionsSuggestion currency={currency} onApply={setText} />
      }
    />
  );
}
