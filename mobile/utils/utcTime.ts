/** Formats epoch milliseconds as `2026-03-01 14:05:09` in UTC, which reads the same in every country. */
export function formatUtcTime(instant: number): string {
  return new Date(instant)
    .toISOString()
    .replace("T", " ")
    .replace(/\.\d+Z$/, "");
}
