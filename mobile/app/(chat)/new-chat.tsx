import UserRoundSearch from "lucide-react-native/icons/user-round-search";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TraderResultRow } from "@/components/chat/TraderResultRow";
import { EmptyState, List, LoadableView, NoMatches, Screen, SearchField } from "@/components/core";
import { useTraderSearch } from "@/hooks/account/useProfiles";

export default function NewChatScreen(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const traders = useTraderSearch(searchText);
  return (
    <Screen title={t("newChat.title")} layout="list">
      <SearchField
        autoFocus
        label={t("newChat.search")}
        value={searchText}
        onChange={setSearchText}
        className="mx-gutter my-3"
      />
      {searchText.trim() === "" ? (
        <EmptyState icon={UserRoundSearch} title={t("newChat.promptTitle")} hint={t("newChat.promptHint")} />
      ) : (
        <LoadableView state={traders} offlineTitle={t("newChat.offline")}>
          {(rows) => (
            <List
              data={rows}
              renderItem={({ item }) => <TraderResultRow trader={item} />}
              ListEmptyComponent={NoMatches}
            />
          )}
        </LoadableView>
      )}
    </Screen>
  );
}
