import {
  buildSearchPrefixes,
  type ProfileFormValues,
  type ProfileSettings,
  type User,
} from "@hatchport/domain";
import { getUserRef } from "@hatchport/functions/chat/references";
import { encodeDocument } from "@hatchport/functions/common/firestore";

import { getAdminAuth } from "../stack/adminAuth";

/** The password of every seeded and test account. */
export const SEED_PASSWORD = "hatchport-dev";

export interface TraderAccount
  extends ProfileFormValues, Partial<Omit<ProfileSettings, keyof ProfileFormValues>> {
  id: string;
  email: string;
  createdAt?: number;
}

function defineTrader(
  id: string,
  profile: ProfileFormValues,
  timeZone: string,
  joinDate: string,
): TraderAccount {
  return { id, email: `${id}@hatchport.test`, ...profile, timeZone, createdAt: Date.parse(joinDate) };
}

// prettier-ignore
export const SEED_TRADERS = {
  maya: defineTrader("maya", { displayName: "Maya Collins", country: "US", language: "en" }, "America/Chicago", "2025-03-14"),
  jonas: defineTrader("jonas", { displayName: "Jonas Müller", country: "DE", language: "de" }, "Europe/Berlin", "2024-11-12"),
  lucia: defineTrader("lucia", { displayName: "Lucía Fernández", country: "ES", language: "es" }, "Europe/Madrid", "2025-08-21"),
  haruto: defineTrader("haruto", { displayName: "Haruto Sato", country: "JP", language: "ja" }, "Asia/Tokyo", "2026-01-19"),
  zofia: defineTrader("zofia", { displayName: "Zofia Wiśniewska", country: "PL", language: "pl" }, "Europe/Warsaw", "2026-05-17"),
};

/** Creates the sign-in and the profile of one trader. */
export async function createTraderAccount({ id, email, ...settings }: TraderAccount): Promise<void> {
  const profile: Omit<User, "id"> = {
    autoTranslate: true,
    notificationsEnabled: true,
    timeZone: "UTC",
    createdAt: Date.now(),
    searchPrefixes: buildSearchPrefixes(settings.displayName),
    ...settings,
  };
  await getAdminAuth().createUser({ uid: id, email, password: SEED_PASSWORD });
  await getUserRef(id).set(encodeDocument(profile));
}
