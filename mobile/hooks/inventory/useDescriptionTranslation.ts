import { useQuery } from "@tanstack/react-query";

import { loadDescriptionTranslation } from "@/services/inventory/descriptionTranslation";

import { useProfile, useSession } from "../useAppContext";
import { useIsOnline } from "../useIsOnline";
import { useTranslatedText, type OnDemandTranslation } from "../useTranslatedText";

/** The description of another trader's item, in the reader's language once the translation has loaded. */
export function useDescriptionTranslation(itemId: string, description: string): OnDemandTranslation {
  const session = useSession();
  const { language } = useProfile();
  const isOnline = useIsOnline();
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ["descriptionTranslation", itemId, language, description],
    queryFn: () => loadDescriptionTranslation(session, { itemId, language }, description),
    refetchOnWindowFocus: false,
  });
  const state = useTranslatedText(description, data ?? undefined, false);
  const status = isError ? "failed" : state.status;
  return {
    ...state,
    status,
    isTranslating: isFetching && status !== "translated",
    canRequest: status === "failed" && isOnline && !isFetching,
    requestTranslation() {
      state.setPrefersTranslation(true);
      void refetch();
    },
  };
}
