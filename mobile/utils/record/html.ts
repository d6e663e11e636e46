/** Markup that is safe to insert. A plain string is always treated as text. */
export interface Html {
  readonly markup: string;
}

export type HtmlContent = Html | string | number | false | undefined | HtmlContent[];

function serializeContent(content: HtmlContent): string {
  if (content === undefined || content === false) return "";
  if (Array.isArray(content)) return content.map(serializeContent).join("");
  if (typeof content === "object") return content.markup;
  return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string. */
export function html(literals: TemplateStringsArray, ...contents: HtmlContent[]): Html {
  return { markup: literals.map((literal, index) => literal + serializeContent(contents[index])).join("") };
}
