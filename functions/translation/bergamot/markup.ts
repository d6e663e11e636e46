import { PLACEHOLDER_PATTERN } from "../translator";

/** Converts a template to the engine's HTML, in which `<code>` elements pass through untranslated. */
export function encodeMarkup(template: string): string {
  return template
    .replaceAll("&", "&amp;")
    .replaceAll("<", "&lt;")
    .replaceAll(">", "&gt;")
    .replace(PLACEHOLDER_PATTERN, "<code>$1</code>");
}

/** The engine moves the space that follows an element in front of it: `costs  {0}and`. */
function repairSpacing(template: string): string {
  return template
    .replace(/ +\{/g, " {")
    .replace(/(?<=[([¿¡„]) \{/g, "{")
    .replace(/(?<=[\p{Cased}\d])\{/gu, " {")
    .replace(/\}(?=[\p{Cased}\d({<>&¿¡])/gu, "} ")
    .trim();
}

/** The inverse of `encodeMarkup`, for the engine's output. */
export function decodeMarkup(html: string): string {
  const template = html
    .replace(/<code>(\d+)<\/code>/g, "{$1}")
    .replaceAll("&lt;", "<")
    .replaceAll("&gt;", ">")
    .replaceAll("&amp;", "&");
  return repairSpacing(template);
}
