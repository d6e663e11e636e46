import { formatMoney, getLinesTotal, type DealLine, type RecordedOffer } from "@hatchport/domain";

import { getOfferTermDetails } from "../dealDetails";
import { html, type Html } from "./html";
import {
  renderByline,
  renderCard,
  renderDetails,
  renderPill,
  renderProse,
  renderTypedText,
  type RecordContext,
} from "./recordParts";

function renderLine(line: DealLine, context: RecordContext): Html {
  const { currency, language } = context;
  return html`<tr>
    <td>${line.itemId ? renderTypedText(line.description) : renderProse(line.description, context)}</td>
    <td class="number">${line.quantity}</td>
    <td class="number">${formatMoney(line.unitPriceMinor, currency, language)}</td>
    <td class="number">${formatMoney(getLinesTotal([line]), currency, language)}</td>
  </tr>`;
}

export function renderOffer({ number, event, state }: RecordedOffer, context: RecordContext): Html {
  const { currency, language, t } = context;
  const heading = [
    html`<h3>${t("record.offerNumber", { number })}</h3>`,
    renderPill(t(`offerStates.${state}`), state === "accepted"),
    renderByline(event, context),
  ];
  const lineTable = html`<table class="lines">
    <thead>
      <tr>
        <th>${t("dealFields.description")}</th>
        <th class="number">${t("record.quantity")}</th>
        <th class="number">${t("record.unitPrice")}</th>
        <th class="number">${t("dealFields.amount")}</th>
      </tr>
    </thead>
    <tbody>
      ${event.payload.lines.map((line) => renderLine(line, context))}
      <tr class="total">
        <td colspan="3">${t("dealFields.total")}</td>
        <td class="number">${formatMoney(event.payload.totalMinor, currency, language)}</td>
      </tr>
    </tbody>
  </table>`;
  return renderCard(heading, [
    lineTable,
    renderDetails(getOfferTermDetails(event.payload, context), [], context),
  ]);
}
