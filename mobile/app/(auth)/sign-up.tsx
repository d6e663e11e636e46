import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AuthFrame } from "@/components/auth/AuthFrame";
import { CredentialsForm } from "@/components/auth/CredentialsForm";
import { Button } from "@/components/core";

export default function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <AuthFrame title={t("auth.signUp.title")} hint={t("auth.signUp.hint")}>
      <CredentialsForm mode="signUp" />
      <Button variant="text" label={t("auth.backToSignIn")} onPress={() => router.dismissTo("/sign-in")} />
    </AuthFrame>
  );
}
