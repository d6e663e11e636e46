import { useLocalSearchParams } from "expo-router";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, LoadableView, Screen } from "@/components/core";
import { TraderActions } from "@/components/traders/TraderActions";
import { TraderProfile } from "@/components/traders/TraderProfile";
import { useTrader } from "@/hooks/account/useProfiles";
import { useProfile } from "@/hooks/useAppContext";

export default function TraderScreen(): ReactElement {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const trader = useTrader(userId);
  const isOwn = useProfile().id === userId;
  return (
    <Screen
      title={t("trader.title")}
      layout="list"
      background="canvas"
      footer={trader.data && !isOwn && <TraderActions traderId={userId} />}
    >
      <LoadableView state={trader}>
        {(profile) =>
          profile ? (
            <TraderProfile trader={profile} isOwn={isOwn} />
          ) : (
            <EmptyState
              icon={UserRoundX}
              tone="neutral"
              title={t("common.deletedUser")}
              hint={t("trader.deleted")}
            />
          )
        }
      </LoadableView>
    </Screen>
  );
}
