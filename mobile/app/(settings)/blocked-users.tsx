import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState, List, LoadableView, Screen } from "@/components/core";
import { BlockedUserRow } from "@/components/settings/BlockedUserRow";
import { useBlocks } from "@/hooks/chat/useBlocks";

export default function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation();
  const blocks = useBlocks();
  return (
    <Screen title={t("blocking.listTitle")} layout="list">
      <LoadableView state={blocks}>
        {(rows) => (
          <List
            data={rows}
            renderItem={({ item }) => (
              <View className="px-1">
                <BlockedUserRow userId={item.id} />
              </View>
            )}
            ListEmptyComponent={
              <EmptyState
                icon={ShieldCheck}
                title={t("blocking.emptyTitle")}
                hint={t("blocking.emptyHint")}
              />
            }
          />
        )}
      </LoadableView>
    </Screen>
  );
}
