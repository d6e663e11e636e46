import { useTranslation } from "react-i18next";

import { getDealActorName } from "@/utils/dealEventDetails";

import { useProfile } from "../useAppContext";
import { useDealContext } from "./useDealContext";

export function useActorName(actorId: string): string {
  const { t } = useTranslation();
  const { deal } = useDealContext();
  return actorId === useProfile().id ? t("deals.you") : getDealActorName(deal, actorId, t);
}
