import type { Translatable } from "@hatchport/domain";
import Languages from "lucide-react-native/icons/languages";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  useTranslatedText,
  type OnDemandTranslation,
  type TranslatedTextState,
} from "@/hooks/useTranslatedText";

import { InlineAction } from "./InlineAction";
import { LinkedText } from "./LinkedText";
import { Text } from "./Text";

/** "Show original" under a translation, or "Translation unavailable" after a failure. */
export function TranslationToggle({ state }: { state: TranslatedTextState }): ReactElement | null {
  const { t } = useTranslation();
  if (state.status === "failed") {
    return (
      <Text variant="caption" color="muted">
        {t("translation.unavailable")}
      </Text>
    );
  }
  if (state.status !== "translated") return null;
  return (
    <InlineAction
      icon={Languages}
      label={state.isShowingTranslation ? t("translation.showOriginal") : t("translation.showTranslation")}
      onPress={() => state.setPrefersTranslation(!state.isShowingTranslation)}
    />
  );
}

/** The progress, toggle and "Translate" action of an on-demand translation. The parent lays them out. */
export function TranslationControls({ translation }: { translation: OnDemandTranslation }): ReactElement {
  const { t } = useTranslation();
  if (translation.isTranslating) {
    return (
      <Text variant="caption" color="muted" className="py-px">
        {t("translation.pending")}
      </Text>
    );
  }
  return (
    <>
      <TranslationToggle state={translation} />
      {translation.canRequest && (
        <InlineAction
          icon={Languages}
          label={t("translation.translate")}
          onPress={translation.requestTranslation}
        />
      )}
    </>
  );
}

interface TranslatedTextProps {
  original: string;
  translatable: Translatable | undefined;
  isOwn: boolean;
}

/** User-written text in the reader's language, with the original a tap away. */
export function TranslatedText({ original, translatable, isOwn }: TranslatedTextProps): ReactElement {
  const state = useTranslatedText(original, translatable, isOwn);
  return (
    <View className="gap-1">
      <LinkedText variant="detail">{state.text}</LinkedText>
      <TranslationToggle state={state} />
    </View>
  );
}
