import * as z from "zod";

export const CLIENT_NOTE_LIMITS = { textLength: 2000, tagCount: 10, tagLength: 30 };

/** Includes the commas of Japanese and Chinese keyboards. */
const TAG_SEPARATOR = /[,，、\n]/;

/** The document `users/{ownerId}/clientNotes/{clientId}`, which only its owner reads and writes. */
export interface ClientNote {
  id: string;
  text: string;
  tags: string[];
  updatedAt: number;
}

export type ClientNoteFields = Pick<ClientNote, "text" | "tags">;

export function isSameTag(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

/** Keeps one spelling of tags that differ only in letter case. */
export function getUniqueTags(tags: string[]): string[] {
  return [...new Map(tags.map((tag) => [tag.toLowerCase(), tag])).values()];
}

export function parseTags(tagText: string): string[] {
  const tags = tagText.split(TAG_SEPARATOR).map((tag) => tag.trim());
  return getUniqueTags(tags.filter(Boolean));
}

export function formatTags(tags: string[]): string {
  return tags.join(", ");
}

/** Reads the note form, in which the tags are one comma-separated text. */
export const clientNoteFormSchema = z.object({
  text: z.string().trim().max(CLIENT_NOTE_LIMITS.textLength, "clientNoteTooLong"),
  tags: z
    .string()
    .transform(parseTags)
    .refine((tags) => tags.length <= CLIENT_NOTE_LIMITS.tagCount, "clientTagLimit")
    .refine((tags) => tags.every((tag) => tag.length <= CLIENT_NOTE_LIMITS.tagLength), "clientTagLimit"),
});
