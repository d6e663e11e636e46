import type { Language } from "@hatchport/domain";

import { WORD_END, WORD_START } from "../characterClasses";
import type { TextSpan } from "./textSpan";
import { buildAlternation } from "../wordList";

/** What stands directly around a possible morph name. */
export interface MorphContext {
  followsRatioOrPercentage: boolean;
  followsAnimalNoun: boolean;
  followsDeterminer: boolean;
  precedesAnimalNoun: boolean;
  /** As in `banana is sold`. */
  precedesSaleStatus: boolean;
  startsSentence: boolean;
  /** No word follows directly, as in `Banana, 250 €` or `Clown?`. */
  endsPhrase: boolean;
}

const CONTEXT_LENGTH = 24;

const SEX_NOUN = buildAlternation(`
  males?, females?, machos?, hembras?, männchen, weibchen, mâles?, femelles?, maschio?, femmin[ae], fêmeas?
  mannetjes?, vrouwtjes?, samiec, samc[ae], samic[aeęy], samiczk[aęi]
`);
const ANIMAL_NOUN = buildAlternation(`
  morphs?, genes?, combos?, hatchlings?, clutch, pair, boys?, girls?, balls?, pythons?, boas?, geckos?, corn
  hognose, retics?, dragons?, fase, gen, pitón, crías?, königspython, nachzucht(?:en)?, jungtiere?, phase, gène
  pitone, geco, píton, filhotes?, koningspython, man, vrouw, pytona?, gekona?, odmian[ay], baby, babies, projects?
`);
const DETERMINER = buildAlternation(`
  the, that, this, your, my, el, la, ese, esa, tu, mi, der, die, den, dein, deinen, le, ce, cette, votre, il
  quel, tuo, o, seu, de, deze, je, ten, ta, twój
`);

const NOUN_AFTER = new RegExp(`^[ -](?:${SEX_NOUN}|${ANIMAL_NOUN})${WORD_END}`, "iu");
const SEX_NOUN_BEFORE = new RegExp(`${WORD_START}${SEX_NOUN} $`, "iu");
const ANIMAL_NOUN_BEFORE = new RegExp(`${WORD_START}${ANIMAL_NOUN} $`, "iu");
const DETERMINER_BEFORE = new RegExp(`${WORD_START}${DETERMINER} $`, "iu");
const RATIO_OR_PERCENTAGE_BEFORE = /(?:\d[.,]\d{1,2}|\d ?%) ?$/;
const SENTENCE_START_BEFORE = /(?:^|[.!?¿¡\n])[^\p{L}\p{N}]*$/u;
const SALE_STATUS_AFTER = /^ (?:is |was )?(?:still )?(?:available|for sale|reserved|sold)\b/i;
const WORD_AFTER = /^[ '’-]?\p{L}/u;

export function getMorphContext(text: string, { start, end }: TextSpan, language: Language): MorphContext {
  const before = text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
  const after = text.slice(end, end + CONTEXT_LENGTH);
  return {
    followsRatioOrPercentage: RATIO_OR_PERCENTAGE_BEFORE.test(before),
    // English puts the morph first: in "feed the gecko banana" it is food.
    followsAnimalNoun: SEX_NOUN_BEFORE.test(before) || (language !== "en" && ANIMAL_NOUN_BEFORE.test(before)),
    followsDeterminer: DETERMINER_BEFORE.test(before),
    precedesAnimalNoun: NOUN_AFTER.test(after),
    precedesSaleStatus: SALE_STATUS_AFTER.test(after),
    startsSentence: SENTENCE_START_BEFORE.test(before),
    endsPhrase: !WORD_AFTER.test(after),
  };
}
