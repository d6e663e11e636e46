import * as z from "zod";

import { countrySchema, languageSchema } from "../languages";

export const MAX_DISPLAY_NAME_LENGTH = 60;

/** The fields that a user fills in on first sign-in. */
export const profileFormSchema = z.object({
  displayName: z.string().trim().min(1, "required").max(MAX_DISPLAY_NAME_LENGTH, "tooLong"),
  country: countrySchema,
  language: languageSchema,
});

export type ProfileFormValues = z.infer<typeof profileFormSchema>;

/** The fields of a profile that its owner can change. */
export interface ProfileSettings extends ProfileFormValues {
  autoTranslate: boolean;
  notificationsEnabled: boolean;
  /** IANA name reported by the user's device. */
  timeZone: string;
}

/** The document `users/{uid}`, readable by every signed-in user. */
export interface User extends ProfileSettings {
  id: string;
  searchPrefixes: string[];
  createdAt: number;
  /** Written only by the server. */
  completedDealCount?: number;
}

/** The part of a profile that the server copies into shared documents. */
export interface TraderSummary {
  displayName: string;
  country: string;
  isDeleted?: boolean;
}

export const DELETED_TRADER: TraderSummary = { displayName: "", country: "", isDeleted: true };

export function toTraderSummary({ displayName, country }: TraderSummary): TraderSummary {
  return { displayName, country };
}
