import { toSearchPrefix, type ProfileFormValues, type ProfileSettings, type User } from "@hatchport/domain";
import { useQuery } from "@tanstack/react-query";

import {
  createProfile,
  getProfileSource,
  searchTraders,
  updateProfile,
} from "@/services/account/profileService";
import type { Loadable } from "@/types/loadable";

import { useSession } from "../useAppContext";
import { useDebouncedValue } from "../useDebouncedValue";
import { useIsOnline } from "../useIsOnline";
import { useLiveSource } from "../useLiveSource";
import { useSessionMutation, type Mutation } from "../useSessionMutation";

const SEARCH_DEBOUNCE_MS = 200;
const SEARCH_RETRY_INTERVAL_MS = 3000;

/** Returns any trader's public profile. `data` is null for a deleted account. */
export function useTrader(userId: string): Loadable<User | null> {
  return useLiveSource(getProfileSource(userId));
}

export function useTraderSearch(searchText: string): Loadable<User[]> {
  const session = useSession();
  const isOnline = useIsOnline();
  const prefix = useDebouncedValue(toSearchPrefix(searchText), SEARCH_DEBOUNCE_MS);
  return useQuery({
    queryKey: ["traderSearch", prefix],
    queryFn: () => searchTraders(session, prefix),
    enabled: isOnline && prefix !== "",
    refetchInterval: ({ state }) => state.status === "error" && SEARCH_RETRY_INTERVAL_MS,
  });
}

export function useCreateProfile(): Mutation<ProfileFormValues> {
  return useSessionMutation(createProfile);
}

export function useUpdateProfile(options?: { hasInlineError: boolean }): Mutation<Partial<ProfileSettings>> {
  return useSessionMutation(updateProfile, options);
}
