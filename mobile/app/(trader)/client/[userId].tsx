import { useLocalSearchParams } from "expo-router";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ClientDetails } from "@/components/clients/ClientDetails";
import { EmptyState, LoadableView, Screen } from "@/components/core";
import { TraderActions } from "@/components/traders/TraderActions";
import { useClients } from "@/hooks/clients/useClients";

export default function ClientScreen(): ReactElement {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const { data: clients, error, isComplete } = useClients();
  const client = clients?.find(({ id }) => id === userId);
  const isKnown = client !== undefined || isComplete;
  return (
    <Screen
      title={t("clients.client")}
      layout="list"
      background="canvas"
      footer={client && !client.trader.isDeleted && <TraderActions traderId={userId} />}
    >
      <LoadableView state={{ data: isKnown ? clients : undefined, error }}>
        {() =>
          client ? (
            <ClientDetails client={client} isComplete={isComplete} />
          ) : (
            <EmptyState icon={UsersRound} title={t("clients.noDeals")} hint={t("clients.empty.hint")} />
          )
        }
      </LoadableView>
    </Screen>
  );
}
