import { formatMoney, getCountryName, type DealRole } from "@hatchport/domain";

import { buildDealDetails } from "../dealDetails";
import { getTraderName } from "../traderName";
import { formatUtcTime } from "../utcTime";
import { html, type Html, type HtmlContent } from "./html";
import { renderDetails, renderTypedText, type RecordContext } from "./recordParts";

export function renderParty(role: DealRole, { record: { deal }, language, t }: RecordContext): Html {
  const userId = role === "seller" ? deal.sellerId : deal.buyerId;
  const party = deal.parties[userId];
  return html`<div class="party">
    <small>${t(`dealRoles.${role}`)}</small>
    <strong>${renderTypedText(getTraderName(party, t))}</strong>
    <p>${getCountryName(party.country, language)}</p>
    <code class="muted">${t("record.accountId")} ${userId}</code>
  </div>`;
}

/** Renders where the deal stood after its last event. */
export function renderSummary(context: RecordContext): HtmlContent {
  const { record, currency, language, t } = context;
  const { deal } = record;
  const formatAmount = (amountMinor: number): string => formatMoney(amountMinor, currency, language);
  const values = {
    status: t(`dealStatus.${deal.status}`),
    reason: deal.cancellation?.reason,
    problem: deal.problem && t(`problemKinds.${deal.problem.kind}`),
    description: deal.problem?.description,
    warning: deal.cancelRequest && t("dealEvents.cancelRequested"),
    completesAt: deal.autoCompleteAt ? `${formatUtcTime(deal.autoCompleteAt)} UTC` : undefined,
    total: formatAmount(deal.totalMinor),
    paid: formatAmount(deal.paidMinor),
    due: deal.dueMinor > 0 ? formatAmount(deal.dueMinor) : undefined,
    refund:
      deal.refund && `${formatAmount(deal.refund.amountMinor)} · ${t(`refundStates.${deal.refund.state}`)}`,
    paymentInstructions: deal.paymentInstructions?.text,
    deliveryDetails: deal.deliveryDetails?.text,
  };
  return renderDetails(buildDealDetails(values, t), [], context);
}
