import { useLocalSearchParams } from "expo-router";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MissingScreen, Screen } from "@/components/core";
import { TraderActions } from "@/components/traders/TraderActions";
import { TraderProfile } from "@/components/traders/TraderProfile";
import { TraderSkeleton } from "@/components/traders/TraderSkeleton";
import { useTrader } from "@/hooks/account/useProfiles";
import { useProfile } from "@/hooks/useAppContext";

export default function TraderScreen(): ReactElement {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const trader = useTrader(userId);
  const isOwn = useProfile().id === userId;
  if (!trader.data) {
    const notFound = { icon: UserRoundX, title: t("common.deletedUser"), hint: t("trader.deleted") };
    return (
      <MissingScreen
        skeleton={<TraderSkeleton />}
        screenTitle={t("trader.title")}
        state={trader}
        notFound={notFound}
      />
    );
  }
  return (
    <Screen
      title={t("trader.title")}
      layout="list"
      background="canvas"
      footer={!isOwn && <TraderActions traderId={userId} />}
    >
      <TraderProfile trader={trader.data} isOwn={isOwn} />
    </Screen>
  );
}
