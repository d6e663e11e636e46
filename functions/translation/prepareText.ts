import type { Language } from "@hatchport/domain";

import { detectLanguage } from "./detectLanguage";
import { parseListingNames } from "./protection/listingNames";
import { findLiteralSpans } from "./protection/literalSpans";
import { findMorphSpans } from "./protection/morphSpans";
import { findMorphTerms } from "./protection/morphTerms";
import { createTemplate, type ProtectedText } from "./protection/template";

export interface PreparedText extends ProtectedText {
  language: Language;
}

/** Detects the language of `text` and replaces its protected pieces with placeholders. */
export async function prepareText(
  text: string,
  senderLanguage: Language,
  listingMorphs: string[] = [],
): Promise<PreparedText> {
  const listingNames = parseListingNames(listingMorphs);
  const literalSpans = findLiteralSpans(text);
  const morphTerms = findMorphTerms(text, listingNames);
  // Morph names look English and "het" looks Dutch in any language, so detection sees none of the terms.
  const { template: plainWords } = createTemplate(text, [...literalSpans, ...morphTerms]);
  const language = await detectLanguage(plainWords, senderLanguage);
  const morphSpans = findMorphSpans(morphTerms, { text, language, listingNames });
  return { language, ...createTemplate(text, [...literalSpans, ...morphSpans]) };
}
