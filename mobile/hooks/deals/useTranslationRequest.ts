import { getTranslationStatus, type DealText, type TranslateDealTextsInput } from "@hatchport/domain";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { translateDealTexts } from "@/services/deals/dealLog";
import { getErrorText } from "@/utils/errorText";

import { useProfile, useSession } from "../useAppContext";
import { useIsOnline } from "../useIsOnline";
import { showToast } from "../useOverlays";
import type { OnDemandTranslation } from "../useTranslatedText";

type TranslationRequest = Pick<
  OnDemandTranslation,
  "status" | "isTranslating" | "canRequest" | "requestTranslation"
>;

/** Requests the reader's language for `untranslated`. With auto-translate on, a missing one is requested once. */
export function useTranslationRequest(
  dealId: string,
  untranslated: DealText[],
): TranslationRequest | undefined {
  const { t } = useTranslation();
  const session = useSession();
  const isOnline = useIsOnline();
  const { language, autoTranslate } = useProfile();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (input: TranslateDealTextsInput) => translateDealTexts(session, input),
    // Several cards can show the same text. Their requests run in turn, so that it is translated once.
    scope: { id: `translateDealTexts/${dealId}` },
  });
  const input = { dealId, language, originals: untranslated.map((text) => text.original) };
  const isRequested =
    variables?.dealId === dealId &&
    variables.language === language &&
    input.originals.every((original) => variables.originals.includes(original));
  const statuses = untranslated.map((text) => getTranslationStatus(text, language));
  const isAutomatic = autoTranslate && isOnline && !isRequested && statuses.includes("missing");

  useEffect(() => {
    if (isAutomatic) mutate(input);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- A change of `input` resets `isRequested`.
  }, [isAutomatic, mutate]);

  if (untranslated.length === 0) return undefined;
  const isTranslating = isAutomatic || (isRequested && isPending);
  return {
    status: isRequested || statuses.includes("failed") ? "failed" : "missing",
    isTranslating,
    canRequest: isOnline && !isTranslating,
    requestTranslation: () =>
      mutate(input, { onError: (error) => showToast({ message: getErrorText(error, t), isError: true }) }),
  };
}
