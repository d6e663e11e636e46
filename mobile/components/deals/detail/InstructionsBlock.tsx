import { clsx } from "clsx";
import Copy from "lucide-react-native/icons/copy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton, Text } from "@/components/core";
import { useDealContext } from "@/hooks/deals/useDealContext";
import { useCopyText } from "@/hooks/useCopyText";

import { ActionButton } from "../actions/ActionButton";
import { EditButton } from "../actions/EditButton";
import { LabeledText } from "../LabeledText";

const EDIT_ACTIONS = {
  paymentInstructions: "setPaymentInstructions",
  deliveryDetails: "setDeliveryDetails",
} as const;

export type InstructionsField = keyof typeof EDIT_ACTIONS;

/** Where to pay or where to ship. A changed text is highlighted and shown with the one it replaced. */
export function InstructionsBlock({ field }: { field: InstructionsField }): ReactElement {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { deal, availableActions } = useDealContext();
  const editAction = EDIT_ACTIONS[field];
  const title = t(`deals.${field}.title`);
  const instructions = deal[field];
  if (!instructions) {
    if (!availableActions.includes(editAction))
      return <LabeledText label={title} text={t(`deals.${field}.missing`)} />;
    const isNextStep = field === "paymentInstructions" && deal.proofCount === 0;
    return <ActionButton action={editAction} variant={isNextStep ? "filled" : "outlined"} />;
  }
  const { text, previousText } = instructions;
  return (
    <View className={clsx("rounded-input pb-3 pl-3", previousText ? "bg-warning-fill" : "bg-field")}>
      <View className="flex-row items-center">
        <Text variant="label" color={previousText ? "warning" : "secondary"} className="flex-1">
          {previousText ? t(`dealEvents.${field}Changed`) : title}
        </Text>
        <EditButton action={editAction} subject={title} />
        <IconButton
          icon={Copy}
          color="accent"
          label={`${t("common.copy")}: ${title}`}
          onPress={() => copyText(text)}
        />
      </View>
      <Text selectable variant="detail" className="pr-3">
        {text}
      </Text>
      {previousText ? (
        <View className="mt-2 pr-3">
          <Text variant="label" color="warning">
            {t("dealFields.previous")}
          </Text>
          <Text variant="caption" color="secondary" className="line-through">
            {previousText}
          </Text>
        </View>
      ) : null}
    </View>
  );
}
