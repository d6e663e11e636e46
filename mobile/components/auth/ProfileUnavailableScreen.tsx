import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Spinner } from "@/components/core";
import { useSignOut } from "@/hooks/account/useAuthActions";

import { AuthFrame } from "./AuthFrame";

/** Shown while the signed-in user's profile is neither stored nor readable. Its listener keeps retrying. */
export function ProfileUnavailableScreen(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <AuthFrame title={t("profile.unavailable")} hint={t("common.loadFailed.hint")}>
      <Spinner />
      <Button variant="outlined" label={t("settings.signOut.action")} onPress={signOut.mutate} />
    </AuthFrame>
  );
}
