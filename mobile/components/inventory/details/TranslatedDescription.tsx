import type { ReactElement } from "react";
import { View } from "react-native";

import { LinkedText, TranslationControls } from "@/components/core";
import { useTrader } from "@/hooks/account/useProfiles";
import { useDescriptionTranslation } from "@/hooks/inventory/useDescriptionTranslation";
import { useLanguage } from "@/hooks/useLanguage";

interface TranslatedDescriptionProps {
  itemId: string;
  ownerId: string;
  description: string;
}

/** Another trader's description in the reader's language, with the original a tap away. */
export function TranslatedDescription({
  itemId,
  ownerId,
  description,
}: TranslatedDescriptionProps): ReactElement {
  const language = useLanguage();
  const { data: owner } = useTrader(ownerId);
  const translation = useDescriptionTranslation(itemId, description);
  // An owner who shares the reader's language has most likely written in it, so progress and failure are hidden.
  const hasControls = translation.status === "translated" || (owner && owner.language !== language);
  return (
    <View className="gap-1.5">
      <LinkedText testID="item-description" color="secondary">
        {translation.text}
      </LinkedText>
      {hasControls && (
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
          <TranslationControls translation={translation} />
        </View>
      )}
    </View>
  );
}
