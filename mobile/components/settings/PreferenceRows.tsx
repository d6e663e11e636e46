import { LANGUAGES } from "@hatchport/domain";
import Bell from "lucide-react-native/icons/bell";
import Globe from "lucide-react-native/icons/globe";
import Languages from "lucide-react-native/icons/languages";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card, ListRow, SelectSheet, SwitchRow } from "@/components/core";
import { LANGUAGE_OPTIONS } from "@/constants/languageOptions";
import { useUpdateProfile } from "@/hooks/account/useProfiles";
import { usePorts, useProfile } from "@/hooks/useAppContext";

export function PreferenceRows(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const canNotify = usePorts().notifier !== undefined;
  const { mutate: updateProfile } = useUpdateProfile();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  return (
    <Card>
      <ListRow
        icon={Globe}
        title={t("profile.language")}
        hint={LANGUAGES[profile.language].nativeName}
        onPress={() => setIsChoosingLanguage(true)}
      />
      <SwitchRow
        icon={Languages}
        title={t("settings.autoTranslate")}
        hint={t("settings.autoTranslateHint")}
        value={profile.autoTranslate}
        onChange={(autoTranslate) => updateProfile({ autoTranslate })}
      />
      <SwitchRow
        icon={Bell}
        title={t("settings.notifications")}
        hint={canNotify ? t("settings.notificationsHint") : t("settings.notificationsUnavailable")}
        isDisabled={!canNotify}
        value={canNotify && profile.notificationsEnabled}
        onChange={(notificationsEnabled) => updateProfile({ notificationsEnabled })}
      />
      <SelectSheet
        title={t("profile.language")}
        isOpen={isChoosingLanguage}
        onClose={() => setIsChoosingLanguage(false)}
        options={LANGUAGE_OPTIONS}
        value={profile.language}
        onChange={(language) => updateProfile({ language })}
      />
    </Card>
  );
}
