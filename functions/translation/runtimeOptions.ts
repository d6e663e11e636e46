/** Runtime options of every function that calls `translateText`. */
export const TRANSLATION_RUNTIME_OPTIONS = { memory: "4GiB", cpu: 2 } as const;
