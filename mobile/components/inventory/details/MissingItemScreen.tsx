import EyeOff from "lucide-react-native/icons/eye-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MissingScreen, Skeleton } from "@/components/core";
import type { Loadable } from "@/types/loadable";

function ItemSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="gap-4 p-gutter">
        <View className="aspect-[5/4] rounded-card bg-line" />
        <View className="h-6 w-3/5 rounded-full bg-line" />
        <View className="h-32 rounded-input bg-line" />
      </View>
    </Skeleton>
  );
}

/** Stands in for an item that is loading, unreachable, deleted or unlisted. */
export function MissingItemScreen({ state }: { state: Loadable<null> }): ReactElement {
  const { t } = useTranslation();
  const notFound = {
    icon: EyeOff,
    title: t("inventory.details.missingTitle"),
    hint: t("inventory.details.missingHint"),
  };
  return (
    <MissingScreen
      screenTitle={t("inventory.details.title")}
      state={state}
      skeleton={<ItemSkeleton />}
      notFound={notFound}
    />
  );
}
