import * as z from "zod";

/** A Firestore document id that is safe in a path: it has no slash, and is not of the reserved form `__name__`. */
export const documentIdSchema = z.string().regex(/^(?!__.*__$)[\w-]{1,200}$/);

function isTimestamp(value: object): value is { toMillis(): number } {
  return "toMillis" in value && typeof value.toMillis === "function";
}

function decodeValue(value: unknown): unknown {
  if (typeof value !== "object" || value === null) return value;
  if (isTimestamp(value)) return Math.floor(value.toMillis());
  if (Array.isArray(value)) return value.map(decodeValue);
  return Object.fromEntries(Object.entries(value).map(([key, field]) => [key, decodeValue(field)]));
}

/** Converts a snapshot of either Firestore SDK to plain JSON, with timestamps as epoch milliseconds. */
export function decodeDocument<Document>(snapshot: { id: string; data(): object | undefined }): Document {
  return decodeValue({ ...snapshot.data(), id: snapshot.id }) as Document;
}
