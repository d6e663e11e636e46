import { router } from "expo-router";
import Ban from "lucide-react-native/icons/ban";
import LogOut from "lucide-react-native/icons/log-out";
import Store from "lucide-react-native/icons/store";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card, ListRow } from "@/components/core";
import { useSignOut } from "@/hooks/account/useAuthActions";
import { useUnsentMessageCount } from "@/hooks/chat/useOutbox";
import { useProfile } from "@/hooks/useAppContext";
import { requestConfirmation } from "@/hooks/useOverlays";

export function AccountRows(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const signOut = useSignOut();
  const unsentCount = useUnsentMessageCount();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: LogOut,
      title: t("settings.signOut.title"),
      message:
        unsentCount > 0
          ? t("settings.signOut.unsent", { count: unsentCount })
          : t("settings.signOut.message"),
      confirmLabel: t("settings.signOut.action"),
    });
    if (isConfirmed) signOut.mutate();
  }

  return (
    <Card>
      <ListRow
        icon={Store}
        title={t("profile.publicPage")}
        onPress={() => router.push(`/trader/${profile.id}`)}
      />
      <ListRow icon={Ban} title={t("blocking.listTitle")} onPress={() => router.push("/blocked-users")} />
      <ListRow icon={LogOut} title={t("settings.signOut.action")} trailing={null} onPress={confirmSignOut} />
      <ListRow
        icon={Trash}
        tone="danger"
        title={t("settings.deleteAccount")}
        onPress={() => router.push("/delete-account")}
      />
    </Card>
  );
}
