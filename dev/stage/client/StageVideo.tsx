import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { RTCView } from "react-native-webrtc";

import type { StageVideoProps } from "@/types/stageTransport";

import type { WebRtcMedia } from "./localMedia";
import { toNativeStream } from "./webrtc";

/** react-native-webrtc plays remote sound by itself, and never the user's own. */
export function StageVideo({ media }: StageVideoProps): ReactElement {
  const streamUrl = toNativeStream((media as WebRtcMedia).stream).toURL();
  return <RTCView streamURL={streamUrl} objectFit="contain" style={StyleSheet.absoluteFill} />;
}
