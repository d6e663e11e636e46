import { router } from "expo-router";
import Compass from "lucide-react-native/icons/compass";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, Screen } from "@/components/core";

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title="Hatchport">
      <EmptyState
        icon={Compass}
        title={t("shell.notFound.title")}
        hint={t("shell.notFound.hint")}
        action={{ label: t("shell.notFound.action"), onPress: () => router.replace("/") }}
      />
    </Screen>
  );
}
