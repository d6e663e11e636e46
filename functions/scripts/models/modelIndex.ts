import * as z from "zod";

const fileSchema = z.object({ path: z.string() });

const commonFiles = {
  model: z.object({ path: z.string(), uncompressedHash: z.string() }),
  lexicalShortlist: fileSchema,
};

/** From the most to the least preferred. `base` translates best, but needs about twice the memory. */
const ARCHITECTURES = ["base-memory", "tiny", "base"] as const;

const releaseSchema = z.object({
  architecture: z.enum(ARCHITECTURES),
  /** `Release`, `Release Desktop` or `Release Android`; experiments have `Nightly` or null. */
  releaseStatus: z.string().startsWith("Release"),
  files: z.union([
    z.object({ ...commonFiles, vocab: fileSchema }),
    z.object({ ...commonFiles, srcVocab: fileSchema, trgVocab: fileSchema }),
  ]),
});

/** Mozilla's `models.json`. Entries stay unparsed here, because unreleased ones can lack files. */
export const modelIndexSchema = z.object({
  baseUrl: z.url(),
  models: z.record(z.string(), z.array(z.unknown())),
});

export type ModelIndex = z.infer<typeof modelIndexSchema>;
export type ModelRelease = z.infer<typeof releaseSchema>;

export function selectRelease(index: ModelIndex, modelName: string): ModelRelease {
  const releases = (index.models[modelName] ?? []).flatMap(
    (entry) => releaseSchema.safeParse(entry).data ?? [],
  );
  for (const architecture of ARCHITECTURES) {
    const release = releases.find((candidate) => candidate.architecture === architecture);
    if (release) return release;
  }
  throw new Error(`The model index has no released model for ${modelName}`);
}
