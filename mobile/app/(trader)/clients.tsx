import { router } from "expo-router";
import FileDown from "lucide-react-native/icons/file-down";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ClientList } from "@/components/clients/ClientList";
import { EmptyState, IconButton, LoadableView, Screen } from "@/components/core";
import { useClients } from "@/hooks/clients/useClients";
import { useExportDeals } from "@/hooks/clients/useExportDeals";

export default function ClientsScreen(): ReactElement {
  const { t } = useTranslation();
  const clients = useClients();
  const exportDeals = useExportDeals();
  return (
    <Screen
      title={t("clients.title")}
      layout="list"
      background="canvas"
      headerActions={
        <IconButton
          icon={FileDown}
          label={t("clients.exportDeals")}
          isDisabled={!clients.data?.length || exportDeals.isPending}
          onPress={() => exportDeals.mutate()}
        />
      }
    >
      <LoadableView state={clients}>
        {(rows) =>
          rows.length > 0 ? (
            <ClientList clients={rows} isComplete={clients.isComplete} />
          ) : (
            <EmptyState
              icon={UsersRound}
              title={t("clients.empty.title")}
              hint={t("clients.empty.hint")}
              action={{ label: t("newChat.title"), onPress: () => router.push("/new-chat") }}
            />
          )
        }
      </LoadableView>
    </Screen>
  );
}
