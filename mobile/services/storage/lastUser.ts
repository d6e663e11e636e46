import "expo-sqlite/localStorage/install";

const LAST_USER_KEY = "hatchport.lastUserId";

/** Firebase Auth contacts the network before it reports the restored user; this answer needs none. */
export function readLastUserId(): string | null {
  return localStorage.getItem(LAST_USER_KEY);
}

export function writeLastUserId(userId: string | null): void {
  if (userId) localStorage.setItem(LAST_USER_KEY, userId);
  else localStorage.removeItem(LAST_USER_KEY);
}
