import {
  getChangedFields,
  MAX_ITEM_PHOTOS,
  MAX_PRIVATE_NOTE_LENGTH,
  type InventoryItem,
  type ItemFields,
} from "../item";
import type { ItemWrite } from "../itemWrite";
import { matchRows } from "./matchRows";
import type { SheetRow } from "./readInventorySheet";

/** `protected` is a reserved or sold item, which an import never changes. */
export type ImportOutcome = "created" | "updated" | "unchanged" | "protected";

export interface PlannedRow {
  /** The id of the item. */
  id: string;
  rowNumber: number;
  outcome: ImportOutcome;
  /** The item as it will be after the import. */
  item: ItemFields;
  write?: ItemWrite;
}

export interface StoredInventory {
  ownerId: string;
  /** Tombstones included. */
  items: InventoryItem[];
  privateNotes: ReadonlyMap<string, string>;
}

/** The sheet decides the links. Photos uploaded in the app stay, and so does the order chosen there. */
function mergePhotos(storedUrls: string[], sheetUrls = storedUrls): string[] {
  const keptUrls = storedUrls.filter((url) => !url.startsWith("https:") || sheetUrls.includes(url));
  return [...new Set([...keptUrls, ...sheetUrls])].slice(0, MAX_ITEM_PHOTOS);
}

/** Adds the lines that the stored note lacks. Returns undefined when the note stays as it is. */
function mergePrivateNote(storedNote: string, sheetNote: string): string | undefined {
  const storedLines = storedNote.split("\n");
  const newLines = sheetNote.split("\n").filter((line) => line !== "" && !storedLines.includes(line));
  if (newLines.length === 0) return undefined;
  if (sheetNote.includes(storedNote)) return sheetNote;
  return [storedNote, ...newLines].join("\n").slice(0, MAX_PRIVATE_NOTE_LENGTH);
}

function planCreation(id: string, { rowNumber, item, privateNote }: SheetRow): PlannedRow {
  const { status, ...fields } = item;
  const write: ItemWrite = { itemId: id, isNew: true, fields, privateNote: privateNote || undefined };
  return { id, rowNumber, outcome: "created", item, write };
}

function planUpdate(stored: InventoryItem, storedNote: string, row: SheetRow): PlannedRow {
  const unchangedRow = { id: stored.id, rowNumber: row.rowNumber, item: stored };
  if (stored.status !== "available") return { ...unchangedRow, outcome: "protected" };

  const { priceMinor = stored.priceMinor, listed = stored.listed, photos } = row.values;
  const fields = getChangedFields(stored, {
    ...row.values,
    photos: mergePhotos(stored.photos, photos),
    listed: listed && priceMinor > 0,
  });
  const privateNote = mergePrivateNote(storedNote, row.privateNote);
  if (Object.keys(fields).length === 0 && privateNote === undefined)
    return { ...unchangedRow, outcome: "unchanged" };
  const write = { itemId: stored.id, isNew: false, fields, privateNote };
  return { ...unchangedRow, outcome: "updated", item: { ...stored, ...fields }, write };
}

/** Decides for each row whether it creates an item, updates one or changes nothing. */
export function planImport(
  rows: SheetRow[],
  { ownerId, items, privateNotes }: StoredInventory,
): PlannedRow[] {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return matchRows(rows, items, ownerId).map((itemId, index) => {
    const stored = itemsById.get(itemId);
    return stored
      ? planUpdate(stored, privateNotes.get(itemId) ?? "", rows[index])
      : planCreation(itemId, rows[index]);
  });
}
