import type { ComponentType } from "react";

import { CounterOfferSheet } from "@/components/offers/CounterOfferSheet";

import type { ActionSheetProps, FormAction } from "./actionSheetProps";

export const ACTION_SHEETS: Partial<Record<FormAction, ComponentType<ActionSheetProps>>> = {
  counterOffer: CounterOfferSheet,
  renewOffer: CounterOfferSheet,
};
