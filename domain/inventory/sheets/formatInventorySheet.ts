import { formatAmountInput } from "../../money";
import { formatCsv, type CsvCell } from "../csv";
import type { InventoryItem } from "../item";

/** Formats items and their private notes, by item id, as CSV that `readInventorySheet` reads back unchanged. */
export function formatInventorySheet(
  items: InventoryItem[],
  privateNotes: ReadonlyMap<string, string>,
  locale: string,
): string {
  const columns: Record<string, (item: InventoryItem) => CsvCell> = {
    "Animal ID": (item) => item.animalId,
    Species: (item) => item.species,
    Morph: (item) => item.morph,
    Title: (item) => item.title,
    Sex: (item) => item.sex,
    "Hatch date": (item) => item.hatchDate,
    Price: (item) => formatAmountInput(item.priceMinor, item.currency, locale),
    Currency: (item) => item.currency,
    Quantity: (item) => item.quantity,
    Reserved: (item) => item.reservedQuantity,
    "Group size": (item) => item.groupSize,
    Status: (item) => item.status,
    Listed: (item) => (item.listed ? "yes" : "no"),
    Description: (item) => item.description,
    "Private notes": (item) => privateNotes.get(item.id),
    Photos: (item) => item.photos.join(" "),
    "Source URL": (item) => item.sourceUrl,
    "Hatchport ID": (item) => item.id,
  };
  const cellGetters = Object.values(columns);
  const rows = items.map((item) => cellGetters.map((getCell) => getCell(item)));
  return formatCsv([Object.keys(columns), ...rows], locale);
}
