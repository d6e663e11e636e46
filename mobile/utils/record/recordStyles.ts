import { PDF_PAGE } from "@/constants/pdfPage";
import { PALETTES } from "@/constants/tokens";

import type { Html } from "./html";

const COLORS = PALETTES.light;
const MONOSPACE_FONTS = 'ui-monospace, Menlo, Consolas, "DejaVu Sans Mono", monospace';
const FOOTER_STYLE = `font: 7pt ${MONOSPACE_FONTS}; color: ${COLORS.muted};`;

/** System fonts only: the print engine has to cover every script without loading a file. */
const DOCUMENT_RULES = `
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { font: 9.5pt/1.45 -apple-system, Roboto, "Segoe UI", Arial, sans-serif; color: ${COLORS.ink};
    overflow-wrap: anywhere; -webkit-text-size-adjust: none; }
  h1 { font-size: 22pt; line-height: 1.25; }
  h2 { margin: 18pt 0 6pt; font-size: 12.5pt; color: ${COLORS.accent}; break-after: avoid; }
  h3 { font-size: 10pt; }
  section p + p { margin-top: 6pt; }
  bdi { white-space: pre-wrap; }
  small { display: block; font-size: 7.5pt; color: ${COLORS.muted}; }
  code { font: 7.5pt/1.6 ${MONOSPACE_FONTS}; }
  time { white-space: nowrap; }
  table { width: 100%; border-collapse: collapse; font: inherit; }
  tr { break-inside: avoid; }
  th, td { padding: 2.5pt 0; text-align: left; vertical-align: baseline; }
  th { font-weight: normal; color: ${COLORS.muted}; }
  header { display: flex; flex-wrap: wrap; align-items: baseline; gap: 2pt 6pt; break-after: avoid; }
  .muted { color: ${COLORS.muted}; }
  .brand { font-size: 11pt; font-weight: bold; color: ${COLORS.primary}; }
  .fingerprint { margin: 12pt 0 10pt; padding: 10pt 12pt; border: 1pt solid ${COLORS["brand-light"]};
    border-radius: 8pt; background: ${COLORS.warm}; }
  .fingerprint code { font-size: 14pt; font-weight: bold; }
  .columns { display: flex; gap: 10pt; }
  .columns > * { flex: 1; min-width: 0; }
  .versions { flex-wrap: wrap; }
  .versions > * { flex-basis: 40%; }
  .versions > * + * { padding-left: 8pt; border-left: 1.5pt solid ${COLORS.peach}; }
  .party { padding: 9pt 12pt; border-radius: 8pt; background: ${COLORS.field}; }
  .party strong { font-size: 12pt; }
  .card { margin-bottom: 8pt; border: 0.75pt solid ${COLORS["line-strong"]}; border-radius: 8pt;
    break-inside: avoid; }
  .card:has(tr:nth-child(16)) { break-inside: auto; }
  .card > header { padding: 6pt 10pt; border-radius: 7pt 7pt 0 0; background: ${COLORS.field}; }
  .content { padding: 5pt 10pt 6pt; }
  .byline { margin-left: auto; font-size: 8.5pt; color: ${COLORS.secondary}; }
  .pill { padding: 1pt 6pt; border-radius: 8pt; font-size: 8pt; background: ${COLORS.line};
    color: ${COLORS.secondary}; }
  .positive { font-weight: bold; background: ${COLORS["success-fill"]}; color: ${COLORS.success}; }
  .details { table-layout: fixed; }
  .details th { width: 26%; padding-right: 8pt; }
  .lines tr:not(.total) { border-bottom: 0.5pt solid ${COLORS.line}; }
  .number { width: 1%; padding-left: 14pt; text-align: right; white-space: nowrap; }
  .total { font-weight: bold; }
  .event { position: relative; padding: 6pt 0 5pt 28pt; border-top: 0.5pt solid ${COLORS.line};
    break-inside: avoid; }
  .sequence { position: absolute; left: 0; min-width: 20pt; border-radius: 8pt; text-align: center;
    font-weight: bold; background: ${COLORS.peach}; color: ${COLORS["on-brand"]}; }
`;

/** `fingerprint` is inserted unescaped, so it must be the hex digits of a verified hash. */
export function renderStyles(fingerprint: string): Html {
  // The empty top box replaces the browser's own header, whose time is not in UTC.
  const pageRule = `@page {
    margin: ${PDF_PAGE.margin}pt;
    @top-center { content: ""; }
    @bottom-left { content: "${fingerprint}"; ${FOOTER_STYLE} }
    @bottom-right { content: counter(page) " / " counter(pages); ${FOOTER_STYLE} }
  }`;
  return { markup: `<style>${DOCUMENT_RULES}${pageRule}</style>` };
}
