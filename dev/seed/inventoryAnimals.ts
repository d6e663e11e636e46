import type { ItemFields } from "@hatchport/domain";

import type { Appearance } from "./pictures";
import type { SEED_TRADERS } from "./traders";

export interface SeedAnimal extends Partial<ItemFields>, Pick<Appearance, "pattern" | "eyeColor"> {
  species: string;
  /** The ground and pattern colours. */
  colors: [number, number];
  photoCount?: number;
  privateNote?: string;
}

// prettier-ignore
export const SEED_ANIMALS: Record<keyof typeof SEED_TRADERS, SeedAnimal[]> = {
  maya: [
    { species: "Ball Python", morph: "Banana Pied", sex: "male", hatchDate: "2026-06-14", priceMinor: 65_000, animalId: "BP-2614",
      pattern: "piebald", colors: [0xb992a6, 0xffc93c], photoCount: 3,
      description: "Takes frozen-thawed rat pups every week. 310 g, calm, and has never missed a shed.",
      privateNote: "Clutch 26-04, Mango × Juniper. Would take 580 at a show." },
    { species: "Leopard Gecko", morph: "Tangerine Tremper", sex: "female", hatchDate: "2026-05-02", priceMinor: 18_000, animalId: "LG-2603",
      pattern: "spots", colors: [0xffa02e, 0xb4552c], eyeColor: 0x5a1c1c, description: "Eats dubia and mealworms. 48 g." },
    { species: "Corn Snake", morph: "Okeetee", sex: "unknown", hatchDate: "2026-08", priceMinor: 7500, quantity: 10,
      pattern: "saddles", colors: [0xf29440, 0xc22d1c], description: "One clutch. Each has eaten at least six times." },
    { species: "Ball Python", morph: "Axanthic", sex: "female", hatchDate: "2025-07-21", priceMinor: 48_000, animalId: "BP-2531",
      pattern: "blotches", colors: [0x222226, 0xb9bbc0] },
    { species: "Crested Gecko", morph: "Lilly White", sex: "unknown", hatchDate: "2026-09", priceMinor: 32_000, quantity: 4,
      pattern: "stripe", colors: [0xb4502a, 0xfff0d2] },
    { species: "Western Hognose", morph: "Albino Conda", sex: "male", hatchDate: "2026-07-09", priceMinor: 39_500, animalId: "WH-2607",
      pattern: "saddles", colors: [0xffe0b0, 0xff8a4a], eyeColor: 0xb0202c },
  ],
  jonas: [
    { species: "Ball Python", morph: "Pastel Clown", sex: "female", hatchDate: "2026-03-01", priceMinor: 45_000, animalId: "JM-2601",
      pattern: "stripe", colors: [0xf5c842, 0x4a2c17], photoCount: 3,
      description: "Frisst zuverlässig Frostratten. 620 g, mit Herkunftsnachweis.", privateNote: "Gelege 26/2. Schwester bleibt in der Zucht." },
    { species: "Ball Python", morph: "Piebald", sex: "male", hatchDate: "2026-04-18", priceMinor: 32_000, animalId: "JM-2609",
      pattern: "piebald", colors: [0x33200f, 0xd8922f] },
    { species: "Ball Python", morph: "Mojave het Clown", sex: "unknown", hatchDate: "2026-07", priceMinor: 25_000, quantity: 10,
      pattern: "blotches", colors: [0x35241c, 0xe2bd6c] },
    { species: "Ball Python", morph: "Lavender Albino", sex: "female", hatchDate: "2025-08-30", priceMinor: 125_050, animalId: "JM-2522",
      pattern: "blotches", colors: [0xeadff2, 0xffc22e], eyeColor: 0xb0202c },
    { species: "Leopard Gecko", morph: "Mack Snow", sex: "male", hatchDate: "2026-05-23", priceMinor: 9000, animalId: "JM-2615",
      pattern: "spots", colors: [0xf6f1e2, 0x2a2624] },
    { species: "Leopard Gecko", morph: "High Yellow", sex: "female", hatchDate: "2026-06", priceMinor: 6000, quantity: 6,
      pattern: "spots", colors: [0xffd43b, 0x33241a] },
    { species: "Green Tree Python", morph: "Sorong", sex: "male", hatchDate: "2024", priceMinor: 78_000, animalId: "JM-2404",
      pattern: "stripe", colors: [0x58b13c, 0x2f8fb0] },
    { species: "Ball Python", morph: "Blue Eyed Leucistic", sex: "female", hatchDate: "2026-06-02", priceMinor: 55_000, animalId: "JM-2618",
      pattern: "stripe", colors: [0xfaf6f0, 0xfbf0d4], eyeColor: 0x2f6fb8 },
  ],
  lucia: [
    { species: "Boa Constrictor", morph: "Hypo Jungle", sex: "female", hatchDate: "2026-05", priceMinor: 42_000,
      pattern: "saddles", colors: [0xe2b993, 0xa24d32] },
    { species: "Crested Gecko", morph: "Red Harlequin", sex: "unknown", hatchDate: "2026-08", priceMinor: 14_000, quantity: 3,
      pattern: "stripe", colors: [0x9c2a20, 0xf7c873] },
  ],
  haruto: [
    { species: "Leopard Gecko", morph: "Black Night", sex: "female", hatchDate: "2026-04-11", priceMinor: 120_000,
      pattern: "spots", colors: [0x45403f, 0x181617] },
    { species: "African Fat-Tailed Gecko", morph: "Whiteout", sex: "male", hatchDate: "2026-06-27", priceMinor: 45_000,
      pattern: "saddles", colors: [0xf0d9b5, 0x7a4526] },
  ],
  zofia: [
    { species: "Western Hognose", morph: "Arctic", sex: "female", hatchDate: "2026-07-15", priceMinor: 120_000,
      pattern: "saddles", colors: [0xe3dccd, 0x54463a] },
    { species: "Corn Snake", morph: "Snow", sex: "unknown", hatchDate: "2026-08", priceMinor: 28_000, quantity: 5,
      pattern: "saddles", colors: [0xfdf0ea, 0xf7b6b0], eyeColor: 0xb0202c },
  ],
};
