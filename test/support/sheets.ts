import { readFileSync } from "node:fs";
import path from "node:path";

const SPECIES = ["Ball Python", "Leopard Gecko", "Corn Snake", "Crested Gecko"];
const MORPHS = ["Pastel", "Clown", "Albino", "Mojave het Pied", "Axanthic", "Banana", "Snow"];

export const RARE_MORPH = "Sunset";

export function readSampleSheet(fileName: "morphmarket.csv" | "breeder.csv") {
  return readFileSync(path.join(__dirname, "../unit/inventory/samples", fileName), "utf8");
}

/** Returns a breeder's sheet in which every hundredth row has `RARE_MORPH` and costs 500.00. */
export function buildLargeSheet(rowCount: number) {
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const isRare = index % 100 === 0;
    return [
      `A-${index}`,
      SPECIES[index % SPECIES.length],
      isRare ? RARE_MORPH : MORPHS[index % MORPHS.length],
      index % 3 === 0 ? "male" : "female",
      new Date(Date.UTC(2024, 0, 1 + (index % 700))).toISOString().slice(0, 10),
      isRare ? "500.00" : `${50 + (index % 90) * 5}.00`,
      1,
    ].join(",");
  });
  return ["Animal ID,Species,Morph,Sex,Hatch date,Price,Quantity", ...rows].join("\n");
}
