import { router } from "expo-router";
import Radio from "lucide-react-native/icons/radio";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, CardListSkeleton, EmptyState, FLOATING_BUTTON_CLEARANCE, List, LoadableView } from "@/components/core";
import { LiveListItem } from "@/components/live/LiveListItem";
import { useLiveList, type LiveListRow } from "@/hooks/live/useLiveList";

function renderRow({ item }: { item: LiveListRow }): ReactElement {
  return <LiveListItem row={item} />;
}

export default function LiveScreen(): ReactElement {
  const { t } = useTranslation();
  const rows = useLiveList();
  const goLiveAction = { icon: Radio, label: t("live.goLive"), onPress: () => router.push("/go-live") };
  return (
    <View className="flex-1">
      <LoadableView state={rows} skeleton={<CardListSkeleton />} offlineTitle={t("live.offline")}>
        {(data) => (
          <List
            data={data}
            renderItem={renderRow}
            getItemType={(row) => row.kind}
            onEndReached={rows.loadMore}
            contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}
            ListEmptyComponent={
              <EmptyState
                icon={Radio}
                title={t("live.list.emptyTitle")}
                hint={t("live.list.emptyHint")}
                action={goLiveAction}
              />
            }
          />
        )}
      </LoadableView>
      {Boolean(rows.data?.length) && (
        <Button {...goLiveAction} className="absolute bottom-gutter right-gutter h-14 px-6 shadow-lg" />
      )}
    </View>
  );
}
