/** Encoders for the three file formats of a Bergamot model. */

export interface Tensor {
  name: string;
  shape: number[];
  type: keyof typeof MARIAN_TYPE_CODES;
  data: Buffer;
}

const MARIAN_TYPE_CODES = { text: 0x101, float32: 0x404, quantizedInt8: 0x4101 };
const MARIAN_FILE_VERSION = 1;
const MARIAN_ALIGNMENT = 256;
const SHORTLIST_MAGIC = 0xf11a48d5013417f5n;
const PIECE_TYPE_CODES: Record<string, number> = { "</s>": 3, "<unk>": 2 };
const NORMAL_PIECE_TYPE = 1;
const PROTOBUF_WIRE_TYPES = { varint: 0, bytes: 2, fixed32: 5 };

export function encodeFloats(values: ArrayLike<number>) {
  return Buffer.from(Float32Array.from(values).buffer);
}

function encodeUint32(values: number[]) {
  return Buffer.from(Uint32Array.from(values).buffer);
}

function encodeUint64(values: (number | bigint)[]) {
  return Buffer.from(BigUint64Array.from(values, BigInt).buffer);
}

function createPadding(byteLength: number) {
  return Buffer.alloc((MARIAN_ALIGNMENT - (byteLength % MARIAN_ALIGNMENT)) % MARIAN_ALIGNMENT);
}

/** Marian's binary model: all headers, all names, all shapes, then the aligned data. */
export function encodeWeights(tensors: Tensor[]) {
  const blocks = tensors.map(({ data }) => Buffer.concat([data, createPadding(data.length)]));
  const header = Buffer.concat([
    encodeUint64([MARIAN_FILE_VERSION, tensors.length]),
    ...tensors.map(({ name, type, shape }, index) =>
      encodeUint64([name.length + 1, MARIAN_TYPE_CODES[type], shape.length, blocks[index].length]),
    ),
    ...tensors.map(({ name }) => Buffer.from(`${name}\0`)),
    ...tensors.map(({ shape }) => encodeUint32(shape)),
  ]);
  const padding = createPadding(header.length + BigUint64Array.BYTES_PER_ELEMENT);
  return Buffer.concat([header, encodeUint64([padding.length]), padding, ...blocks]);
}

/** Marian's binary shortlist. The first `frequentCount` target tokens are candidates for every sentence. */
export function encodeShortlist(candidatesBySourceToken: number[][], frequentCount: number) {
  const offsets = [0];
  for (const candidates of candidatesBySourceToken) offsets.push(offsets.at(-1)! + candidates.length);
  const candidates = candidatesBySourceToken.flat();
  const uncheckedChecksum = 0;
  const candidatesPerToken = candidatesBySourceToken[0].length;
  return Buffer.concat([
    encodeUint64([SHORTLIST_MAGIC, uncheckedChecksum, frequentCount, candidatesPerToken]),
    encodeUint64([offsets.length, candidates.length]),
    encodeUint64(offsets),
    encodeUint32(candidates),
  ]);
}

/** Encodes a protocol buffer field whose value is shorter than 128 bytes. */
function encodeField(fieldNumber: number, wireType: keyof typeof PROTOBUF_WIRE_TYPES, value: Buffer) {
  const tag = (fieldNumber << 3) | PROTOBUF_WIRE_TYPES[wireType];
  return Buffer.concat([Buffer.from(wireType === "bytes" ? [tag, value.length] : [tag]), value]);
}

/** A SentencePiece model. All pieces have the same score, so the split with the fewest pieces wins. */
export function encodeVocabulary(pieces: string[]) {
  const pieceMessages = pieces.map((piece) =>
    Buffer.concat([
      encodeField(1, "bytes", Buffer.from(piece)),
      encodeField(2, "fixed32", encodeFloats([-1])),
      encodeField(3, "varint", Buffer.of(PIECE_TYPE_CODES[piece] ?? NORMAL_PIECE_TYPE)),
    ]),
  );
  const normalizerMessage = encodeField(1, "bytes", Buffer.from("identity"));
  return Buffer.concat([
    ...pieceMessages.map((message) => encodeField(1, "bytes", message)),
    encodeField(3, "bytes", normalizerMessage),
  ]);
}
