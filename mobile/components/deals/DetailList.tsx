import type { ReactElement } from "react";

import { DetailPanel, LabeledValue } from "@/components/core";
import { useDealTranslation } from "@/hooks/deals/useDealTranslation";
import type { DealDetail } from "@/utils/dealDetails";

import { DealTranslationToggle } from "./DealTranslationToggle";
import { LabeledText } from "./LabeledText";

/** A longer value is set as prose below its label. */
const MAX_INLINE_LENGTH = 26;

/** A panel of labelled values, with prose in the reader's language. */
export function DetailList({ details }: { details: DealDetail[] }): ReactElement | null {
  const translation = useDealTranslation(
    details.filter((detail) => detail.isTranslatable).map((detail) => detail.value),
  );
  if (details.length === 0) return null;
  return (
    <DetailPanel>
      {details.map(({ label, value, isTranslatable }) => {
        if (isTranslatable)
          return <LabeledText key={label} label={label} text={translation.getText(value)} />;
        if (value.length > MAX_INLINE_LENGTH) return <LabeledText key={label} label={label} text={value} />;
        return <LabeledValue key={label} label={label} value={value} />;
      })}
      <DealTranslationToggle translation={translation} />
    </DetailPanel>
  );
}
