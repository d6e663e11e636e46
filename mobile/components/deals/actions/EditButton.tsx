import type { DealAction } from "@hatchport/domain";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/core";
import { useDealContext, type DealActionTarget } from "@/hooks/deals/useDealContext";
import { useIsOnline } from "@/hooks/useIsOnline";

interface EditButtonProps {
  action: DealAction;
  target?: DealActionTarget;
  /** Names what is edited, for screen readers. */
  subject: string;
  className?: string;
}

/** A pencil that starts `action`. It renders nothing unless the user can take that action now. */
export function EditButton({ action, target, subject, className }: EditButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { availableActions, startAction } = useDealContext();
  if (!availableActions.includes(action)) return null;
  return (
    <IconButton
      icon={Pencil}
      color="secondary"
      label={`${t("common.edit")}: ${subject}`}
      isDisabled={!isOnline}
      onPress={() => startAction(action, target)}
      className={className}
    />
  );
}
