import type { ReactElement } from "react";
import { View } from "react-native";

import { TranslationControls, TranslationToggle } from "@/components/core";
import type { DealTranslation } from "@/hooks/deals/useDealTranslation";

/** "Show original" for the texts that are translated, and "Translate" for those that are not. */
export function DealTranslationToggle({ translation }: { translation: DealTranslation }): ReactElement {
  const { toggleState, requestState } = translation;
  return (
    <>
      <TranslationToggle state={toggleState} />
      {requestState && (
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
          <TranslationControls translation={requestState} />
        </View>
      )}
    </>
  );
}
