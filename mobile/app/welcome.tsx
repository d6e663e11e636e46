import { profileFormSchema } from "@hatchport/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import { getLocales } from "expo-localization";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AuthFrame } from "@/components/auth/AuthFrame";
import { Button } from "@/components/core";
import { ProfileFields } from "@/components/settings/ProfileFields";
import { useSignOut } from "@/hooks/account/useAuthActions";
import { useCreateProfile } from "@/hooks/account/useProfiles";
import { useLanguage } from "@/hooks/useLanguage";

export default function WelcomeScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const createProfile = useCreateProfile();
  const signOut = useSignOut();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { displayName: "", country: getLocales()[0].regionCode ?? "", language: useLanguage() },
  });
  return (
    <AuthFrame title={t("profile.welcomeTitle")} hint={t("profile.welcomeHint")}>
      <ProfileFields control={control} onLanguageChange={(language) => i18n.changeLanguage(language)} />
      <Button
        requiresConnection
        label={t("profile.start")}
        isLoading={createProfile.isPending}
        onPress={handleSubmit((values) => createProfile.mutate(values))}
      />
      <Button
        variant="text"
        label={t("settings.signOut.action")}
        onPress={signOut.mutate}
        className="-mt-2"
      />
    </AuthFrame>
  );
}
