import { AppError } from "../common";

export interface Box {
  type: string;
  content: BoxReader;
  /** The offset of the first byte after this box, relative to its parent's content. */
  endOffset: number;
}

/** Reads the big-endian fields and nested boxes of an ISO base media file, such as HEIC, in sequence. */
export class BoxReader {
  private offset = 0;

  constructor(private readonly bytes: Uint8Array) {}

  /** Returns a view, not a copy. Throws `unreadablePhoto` when the range is out of bounds. */
  getRange(offset: number, byteCount: number): Uint8Array {
    if (byteCount < 0 || offset + byteCount > this.bytes.length) {
      throw new AppError(
        "unreadablePhoto",
        `offset=${offset}, byteCount=${byteCount} is outside a box of ${this.bytes.length} bytes`,
      );
    }
    return this.bytes.subarray(offset, offset + byteCount);
  }

  readBytes(byteCount: number): Uint8Array {
    const range = this.getRange(this.offset, byteCount);
    this.offset += byteCount;
    return range;
  }

  readInteger(byteCount: number): number {
    return this.readBytes(byteCount).reduce((value, byte) => value * 256 + byte, 0);
  }

  readNibbles(): [number, number] {
    const byte = this.readInteger(1);
    return [byte >> 4, byte & 0x0f];
  }

  readFourCharacterCode(): string {
    return String.fromCharCode(...this.readBytes(4));
  }

  /** Reads the version and flags that start a full box, and returns the version. */
  readVersion(): number {
    return this.readBytes(4)[0];
  }

  /** Reads boxes up to the end. Stopping early leaves the remaining bytes unparsed. */
  *readBoxes(): Generator<Box> {
    while (this.offset < this.bytes.length) {
      const startOffset = this.offset;
      let size = this.readInteger(4);
      const type = this.readFourCharacterCode();
      // Size 1 means that a 64-bit size follows; size 0 means that the box extends to the end.
      if (size === 1) size = this.readInteger(8);
      else if (size === 0) size = this.bytes.length - startOffset;
      const endOffset = startOffset + size;
      yield { type, content: new BoxReader(this.readBytes(endOffset - this.offset)), endOffset };
    }
  }
}
