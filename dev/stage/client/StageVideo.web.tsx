import { useEffect, useRef, type CSSProperties, type ReactElement } from "react";

import type { StageVideoProps } from "@/types/stageTransport";

import type { WebRtcMedia } from "./localMedia";

const VIDEO_STYLE: CSSProperties = {
  position: "absolute",
  inset: 0,
  width: "100%",
  height: "100%",
  objectFit: "contain",
};

export function StageVideo({ media, isLocal }: StageVideoProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const { stream } = media as WebRtcMedia;

  useEffect(() => {
    const video = videoRef.current!;
    const controller = new AbortController();
    video.srcObject = stream;
    // A browser refuses to play sound on a page that the user has not touched, such as after a reload.
    video.muted = isLocal || !navigator.userActivation.hasBeenActive;
    document.addEventListener("click", () => (video.muted = isLocal), {
      capture: true,
      signal: controller.signal,
    });
    return () => controller.abort();
  }, [stream, isLocal]);

  return <video ref={videoRef} autoPlay playsInline aria-hidden style={VIDEO_STYLE} />;
}
