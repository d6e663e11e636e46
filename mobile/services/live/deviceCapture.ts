import { AppError } from "@hatchport/domain";
import { requestRecordingPermissionsAsync } from "expo-audio";

import type { LocalStageMedia, StageTransport } from "@/types/stageTransport";

/** Device-only. It asks for the microphone first, so that a refusal can name the missing permission. */
export async function captureDeviceMedia(transport: StageTransport): Promise<LocalStageMedia> {
  const { granted } = await requestRecordingPermissionsAsync();
  if (!granted) throw new AppError("microphoneDenied", "The microphone permission is not granted");
  return transport.captureMedia();
}
