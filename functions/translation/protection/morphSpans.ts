import type { Language } from "@hatchport/domain";

import type { ListingNames } from "./listingNames";
import { getMorphContext } from "./morphContext";
import { MORPH_NAMES, ORDINARY_WORDS } from "./morphGlossary";
import type { MorphTerm } from "./morphTerms";
import { findSpans, type TextSpan } from "./textSpan";

export interface MorphSource {
  text: string;
  language: Language;
  listingNames: ListingNames;
}

const TERM_GAP = /^(?:[ -]| ?[/+×] ?| x )$/;
/** What can follow `het` or an abbreviated modifier: `poss. het. for Clown`. */
const NOTATION_GAP = /^\.? (?:for )?$/;
/** The carried trait after `het`, when the glossary does not know it. */
const UNKNOWN_HET_TRAIT = /\b[Hh]et\.? \p{Lu}\p{sc=Latin}+/gu;

function isSamePhrase(text: string, previous: MorphTerm, term: MorphTerm): boolean {
  const gap = text.slice(previous.end, term.start);
  const isNotation = previous.kind === "het" || (previous.kind === "modifier" && term.kind === "het");
  const isNameList = previous.kind === "name" && term.kind === "name" && gap === ", ";
  return TERM_GAP.test(gap) || isNameList || (isNotation && NOTATION_GAP.test(gap));
}

/** Groups terms that follow each other, such as `Super Pastel het Clown`. */
function groupIntoPhrases(text: string, terms: MorphTerm[]): MorphTerm[][] {
  const phrases: MorphTerm[][] = [];
  for (const [index, term] of terms.entries()) {
    if (index > 0 && isSamePhrase(text, terms[index - 1], term)) phrases[phrases.length - 1].push(term);
    else phrases.push([term]);
  }
  return phrases;
}

function getPhraseSpan(phrase: MorphTerm[]): TextSpan {
  return { start: phrase[0].start, end: phrase[phrase.length - 1].end };
}

/** Drops the modifiers that modify nothing and, in Dutch, `het` as an article or pronoun. */
function trimPhrase(phrase: MorphTerm[], { text, language }: MorphSource): MorphTerm[] {
  const isDutch = language === "nl";
  const lastIndex = phrase.findLastIndex(({ kind }) => kind === "name" || (kind === "het" && !isDutch));
  const terms = phrase.slice(0, lastIndex + 1);
  if (!isDutch || terms[0]?.kind !== "het") return terms;

  const context = getMorphContext(text, getPhraseSpan(terms), language);
  const isArticle = context.precedesAnimalNoun && !context.followsRatioOrPercentage;
  return isArticle ? terms.slice(1) : terms;
}

/** Decides whether the only name of `phrase`, an everyday word, is used as a morph name. */
function hasMorphContext(phrase: MorphTerm[], name: MorphTerm, source: MorphSource): boolean {
  const { text, language, listingNames } = source;
  const context = getMorphContext(text, getPhraseSpan(phrase), language);
  if (context.followsRatioOrPercentage || context.followsAnimalNoun || context.precedesAnimalNoun)
    return true;
  if (context.precedesSaleStatus) return true;

  const isCapitalised = /^\p{Lu}\p{Ll}/u.test(text.slice(name.start, name.end));
  if (listingNames.latinNames.has(name.key)) return isCapitalised || context.followsDeterminer;
  if (!isCapitalised) return false;
  // The first word of a sentence and every German noun have a capital, whatever they mean.
  return context.startsSentence && name === phrase[0] ? context.endsPhrase : language !== "de";
}

function isMorphPhrase(phrase: MorphTerm[], source: MorphSource): boolean {
  if (phrase.some(({ kind, key }) => kind === "het" || key === "super")) return true;
  const names = phrase.filter(({ kind }) => kind === "name");
  if (names.length !== 1) return names.length > 1;

  const [name] = names;
  // A single word that only a listing has can mean anything, so it needs context in every language.
  const isKnownName = MORPH_NAMES.has(name.key) || name.key.includes(" ");
  const isDistinctive = isKnownName && !ORDINARY_WORDS[source.language]?.has(name.key);
  return isDistinctive || hasMorphContext(phrase, name, source);
}

/** Returns the spans of those `terms` that name a morph or its genetics, and of other listed or carried traits. */
export function findMorphSpans(terms: MorphTerm[], source: MorphSource): TextSpan[] {
  const { text, language, listingNames } = source;
  const phraseSpans = groupIntoPhrases(text, terms)
    .map((phrase) => trimPhrase(phrase, source))
    .filter((phrase) => isMorphPhrase(phrase, source))
    .map(getPhraseSpan);
  const hetTraitSpans = findSpans(text, UNKNOWN_HET_TRAIT).filter(
    (span) => language !== "nl" || getMorphContext(text, span, language).followsRatioOrPercentage,
  );
  const cjkNameSpans = [...listingNames.cjkNames]
    .filter((name) => text.includes(name))
    .flatMap((name) => findSpans(text, new RegExp(name, "g")));
  return [...phraseSpans, ...hetTraitSpans, ...cjkNameSpans];
}
