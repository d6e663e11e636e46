import { getItemTitle, type ItemFields } from "@hatchport/domain";
import { useTranslation } from "react-i18next";

import { useMoneyFormat } from "../useMoneyFormat";

interface ItemTexts {
  title: string;
  price: string;
  /** The group size and the number of units. It is empty for a single animal. */
  stock: string;
}

export function useItemTexts(item: ItemFields): ItemTexts {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormat();
  const stockParts = [
    item.groupSize && t("inventory.groupOf", { size: item.groupSize }),
    item.quantity > 1 && `×${item.quantity}`,
  ];
  return {
    title: getItemTitle(item),
    price: item.priceMinor > 0 ? formatMoney(item.priceMinor, item.currency) : t("inventory.noPrice"),
    stock: stockParts.filter(Boolean).join(" "),
  };
}
