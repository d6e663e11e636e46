import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AuthFrame } from "@/components/auth/AuthFrame";
import { CredentialsForm } from "@/components/auth/CredentialsForm";
import { Button } from "@/components/core";

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <AuthFrame title={t("auth.signIn.title")} hint={t("auth.signIn.hint")}>
      <CredentialsForm mode="signIn" />
      <View className="-mt-1 gap-1">
        <Button
          variant="outlined"
          label={t("auth.signIn.toSignUp")}
          onPress={() => router.push("/sign-up")}
        />
        <Button
          variant="text"
          label={t("auth.signIn.toReset")}
          onPress={() => router.push("/reset-password")}
        />
      </View>
    </AuthFrame>
  );
}
