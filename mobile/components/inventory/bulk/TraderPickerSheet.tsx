import { getCountryName } from "@hatchport/domain";
import UserRoundSearch from "lucide-react-native/icons/user-round-search";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Avatar,
  EmptyState,
  List,
  ListRow,
  LoadableView,
  NoMatches,
  SearchField,
  Sheet,
  StatusPill,
} from "@/components/core";
import { useRecipients, type Recipient } from "@/hooks/inventory/useRecipients";
import { useLanguage } from "@/hooks/useLanguage";

interface TraderPickerSheetProps {
  title: string;
  isDisabled?: boolean;
  onPick(recipient: Recipient): void;
  onClose(): void;
  /** A notice above the list, or a sheet that opens on top of this one. */
  children?: ReactNode;
}

/** Chooses one of the user's chat partners, or any trader by name. */
export function TraderPickerSheet({
  title,
  isDisabled,
  onPick,
  onClose,
  children,
}: TraderPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [searchText, setSearchText] = useState("");
  const recipients = useRecipients(searchText);
  const prompt = (
    <EmptyState icon={UserRoundSearch} title={t("newChat.promptTitle")} hint={t("newChat.promptHint")} />
  );
  return (
    <Sheet isOpen layout="list" title={title} onClose={onClose}>
      <SearchField
        label={t("newChat.search")}
        value={searchText}
        onChange={setSearchText}
        className="mx-gutter mb-2"
      />
      {children}
      <LoadableView state={recipients}>
        {(rows) => (
          <List
            data={rows}
            onEndReached={recipients.loadMore}
            ListEmptyComponent={searchText ? NoMatches : prompt}
            renderItem={({ item: recipient }) => (
              <View className="px-1">
                <ListRow
                  leading={<Avatar trader={recipient} />}
                  title={recipient.displayName}
                  hint={getCountryName(recipient.country, language)}
                  trailing={
                    recipient.hasChat ? undefined : <StatusPill tone="info" label={t("newChat.title")} />
                  }
                  isDisabled={isDisabled}
                  onPress={() => onPick(recipient)}
                />
              </View>
            )}
          />
        )}
      </LoadableView>
    </Sheet>
  );
}
