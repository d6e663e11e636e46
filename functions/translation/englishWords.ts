import { parseWordList } from "./wordList";

/** Frequent words of English trade chat that are rare in the other supported languages. */
const ENGLISH_WORDS = new Set(
  parseWordList(`
    about, after, again, agreed, already, and, any, are, arrive, arrived, arrives, asking, at, ate, available
    be, beautiful, because, been, before, both, breeder, but, buy, buyer, can, can't, could, day, days, did
    does, don't, eat, eating, eats, eggs, every, feeding, female, females, first, for, from, get, give, good
    got, great, had, have, hello, her, here, him, his, how, i'll, i'm, if, interested, it, it's, just, know
    last, let, like, looking, looks, male, males, many, money, month, more, morning, much, my, need, new, next
    not, now, number, offer, old, one, only, or, other, our, out, paid, pay, payment, pictures, please, price
    safely, sale, see, sell, send, she, she's, ship, shipped, shipping, should, sold, some, take, than, thank, thanks
    that, the, their, them, then, there, these, they, think, this, those, today, tomorrow, too, two, very
    weigh, weighs, weight, were, what, when, where, which, who, why, with, would, year, yes, yesterday, you, your
  `),
);

/** English words that another supported language also has. They count neither for nor against English. */
const SHARED_WORDS = new Set(
  parseWordList(
    "a, all, also, am, an, as, by, do, has, he, i, in, is, me, no, of, ok, on, so, still, to, was, we, will",
  ),
);

const MIN_MATCH_COUNT = 2;
const MIN_MATCH_SHARE = 0.4;

/** Recognises English, also in texts that are too short for a statistical detector. */
export function isClearlyEnglish(words: string[]): boolean {
  const decisiveWords = words
    .map((word) => word.toLowerCase().replace("’", "'"))
    .filter((word) => !SHARED_WORDS.has(word));
  const matchCount = decisiveWords.filter((word) => ENGLISH_WORDS.has(word)).length;
  if (matchCount === decisiveWords.length) return matchCount > 0;
  return matchCount >= MIN_MATCH_COUNT && matchCount / decisiveWords.length >= MIN_MATCH_SHARE;
}
