import { getStreamRole, type Stream } from "@hatchport/domain";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useSession } from "../useAppContext";
import { requestConfirmation } from "../useOverlays";
import { useStreamCommand } from "./useStreams";

/**
 * Asks before a host ends the stream or a guest leaves the stage, also for Android's back button and the
 * iOS swipe. The returned function does the same without leaving the screen.
 */
export function useStageExit(stream: Stream): () => Promise<boolean> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const role = getStreamRole(stream, useSession().userId);
  const command = useStreamCommand(stream.id);

  async function confirmExit(): Promise<boolean> {
    const type = role === "host" ? "end" : "leaveStage";
    const isConfirmed = await requestConfirmation({
      title: t(`live.exit.${type}.title`),
      message: t(`live.exit.${type}.message`),
      confirmLabel: t(`live.exit.${type}.confirm`),
    });
    if (isConfirmed) command.mutate({ type });
    return isConfirmed;
  }

  // The screen closes even if the command fails: the server's timeouts then have the same effect.
  usePreventRemove(role !== "viewer", async ({ data }) => {
    if (await confirmExit()) navigation.dispatch(data.action);
  });

  return confirmExit;
}
