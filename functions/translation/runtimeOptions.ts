/** A loaded model occupies up to 500 MB, so the models of one instance stay under 6 GB. */
export const MAX_LOADED_MODELS = 12;

/** Runtime options of every function that calls `translateText`. `memory` must hold `MAX_LOADED_MODELS`. */
export const TRANSLATION_RUNTIME_OPTIONS = { memory: "8GiB", cpu: 2, concurrency: 8 } as const;
