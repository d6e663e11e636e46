import { router } from "expo-router";
import Handshake from "lucide-react-native/icons/handshake";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/core";

/** `hasDeals` distinguishes a filter that matches nothing from an account without deals. */
export function DealsEmptyState({ hasDeals }: { hasDeals: boolean }): ReactElement {
  const { t } = useTranslation();
  if (hasDeals) {
    return (
      <EmptyState
        icon={Handshake}
        tone="neutral"
        title={t("deals.list.emptyFilterTitle")}
        hint={t("deals.list.emptyFilterHint")}
      />
    );
  }
  return (
    <EmptyState
      icon={Handshake}
      title={t("deals.list.emptyTitle")}
      hint={t("deals.list.emptyHint")}
      action={{ label: t("deals.list.emptyAction"), onPress: () => router.navigate("/") }}
    />
  );
}
