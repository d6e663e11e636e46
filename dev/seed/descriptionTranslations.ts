import type { Translatable } from "@hatchport/domain";

/** The seeded descriptions in the other seeded traders' languages, by item id. The phrasebook lacks them. */
export const SEED_DESCRIPTION_TRANSLATIONS: Record<string, Translatable["translations"]> = {
  "maya-1": {
    de: "Nimmt jede Woche aufgetaute Babyratten. 310 g, ruhig, hat sich immer sauber gehäutet.",
    es: "Come crías de rata descongeladas cada semana. 310 g, tranquilo y siempre ha mudado bien.",
    ja: "毎週、解凍したラットの幼体を食べています。310 g、おとなしく、脱皮も順調です。",
    pl: "Co tydzień zjada rozmrożone oseski szczurze. 310 g, spokojny, zawsze linieje bez problemów.",
  },
  "maya-2": {
    de: "Frisst Dubia-Schaben und Mehlwürmer. 48 g.",
    es: "Come dubias y tenebrios. 48 g.",
    ja: "デュビアとミルワームを食べます。48 g。",
    pl: "Je karaczany dubia i mączniki. 48 g.",
  },
  "maya-3": {
    de: "Ein Gelege. Jedes Tier hat mindestens sechsmal gefressen.",
    es: "Una sola puesta. Cada una ha comido al menos seis veces.",
    ja: "同じクラッチの個体です。どの子も6回以上食べています。",
    pl: "Jeden lęg. Każdy jadł co najmniej sześć razy.",
  },
  "jonas-1": {
    en: "Reliably eats frozen rats. 620 g, with proof of origin.",
    es: "Come ratas congeladas sin problema. 620 g, con certificado de origen.",
    ja: "冷凍ラットを安定して食べています。620 g、出自証明書付き。",
    pl: "Bez problemu je mrożone szczury. 620 g, z dowodem pochodzenia.",
  },
};
