import EyeOff from "lucide-react-native/icons/eye-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState, LoadableView, Screen, Skeleton } from "@/components/core";
import type { Loadable } from "@/types/loadable";

function ItemSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="gap-4">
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
  return (
    <Screen title={t("inventory.details.title")}>
      <LoadableView state={state} skeleton={<ItemSkeleton />}>
        {() => (
          <EmptyState
            icon={EyeOff}
            tone="neutral"
            title={t("inventory.details.missingTitle")}
            hint={t("inventory.details.missingHint")}
          />
        )}
      </LoadableView>
    </Screen>
  );
}
