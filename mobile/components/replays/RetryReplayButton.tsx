import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, type ButtonProps } from "@/components/core";
import { useReplayCommand } from "@/hooks/replays/useReplay";

interface RetryReplayButtonProps extends Pick<ButtonProps, "variant" | "className"> {
  streamId: string;
}

export function RetryReplayButton({ streamId, ...buttonProps }: RetryReplayButtonProps): ReactElement {
  const { t } = useTranslation();
  const command = useReplayCommand();
  return (
    <Button
      requiresConnection
      icon={RefreshCw}
      label={t("common.retry")}
      isLoading={command.isPending}
      onPress={() => command.mutate({ type: "retry", streamId })}
      {...buttonProps}
    />
  );
}
