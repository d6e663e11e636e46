import type { Language } from "@hatchport/domain";

import { parseWordList } from "../wordList";

interface SpeciesMorphs {
  /** Names with no everyday meaning in English. */
  distinctive: string;
  /** Names that are also everyday English. */
  ordinary: string;
}

/** Lower case, with a space in place of a hyphen. A name that species share is listed once. */
const MORPHS_BY_SPECIES: Record<string, SpeciesMorphs> = {
  ballPython: {
    distinctive: `
      albino, axanthic, black pastel, black pewter, blackhead, blue eyed leucistic, blue eyed lucy, candino
      coral glow, desert ghost, dreamsicle, enchi, genetic stripe, ghi, hidden gene woma, hypo, hypomelanistic
      killer bee, kingpin, lemon blast, lemonblast, leucistic, mojave, mystic potion, orange dream, pastave
      piebald, pinstripe, purple passion, queen bee, red stripe, scaleless, spotnose, ultramel, vpi, woma
      yellow belly, yellowbelly`,
    ordinary: `
      acid, asphalt, bamboo, banana, batman, bongo, bumblebee, butter, calico, candy, caramel, champagne
      chocolate, cinnamon, clown, confusion, cryptic, cypress, disco, fire, firefly, freeway, ghost, granite
      gravel, highway, hurricane, ivory, lace, lavender, leopard, lesser, mahogany, monarch, monsoon, mystic
      paradox, pastel, pewter, phantom, pied, pompeii, puzzle, sable, spark, specter, spider, spinner, stranger
      sugar, sunset, toffee, vanilla`,
  },
  leopardGecko: {
    distinctive: `
      bell albino, black night, blazing blizzard, bold stripe, carrot tail, diablo blanco, lemon frost
      mack snow, murphy patternless, patternless, shtct, shtctb, sunglow, tangelo, tremper, white and yellow`,
    ordinary: `
      bandit, blizzard, eclipse, emerine, enigma, galaxy, giant, inferno, jungle, mandarin, radar, rainwater
      raptor, snow, tangerine, typhoon`,
  },
  crestedGecko: {
    distinctive: `
      brindle, creamsicle, empty back, harlequin, lilly white, lily white, quadstripe, soft scale, tricolor
      whitewall`,
    ordinary: "cappuccino, dalmatian, flame, frappuccino, halloween, tiger",
  },
  cornSnake: {
    distinctive: "amel, amelanistic, anery, anerythristic, bloodred, motley, okeetee, palmetto, sunkissed",
    ordinary: "amber, charcoal, cinder, diffused, lava, opal, peppermint, plasma, stripe, tessera",
  },
  boa: {
    distinctive: "arabesque, kahl, moonglow, sharp albino, snowglow, t positive",
    ordinary: "aztec, blood, img, labyrinth, salmon",
  },
  hognose: {
    distinctive: "conda, superconda, toffeebelly, toffeeconda, pink pastel",
    ordinary: "anaconda, arctic, coral, pistachio, toxic, yeti",
  },
  beardedDragon: {
    distinctive: "dunner, hypotrans, leatherback, silkback, wero, witblits",
    ordinary: "citrus, trans, translucent, zero",
  },
  reticulatedAndCarpetPython: {
    distinctive: "anthrax, golden child, goldenchild, sunfire, super dwarf",
    ordinary: "jaguar, marble, mocha, platinum, titanium, zebra",
  },
};

const SPECIES = Object.values(MORPHS_BY_SPECIES);

export const MORPH_NAMES = new Set(
  SPECIES.flatMap(({ distinctive, ordinary }) => parseWordList(`${distinctive},${ordinary}`)),
);

const INTERNATIONAL_WORDS =
  "anaconda, cappuccino, disco, halloween, jaguar, lava, plasma, puzzle, radar, zebra";

function buildOrdinaryWords(list: string): Set<string> {
  return new Set(parseWordList(`${INTERNATIONAL_WORDS},${list}`));
}

/** The morph names that are everyday words in each language. There they are protected only in context. */
export const ORDINARY_WORDS: Partial<Record<Language, Set<string>>> = {
  en: new Set(SPECIES.flatMap(({ ordinary }) => parseWordList(ordinary))),
  es: buildOrdinaryWords("banana, champagne, chocolate, coral, enigma, pastel, sable, salmon"),
  de: buildOrdinaryWords(
    "asphalt, bandit, butter, clown, leopard, monarch, opal, paradox, phantom, spinner, tiger",
  ),
  fr: buildOrdinaryWords(
    "bandit, caramel, champagne, clown, confusion, jungle, mandarin, pastel, pied, sable",
  ),
  it: buildOrdinaryWords("banana, champagne, clown, enigma, inferno, tessera, zero"),
  pt: buildOrdinaryWords("banana, champagne, chocolate, coral, eclipse, enigma, inferno, pastel, zero"),
  nl: buildOrdinaryWords("amber, champagne, citrus, clown, jungle, paradox, pastel, toffee, dunner"),
  pl: buildOrdinaryWords("banana, enigma, opal, pastel, zero"),
};

/** Words that belong to a morph name when they stand directly in front of one. */
export const MORPH_MODIFIERS = new Set(
  parseWordList(`
    super, visual, pos, poss, possible, ph, dh, double, triple, quad, homozygous
    black, dark, extreme, full, high, low, orange, partial, purple, red, reverse, white, yellow
  `),
);

/** Abbreviations count only in upper case: "bel" and "od" are words in French, Italian, Dutch and Polish. */
export const MORPH_ABBREVIATION_PATTERN = /\b(?:BEL|DG|HGW|LW|OD|TSK|W&Y|YB)\b/g;

export const HET_WORDS = new Set(["het", "hets", "heterozygous"]);
