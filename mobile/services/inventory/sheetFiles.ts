import {
  AppError,
  BYTES_PER_MEGABYTE,
  CSV_MIME_TYPE,
  formatInventorySheet,
  MAX_SHEET_BYTES,
  toCalendarDate,
} from "@hatchport/domain";

import { openBlob, saveTextFile } from "../files";
import { pickDocuments } from "../media/pickDocuments";
import type { Session } from "../session";
import { loadStoredInventory } from "./inventorySync";

export interface SheetFile {
  name: string;
  text: string;
}

/** Returns undefined when the user cancels. The picker has no type filter, since systems disagree on that of CSV. */
export async function pickSheetFile(): Promise<SheetFile | undefined> {
  const [asset] = await pickDocuments(["*/*"], 1);
  if (!asset) return undefined;
  const blob = await openBlob(asset.uri);
  if (blob.size > MAX_SHEET_BYTES) {
    const megabytes = MAX_SHEET_BYTES / BYTES_PER_MEGABYTE;
    throw new AppError("sheetTooLarge", `size=${blob.size} exceeds ${MAX_SHEET_BYTES} bytes`, { megabytes });
  }
  // `blob.text()` throws on iOS for bytes that are not UTF-8. This marks them, so the reader can name the row.
  return { name: asset.name ?? "", text: new TextDecoder().decode(await blob.arrayBuffer()) };
}

export async function exportInventory(session: Session, locale: string): Promise<void> {
  const { items, privateNotes } = await loadStoredInventory(session);
  const liveItems = items.filter((item) => !item.isDeleted);
  const fileName = `hatchport-inventory-${toCalendarDate(Date.now())}.csv`;
  await saveTextFile(fileName, formatInventorySheet(liveItems, privateNotes, locale), CSV_MIME_TYPE);
}
