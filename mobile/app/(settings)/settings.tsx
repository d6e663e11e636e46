import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Avatar, Card, ListRow, Screen, Section } from "@/components/core";
import { AccountRows } from "@/components/settings/AccountRows";
import { EditProfileSheet } from "@/components/settings/EditProfileSheet";
import { PreferenceRows } from "@/components/settings/PreferenceRows";
import { useProfile } from "@/hooks/useAppContext";

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const [isEditingProfile, setIsEditingProfile] = useState(false);
  return (
    <Screen title={t("settings.title")} background="canvas">
      <Card>
        <ListRow
          leading={<Avatar trader={profile} size={56} />}
          title={profile.displayName}
          hint={t("profile.edit")}
          onPress={() => setIsEditingProfile(true)}
        />
      </Card>
      <Section title={t("settings.preferences")}>
        <PreferenceRows />
      </Section>
      <Section title={t("settings.account")}>
        <AccountRows />
      </Section>
      {isEditingProfile && <EditProfileSheet onClose={() => setIsEditingProfile(false)} />}
    </Screen>
  );
}
