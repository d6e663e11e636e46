import { AppError } from "../common";
import { BoxReader, type Box } from "./boxReader";

/** The item types of Exif, XMP and vendor-specific metadata, each of which can hold a location. */
const METADATA_ITEM_TYPES = ["Exif", "mime", "uri "];
const CONSTRUCTION_METHOD_IDAT = 1;
const MAX_EXTENT_COUNT = 10_000;

interface ItemExtent {
  itemId: number;
  /** Whether `offset` is relative to the `idat` box instead of the file. */
  isInline: boolean;
  offset: number;
  byteCount: number;
}

function findBox(boxes: Iterable<Box>, type: string): BoxReader {
  for (const box of boxes) if (box.type === type) return box.content;
  throw new AppError("unreadablePhoto", `The HEIC file has no "${type}" box`);
}

function readMetadataItemIds(itemInfo: BoxReader): number[] {
  const entryCountSize = itemInfo.readVersion() === 0 ? 2 : 4;
  itemInfo.readBytes(entryCountSize);
  return [...itemInfo.readBoxes()].flatMap(({ content: entry }) => {
    const itemId = entry.readInteger(entry.readVersion() < 3 ? 2 : 4);
    entry.readBytes(2); // item_protection_index
    return METADATA_ITEM_TYPES.includes(entry.readFourCharacterCode()) ? [itemId] : [];
  });
}

function readItemExtents(itemLocations: BoxReader): ItemExtent[] {
  const version = itemLocations.readVersion();
  const [offsetSize, lengthSize] = itemLocations.readNibbles();
  const [baseOffsetSize, indexSize] = itemLocations.readNibbles();
  const itemIdSize = version < 2 ? 2 : 4;
  const itemCount = itemLocations.readInteger(itemIdSize);
  const extents: ItemExtent[] = [];
  for (let itemIndex = 0; itemIndex < itemCount; itemIndex++) {
    const itemId = itemLocations.readInteger(itemIdSize);
    const isInline = version > 0 && itemLocations.readInteger(2) === CONSTRUCTION_METHOD_IDAT;
    itemLocations.readBytes(2); // data_reference_index
    const baseOffset = itemLocations.readInteger(baseOffsetSize);
    const extentCount = itemLocations.readInteger(2);
    if (extents.length + extentCount > MAX_EXTENT_COUNT) {
      throw new AppError("unreadablePhoto", `The HEIC file has more than ${MAX_EXTENT_COUNT} extents`);
    }
    for (let extentIndex = 0; extentIndex < extentCount; extentIndex++) {
      if (version > 0) itemLocations.readBytes(indexSize);
      const offset = baseOffset + itemLocations.readInteger(offsetSize);
      extents.push({ itemId, isInline, offset, byteCount: itemLocations.readInteger(lengthSize) });
    }
  }
  return extents;
}

/** Returns the end of the last top-level box that the still image needs. */
function findImageEndOffset(bytes: Uint8Array, extents: ItemExtent[]): number {
  const dataEndOffset = Math.max(0, ...extents.map(({ offset, byteCount }) => offset + byteCount));
  let hasPassedMeta = false;
  for (const { type, endOffset } of new BoxReader(bytes).readBoxes()) {
    hasPassedMeta ||= type === "meta";
    if (hasPassedMeta && endOffset >= dataEndOffset) return endOffset;
  }
  throw new AppError("unreadablePhoto", `The HEIC file ends before dataEndOffset=${dataEndOffset}`);
}

/**
 * Returns a copy of a HEIC file without its location, and needs no decoder. Metadata items are overwritten
 * with zeros, so that no offset moves. Appended data, such as the video of a motion photo, is cut off.
 */
export function removeHeicMetadata(source: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(source);
  const file = new BoxReader(bytes);
  const meta = findBox(file.readBoxes(), "meta");
  meta.readVersion();
  const metaBoxes = [...meta.readBoxes()];
  const metadataItemIds = readMetadataItemIds(findBox(metaBoxes, "iinf"));
  const extents = readItemExtents(findBox(metaBoxes, "iloc"));

  for (const { itemId, isInline, offset, byteCount } of extents) {
    // A length of 0 means "up to the end", which leaves no way to separate metadata from pixels.
    if (byteCount === 0) throw new AppError("unreadablePhoto", `itemId=${itemId} has no extent length`);
    if (!metadataItemIds.includes(itemId)) continue;
    const container = isInline ? findBox(metaBoxes, "idat") : file;
    container.getRange(offset, byteCount).fill(0);
  }
  return bytes.subarray(0, findImageEndOffset(bytes, extents));
}
