import { getProofStatus, type Paper, type RecordedProof } from "@hatchport/domain";

import { buildDealDetails, getPaperDetails } from "../dealDetails";
import { getDealEventDetails } from "../dealEventDetails";
import { html, type Html } from "./html";
import { renderByline, renderCard, renderDetails, renderPill, type RecordContext } from "./recordParts";

export function renderProof({ number, event, answer }: RecordedProof, context: RecordContext): Html {
  const { t } = context;
  const status = getProofStatus({ answer });
  const { details, files } = getDealEventDetails(event, context);
  const answerDetails = answer ? getDealEventDetails(answer, context).details : [];
  const heading = [
    html`<h3>${t("record.proofNumber", { number })}</h3>`,
    renderPill(t(`proofStatus.${status}`), status === "acknowledged"),
    renderByline(event, context),
  ];
  return renderCard(heading, renderDetails([...details, ...answerDetails], files, context));
}

export function renderPaper(paper: Paper, context: RecordContext): Html {
  const { t } = context;
  const details = [
    ...buildDealDetails({ description: paper.kind === "other" ? paper.title : undefined }, t),
    ...getPaperDetails(paper, context),
  ];
  const isProvided = Boolean(paper.number || paper.file);
  const heading = [
    html`<h3>${t(`paperKinds.${paper.kind}`)}</h3>`,
    !isProvided && renderPill(t("record.notProvided"), false),
  ];
  return renderCard(heading, renderDetails(details, paper.file ? [paper.file] : [], context));
}
