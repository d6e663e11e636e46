/**
 * The weights of a transformer that replaces each source token with one target token. The last decoder layer
 * attends to the source token at its own position and maps it. All other layers are zero: through their
 * residual connections they change nothing, but they cost as much time and memory as trained ones.
 */
import { encodeFloats, type Tensor } from "./modelFormats";

export interface Architecture {
  embeddingSize: number;
  feedForwardSize: number;
  encoderDepth: number;
  decoderDepth: number;
  vocabularySize: number;
}

interface MatrixValues {
  /** The `[row, column]` of each cell that holds `value`. The other cells are zero. */
  cells?: number[][];
  value?: number;
  /** The largest activation that enters the matrix, from which its input is quantized. */
  maxInput?: number;
}

/** Only these tokens have an embedding, each a dimension of its own. */
export const ACTIVE_TOKEN_COUNT = 128;
const ACTIVE_TOKENS = [...Array(ACTIVE_TOKEN_COUNT).keys()];
const INT8_MAX = 127;

function createBias(name: string, size: number): Tensor {
  return { name, shape: [1, size], type: "float32", data: encodeFloats(new Float32Array(size)) };
}

function createInputScale(name: string, maxInput: number): Tensor {
  return {
    name: `${name}_QuantMultA`,
    shape: [1, 1],
    type: "float32",
    data: encodeFloats([INT8_MAX / maxInput]),
  };
}

function createMatrix(name: string, shape: number[], values: MatrixValues = {}): Tensor[] {
  const { cells = [], value = 1, maxInput = INT8_MAX } = values;
  const [rowCount, columnCount] = shape;
  const isRowMajor = name.endsWith("Wemb");
  const matrix = Buffer.alloc(rowCount * columnCount);
  for (const [row, column] of cells) {
    matrix[isRowMajor ? row * columnCount + column : column * rowCount + row] = INT8_MAX;
  }
  const data = Buffer.concat([matrix, encodeFloats([INT8_MAX / value])]);
  return [{ name, shape, type: "quantizedInt8", data }, createInputScale(name, maxInput)];
}

function createLinearLayer(prefix: string, suffix: string, shape: number[], values?: MatrixValues) {
  return [
    ...createMatrix(`${prefix}_W${suffix}`, shape, values),
    createBias(`${prefix}_b${suffix}`, shape[1]),
  ];
}

function createAttention(prefix: string, size: number, values: Record<string, MatrixValues> = {}) {
  return ["q", "k", "v", "o"].flatMap((part) => createLinearLayer(prefix, part, [size, size], values[part]));
}

function createFeedForward(prefix: string, { embeddingSize, feedForwardSize }: Architecture) {
  return [
    ...createLinearLayer(`${prefix}_ffn`, "1", [embeddingSize, feedForwardSize]),
    ...createLinearLayer(`${prefix}_ffn`, "2", [feedForwardSize, embeddingSize]),
  ];
}

// A position embedding has sines in its first half and cosines in its second, each from high to low frequency.
// The high frequencies identify the position. The low ones hardly change, which leaves room for the tokens.
function getPositionDimension(index: number, embeddingSize: number) {
  return (index % 2) * (embeddingSize / 2) + Math.floor(index / 2);
}

function getTokenDimension(token: number, embeddingSize: number) {
  return embeddingSize - 1 - getPositionDimension(token, embeddingSize);
}

function getMappingAttention(
  size: number,
  mapToken: (token: number) => number,
): Record<string, MatrixValues> {
  const positionDimensions = ACTIVE_TOKENS.map((index) => getPositionDimension(index, size));
  const tokenDimensions = ACTIVE_TOKENS.map((token) => getTokenDimension(token, size));
  const positionFilter = { cells: positionDimensions.map((index) => [index, index]), value: 8, maxInput: 1 };
  const maxInput = Math.sqrt(size) + 1;
  return {
    q: positionFilter,
    k: positionFilter,
    v: { cells: tokenDimensions.map((index) => [index, index]), maxInput },
    // The mapped token must outweigh the previous one, which arrives through the residual connection.
    o: {
      cells: tokenDimensions.map((index, token) => [index, tokenDimensions[mapToken(token)]]),
      value: 4,
      maxInput,
    },
  };
}

function createConfig(architecture: Architecture, hasSharedVocabulary: boolean): Tensor {
  const { embeddingSize, feedForwardSize, encoderDepth, decoderDepth, vocabularySize } = architecture;
  const data = Buffer.from(`
type: transformer
dim-emb: ${embeddingSize}
dim-vocabs: [${vocabularySize}, ${vocabularySize}]
enc-depth: ${encoderDepth}
dec-depth: ${decoderDepth}
dec-cell: ssru
tied-embeddings: true
tied-embeddings-all: ${hasSharedVocabulary}
transformer-heads: 1
transformer-dim-ffn: ${feedForwardSize}
transformer-ffn-depth: 2
transformer-ffn-activation: relu
transformer-decoder-autoreg: rnn
transformer-preprocess: ""
transformer-postprocess: da
transformer-postprocess-emb: d
\0`);
  return { name: "special:model.yml", shape: [data.length], type: "text", data };
}

export function createTensors(
  architecture: Architecture,
  hasSharedVocabulary: boolean,
  mapToken: (token: number) => number,
) {
  const { embeddingSize: size, vocabularySize } = architecture;
  const cells = ACTIVE_TOKENS.map((token) => [token, getTokenDimension(token, size)]);
  const embeddingNames = hasSharedVocabulary ? ["Wemb"] : ["encoder_Wemb", "decoder_Wemb"];
  const tensors = [
    ...embeddingNames.flatMap((name) => createMatrix(name, [vocabularySize, size], { cells })),
    // Marian looks up the scale of the unnamed output layer under "none".
    createInputScale("none", INT8_MAX),
    createBias("decoder_ff_logit_out_b", vocabularySize),
  ];
  for (let layer = 1; layer <= architecture.encoderDepth; layer++) {
    const prefix = `encoder_l${layer}`;
    tensors.push(...createAttention(`${prefix}_self`, size), ...createFeedForward(prefix, architecture));
  }
  for (let layer = 1; layer <= architecture.decoderDepth; layer++) {
    const prefix = `decoder_l${layer}`;
    const isLastLayer = layer === architecture.decoderDepth;
    tensors.push(
      ...createMatrix(`${prefix}_rnn_W`, [size, size]),
      ...createLinearLayer(`${prefix}_rnn`, "f", [size, size]),
      ...createAttention(`${prefix}_context`, size, isLastLayer ? getMappingAttention(size, mapToken) : {}),
      ...createFeedForward(prefix, architecture),
    );
  }
  return [...tensors, createConfig(architecture, hasSharedVocabulary)];
}
