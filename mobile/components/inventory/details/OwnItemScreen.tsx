import type { InventoryItem } from "@hatchport/domain";
import { router } from "expo-router";
import EyeOff from "lucide-react-native/icons/eye-off";
import Lock from "lucide-react-native/icons/lock";
import Pencil from "lucide-react-native/icons/pencil";
import Send from "lucide-react-native/icons/send";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, IconButton, Notice, Screen } from "@/components/core";
import { usePrivateNote } from "@/hooks/inventory/useItem";
import type { ItemDeletion } from "@/hooks/inventory/useItemDeletion";
import { useIsOnline } from "@/hooks/useIsOnline";

import { ShareItemsSheet } from "../bulk/ShareItemsSheet";
import { DeletionRefusalSheet } from "../DeletionRefusalSheet";
import { ItemOverview } from "./ItemOverview";
import { PendingItemPhotos } from "./PendingItemPhotos";

interface OwnItemScreenProps {
  item: InventoryItem;
  /** Owned by the route, because this screen unmounts as soon as the item is deleted. */
  deletion: ItemDeletion;
}

export function OwnItemScreen({ item, deletion }: OwnItemScreenProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: privateNote } = usePrivateNote(item.id);
  const [isSharing, setIsSharing] = useState(false);
  const stopSharing = (): void => setIsSharing(false);
  const isSold = item.status === "sold";
  return (
    <Screen
      title={item.species}
      headerActions={
        <IconButton
          icon={Trash}
          label={t("common.delete")}
          isDisabled={!isOnline || deletion.isPending}
          onPress={() => deletion.requestDeletion([item])}
        />
      }
      footer={
        <View className="flex-row gap-3">
          {!isSold && (
            <Button
              variant="outlined"
              icon={Send}
              label={t("inventory.selection.share")}
              onPress={() => setIsSharing(true)}
              className="flex-1"
            />
          )}
          <Button
            icon={Pencil}
            label={t("common.edit")}
            onPress={() => router.push(`/edit-item/${item.id}`)}
            className="flex-1"
          />
        </View>
      }
    >
      {isSold && <Notice message={t("inventory.details.soldNotice")} />}
      {!isSold && !item.listed && (
        <Notice tone="neutral" icon={EyeOff} message={t("inventory.details.unlistedNotice")} />
      )}
      <PendingItemPhotos itemId={item.id} />
      <ItemOverview item={item} />
      {privateNote ? (
        <Notice tone="warning" icon={Lock} title={t("inventory.fields.privateNote")} message={privateNote} />
      ) : null}
      {isSharing && <ShareItemsSheet items={[item]} onDone={stopSharing} onClose={stopSharing} />}
      {deletion.refusal && (
        <DeletionRefusalSheet refusal={deletion.refusal} onClose={deletion.dismissRefusal} />
      )}
    </Screen>
  );
}
