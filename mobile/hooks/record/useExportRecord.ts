import type { Deal } from "@hatchport/domain";
import { useTranslation } from "react-i18next";

import { fetchDealRecord } from "@/services/record/recordService";
import { savePdf } from "@/services/record/savePdf";
import { renderDealRecord } from "@/utils/record/renderDealRecord";

import { useLanguage } from "../useLanguage";
import { useSessionMutation, type Mutation } from "../useSessionMutation";

const FILE_NAME_ID_LENGTH = 8;

/** Exports the record of a deal as a PDF in the interface language. */
export function useExportRecord(): Mutation<Deal> {
  const { t } = useTranslation();
  const language = useLanguage();
  return useSessionMutation(async (session, deal) => {
    const record = await fetchDealRecord(session, deal);
    const html = renderDealRecord(record, {
      exporterId: session.userId,
      exportedAt: Date.now(),
      language,
      t,
    });
    await savePdf(`hatchport-deal-${deal.id.slice(0, FILE_NAME_ID_LENGTH)}.pdf`, html);
  });
}
