import type { Stream } from "@hatchport/domain";
import { router, useNavigation } from "expo-router";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/core";
import type { ColorName } from "@/constants/tokens";
import { useReplayCommand } from "@/hooks/replays/useReplay";
import { useSession } from "@/hooks/useAppContext";
import { requestConfirmation, showToast } from "@/hooks/useOverlays";
import { getErrorText } from "@/utils/errorText";

/** Renders nothing for anyone but the host. */
export function DeleteReplayButton({
  stream,
  color,
}: {
  stream: Stream;
  color: ColorName;
}): ReactElement | null {
  const { t } = useTranslation();
  const { userId } = useSession();
  const navigation = useNavigation();
  const command = useReplayCommand({ hasInlineError: true });
  if (stream.hostId !== userId) return null;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("replay.delete.title"),
      message: t("replay.delete.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
      icon: Trash,
    });
    if (!isConfirmed) return;
    try {
      // The deletion unmounts this button, after which the callbacks of `mutate` would not run.
      await command.mutateAsync({ type: "delete", streamId: stream.id });
      showToast({ message: t("replay.delete.done") });
      if (navigation.isFocused()) router.dismissTo("/live");
    } catch (error) {
      showToast({ message: getErrorText(error, t), isError: true });
    }
  }

  return (
    <IconButton
      icon={Trash}
      label={t("replay.delete.action")}
      color={color}
      isDisabled={command.isPending}
      onPress={confirmDeletion}
    />
  );
}
