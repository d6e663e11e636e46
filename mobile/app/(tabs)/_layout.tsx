import { Tabs } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TabScene } from "@/components/shell/TabScene";
import { TopTabBar } from "@/components/shell/TopTabBar";
import { useUnreadChatCount } from "@/hooks/chat/useConversations";
import { useWaitingDealCount } from "@/hooks/deals/useWaitingDealCount";
import { usePalette } from "@/hooks/usePalette";

export default function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const sceneStyle = { backgroundColor: usePalette().surface, paddingBottom: useSafeAreaInsets().bottom };
  const unreadChatCount = useUnreadChatCount();
  const waitingDealCount = useWaitingDealCount();
  return (
    <Tabs
      tabBar={(props) => <TopTabBar {...props} />}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false, tabBarPosition: "top", sceneStyle }}
    >
      <Tabs.Screen name="index" options={{ title: t("tabs.chats"), tabBarBadge: unreadChatCount }} />
      <Tabs.Screen name="deals" options={{ title: t("tabs.deals"), tabBarBadge: waitingDealCount }} />
      <Tabs.Screen name="inventory" options={{ title: t("tabs.inventory") }} />
      <Tabs.Screen name="live" options={{ title: t("tabs.live") }} />
    </Tabs>
  );
}
