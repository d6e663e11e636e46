import { CSV_MIME_TYPE, toCalendarDate } from "@hatchport/domain";
import { useTranslation } from "react-i18next";

import { listAllDeals } from "@/services/clients/listAllDeals";
import { saveTextFile } from "@/services/files";
import { formatDealsCsv } from "@/utils/dealsCsv";

import { useLanguage } from "../useLanguage";
import { useSessionMutation, type Mutation } from "../useSessionMutation";

/** Exports every deal of the signed-in user as a CSV file. */
export function useExportDeals(): Mutation {
  const { t } = useTranslation();
  const language = useLanguage();
  return useSessionMutation(async (session) => {
    const csv = formatDealsCsv(await listAllDeals(session), { userId: session.userId, language, t });
    await saveTextFile(`hatchport-deals-${toCalendarDate(Date.now())}.csv`, csv, CSV_MIME_TYPE);
  });
}
