import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ListedItemScreen } from "@/components/inventory/details/ListedItemScreen";
import { MissingItemScreen } from "@/components/inventory/details/MissingItemScreen";
import { OwnItemScreen } from "@/components/inventory/details/OwnItemScreen";
import { useItem } from "@/hooks/inventory/useItem";
import { useItemDeletion } from "@/hooks/inventory/useItemDeletion";
import { useProfile } from "@/hooks/useAppContext";
import { navigateBack } from "@/utils/navigation";

export default function ItemScreen(): ReactElement {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const { data: item, error } = useItem(itemId);
  const profile = useProfile();
  const deletion = useItemDeletion(navigateBack);
  if (!item) return <MissingItemScreen state={{ data: deletion.isPending ? undefined : item, error }} />;
  return item.ownerId === profile.id ? (
    <OwnItemScreen item={item} deletion={deletion} />
  ) : (
    <ListedItemScreen item={item} />
  );
}
