import {
  findDealText,
  isReadableIn,
  LANGUAGE_CODES,
  LANGUAGES,
  type DealEvent,
  type DealFile,
  type DealRecord,
  type Language,
} from "@hatchport/domain";

import type { DealDetail } from "../dealDetails";
import { getDealActorName, type DealEventContext } from "../dealEventDetails";
import { formatUtcTime } from "../utcTime";
import { html, type Html, type HtmlContent } from "./html";

export interface RecordContext extends DealEventContext {
  record: DealRecord;
}

/** Keeps the line breaks of typed text, and confines its direction marks to itself. */
export function renderTypedText(text: string): Html {
  return html`<bdi>${text}</bdi>`;
}

function renderTextVersion(label: string, language: Language, text: string): Html {
  return html`<div>
    <div lang="${language}">${renderTypedText(text)}</div>
    <small>${label} · ${LANGUAGES[language].nativeName}</small>
  </div>`;
}

/** Puts a party's words beside their translation, including the one that the other party read. */
export function renderProse(original: string, { record, language, t }: RecordContext): Html {
  const text = findDealText(record.textsByOriginal.get(original), original);
  const isReadable = text && isReadableIn(text, language);
  const warning = !isReadable && html`<small>${t("translation.unavailable")}</small>`;
  const translations = LANGUAGE_CODES.flatMap((code) => {
    const translation = text?.translations[code] ?? original;
    return translation === original ? [] : [renderTextVersion(t("record.translation"), code, translation)];
  });
  if (!text || translations.length === 0) return html`${renderTypedText(original)}${warning}`;

  const versions = [renderTextVersion(t("record.original"), text.sourceLang, original), ...translations];
  return html`<div class="columns versions">${versions}</div>
    ${warning}`;
}

function renderRow(label: string, content: HtmlContent): Html {
  return html`<tr>
    <th scope="row">${label}</th>
    <td>${content}</td>
  </tr>`;
}

/** Renders labelled values, followed by the type and SHA-256 of each file. */
export function renderDetails(details: DealDetail[], files: DealFile[], context: RecordContext): HtmlContent {
  const detailRows = details.map(({ label, value, isTranslatable }) =>
    renderRow(label, isTranslatable ? renderProse(value, context) : renderTypedText(value)),
  );
  const fileRows = files.map(({ mime, sha256 }) =>
    renderRow(
      context.t("record.file", { type: mime.split("/")[1].toUpperCase() }),
      html`<code>SHA-256 ${sha256}</code>`,
    ),
  );
  const rows = [...detailRows, ...fileRows];
  return (
    rows.length > 0 &&
    html`<table class="details">
      ${rows}
    </table>`
  );
}

/** Renders who caused an event, and when. */
export function renderByline({ actorId, at }: DealEvent, { record, t }: RecordContext): Html {
  const actorName = renderTypedText(getDealActorName(record.deal, actorId, t));
  return html`<span class="byline">${actorName} · <time>${formatUtcTime(at)} UTC</time></span>`;
}

export function renderPill(label: string, isPositive: boolean): Html {
  return html`<span class="pill ${isPositive && "positive"}">${label}</span>`;
}

export function renderCard(heading: HtmlContent, content: HtmlContent): Html {
  return html`<article class="card">
    <header>${heading}</header>
    <div class="content">${content}</div>
  </article>`;
}

/** An empty section says so, because the absence of a proof or a paper is also evidence. */
export function renderSection(title: string, entries: HtmlContent[], { t }: RecordContext): Html {
  return html`<section>
    <h2>${title}</h2>
    ${entries.length > 0 ? entries : html`<p class="muted">${t("record.none")}</p>`}
  </section>`;
}
