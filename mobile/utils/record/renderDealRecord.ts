import { getDealFingerprint, type DealRecord, type Language } from "@hatchport/domain";
import type { TFunction } from "i18next";

import { getShipmentDetails } from "../dealDetails";
import { getDealActorName } from "../dealEventDetails";
import { formatUtcTime } from "../utcTime";
import { html, type Html } from "./html";
import { renderDetails, renderSection, renderTypedText, type RecordContext } from "./recordParts";
import { renderStyles } from "./recordStyles";
import { renderPaper, renderProof } from "./renderAttachments";
import { renderEvent } from "./renderEvent";
import { renderOffer } from "./renderOffer";
import { renderParty, renderSummary } from "./renderSummary";

export interface RecordExport {
  exporterId: string;
  exportedAt: number;
  language: Language;
  t: TFunction;
}

function renderSections(context: RecordContext): Html[] {
  const { record, t } = context;
  const { papers, shipment } = record.deal;
  const entriesBySection = {
    summary: [renderSummary(context)],
    offers: [...record.offersById.values()].map((offer) => renderOffer(offer, context)),
    proofs: [...record.proofsById.values()].map((proof) => renderProof(proof, context)),
    papers: papers.map((paper) => renderPaper(paper, context)),
    shipment: shipment ? [renderDetails(getShipmentDetails(shipment, context), [], context)] : [],
    events: record.events.map((event) => renderEvent(event, context)),
    checking: [html`<p>${t("record.checkingCopies")}</p>`, html`<p>${t("record.checkingFiles")}</p>`],
  };
  const sectionNames = Object.keys(entriesBySection) as (keyof typeof entriesBySection)[];
  return sectionNames.map((name) =>
    renderSection(t(`record.sections.${name}`), entriesBySection[name], context),
  );
}

/** Returns the record as a self-contained HTML document for printing. */
export function renderDealRecord(
  record: DealRecord,
  { exporterId, exportedAt, language, t }: RecordExport,
): string {
  const { deal, events } = record;
  const context: RecordContext = { record, currency: deal.currency, language, t, isUtc: true };
  const fingerprint = getDealFingerprint(deal);
  const exporterName = renderTypedText(getDealActorName(deal, exporterId, t));
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'" />
        <title>${t("record.title")} ${deal.id}</title>
        ${renderStyles(fingerprint)}
      </head>
      <body>
        <p class="brand">Hatchport</p>
        <h1>${t("record.title")}</h1>
        <p class="muted">${t("dealFields.dealId")} ${deal.id}</p>
        <p class="muted">${t("record.exportedBy")} ${exporterName} · ${formatUtcTime(exportedAt)} UTC</p>
        <div class="fingerprint">
          <small>${t("dealFields.fingerprint")}</small>
          <code>${fingerprint}</code>
          <p>${t("record.verified", { sequence: events.length })}</p>
        </div>
        <div class="columns">${renderParty("seller", context)}${renderParty("buyer", context)}</div>
        ${renderSections(context)}
      </body>
    </html>`.markup;
}
