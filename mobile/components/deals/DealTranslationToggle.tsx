import type { ReactElement } from "react";

import { TranslationToggle } from "@/components/core";
import type { DealTranslation } from "@/hooks/deals/useDealTranslation";

export function DealTranslationToggle({ translation }: { translation: DealTranslation }): ReactElement[] {
  return translation.states.map((state, index) => <TranslationToggle key={index} state={state} />);
}
