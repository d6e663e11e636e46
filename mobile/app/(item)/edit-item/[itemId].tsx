import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { MissingItemScreen } from "@/components/inventory/details/MissingItemScreen";
import { ItemEditorScreen } from "@/components/inventory/editor/ItemEditorScreen";
import { useItem, usePrivateNote } from "@/hooks/inventory/useItem";
import { useProfile } from "@/hooks/useAppContext";

export default function EditItemScreen(): ReactElement {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const { data: item, error } = useItem(itemId);
  const { data: privateNote, error: noteError } = usePrivateNote(itemId);
  const profile = useProfile();
  if (!item) return <MissingItemScreen state={{ data: item, error }} />;
  if (item.ownerId !== profile.id) return <Redirect href={`/item/${itemId}`} />;
  if (privateNote === undefined) return <MissingItemScreen state={{ data: undefined, error: noteError }} />;
  return <ItemEditorScreen current={{ item, privateNote }} />;
}
