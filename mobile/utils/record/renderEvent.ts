import type { DealEvent } from "@hatchport/domain";

import { getDealEventDetails } from "../dealEventDetails";
import { html, type Html } from "./html";
import { renderByline, renderDetails, renderPill, type RecordContext } from "./recordParts";

function getProofIds({ payload }: DealEvent): string[] {
  if ("proofId" in payload) return [payload.proofId];
  return "unansweredProofIds" in payload ? payload.unansweredProofIds : [];
}

/** Names the offer or the proofs that an event is about, as their own sections number them. */
function getReferences(event: DealEvent, { record, t }: RecordContext): string[] {
  if ("offerId" in event.payload) {
    return [t("record.offerNumber", { number: record.offersById.get(event.payload.offerId)!.number })];
  }
  return getProofIds(event).map((id) =>
    t("record.proofNumber", { number: record.proofsById.get(id)!.number }),
  );
}

export function renderEvent(event: DealEvent, context: RecordContext): Html {
  const { details, files } = getDealEventDetails(event, context);
  return html`<article class="event">
    <span class="sequence">${event.sequence}</span>
    <header>
      <h3>${context.t(`dealEvents.${event.type}`)}</h3>
      ${getReferences(event, context).map((reference) => renderPill(reference, false))}
      ${renderByline(event, context)}
    </header>
    ${renderDetails(details, files, context)}
    <code class="muted">${context.t("record.hash")} ${event.hash}</code>
  </article>`;
}
