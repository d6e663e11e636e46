import type { InventoryItem } from "@hatchport/domain";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LoadableView, Notice } from "@/components/core";
import { useItem } from "@/hooks/inventory/useItem";

interface ListedItemLoaderProps {
  itemId: string;
  title: string;
  onLoad(item: InventoryItem): void;
}

/** Loads the item behind a listing card, which carries neither its owner nor its current price and stock. */
export function ListedItemLoader({ itemId, title, onLoad }: ListedItemLoaderProps): ReactElement {
  const { t } = useTranslation();
  const item = useItem(itemId);
  useEffect(() => {
    if (item.data) onLoad(item.data);
  }, [item.data, onLoad]);
  return (
    <LoadableView state={item}>
      {(data) => data === null && <Notice tone="warning" message={t("errors.itemUnavailable", { title })} />}
    </LoadableView>
  );
}
