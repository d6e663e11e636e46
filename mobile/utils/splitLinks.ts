import { find } from "linkifyjs";

export interface TextSegment {
  text: string;
  href?: string;
}

const ALLOWED_SCHEMES = /^(https?|mailto):/i;
const CJK_CHARACTERS = /[\u3000-\u9fff\uff00-\uffef]/g;

/** Splits `text` into plain segments and links. Joining the segments gives `text` back. */
export function splitLinks(text: string): TextSegment[] {
  // Chinese and Japanese put no space around a link, so their characters act as separators.
  const links = find(text.replace(CJK_CHARACTERS, " "), { defaultProtocol: "https" });
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end, href } of links.filter((link) => ALLOWED_SCHEMES.test(link.href))) {
    segments.push({ text: text.slice(offset, start) }, { text: text.slice(start, end), href });
    offset = end;
  }
  return [...segments, { text: text.slice(offset) }].filter((segment) => segment.text !== "");
}
