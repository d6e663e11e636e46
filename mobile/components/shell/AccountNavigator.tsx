import { QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useLayoutEffect, type ReactElement } from "react";

import { ProfileUnavailableScreen } from "@/components/auth/ProfileUnavailableScreen";
import { OverlayHost } from "@/components/core";
import { i18n } from "@/config/i18n";
import { ProfileContext, SessionContext } from "@/context/AccountContext";
import { useAccountState } from "@/hooks/account/useAccountState";
import { useNotificationBanners } from "@/hooks/account/useNotificationBanners";
import { useSessionQueryClient } from "@/hooks/account/useSessionQueryClient";
import type { AccountState } from "@/services/account/accountStore";

import { GroupStack } from "./GroupStack";

const SIGNED_IN_GROUPS = ["(tabs)", "(chat)", "(deal)", "(item)", "(live)", "(trader)", "(settings)"];

function NotificationBanners(): null {
  useNotificationBanners();
  return null;
}

/** Allows only the routes that fit the account's status. */
function AccountRoutes({ status }: Pick<AccountState, "status">): ReactElement {
  if (status === "profileUnavailable") return <ProfileUnavailableScreen />;
  return (
    <GroupStack>
      <Stack.Protected guard={status === "ready"}>
        {SIGNED_IN_GROUPS.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
      </Stack.Protected>
      <Stack.Protected guard={status === "needsProfile"}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Protected guard={status === "signedOut"}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </GroupStack>
  );
}

/** Provides the account to every route. */
export function AccountNavigator(): ReactElement | null {
  const account = useAccountState();
  const session = "session" in account ? account.session : undefined;
  const profile = "profile" in account ? account.profile : undefined;
  const queryClient = useSessionQueryClient(session);
  const isLoading = account.status === "loading";

  useLayoutEffect(() => {
    if (profile?.language) void i18n.changeLanguage(profile.language);
  }, [profile?.language]);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (account.status === "failed") throw account.error;
  if (isLoading) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <SessionContext value={session}>
        <ProfileContext value={profile}>
          <StatusBar style="auto" />
          <AccountRoutes status={account.status} />
          {profile && <NotificationBanners />}
          <OverlayHost />
        </ProfileContext>
      </SessionContext>
    </QueryClientProvider>
  );
}
