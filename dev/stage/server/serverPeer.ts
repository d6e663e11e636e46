import { RTCPeerConnection, useOPUS as createOpusCodec, useVP8 as createVp8Codec } from "werift";

import { LOOPBACK_HOST } from "../../stack/settings";

/** Creates a peer connection that listens on `host` and contacts nobody by itself. */
export function createServerPeer(host: string): RTCPeerConnection {
  return new RTCPeerConnection({
    // With an empty `iceServers` werift still queries a public STUN server. An ICE-lite agent only answers.
    iceLite: true,
    iceServers: [],
    iceUseIpv4: host !== LOOPBACK_HOST,
    iceUseIpv6: false,
    iceAdditionalHostAddresses: [LOOPBACK_HOST],
    iceInterfaceAddresses: { udp4: host },
    bundlePolicy: "max-bundle",
    // No orientation header extension is negotiated, so a phone rotates its frames before it encodes them.
    codecs: { audio: [createOpusCodec()], video: [createVp8Codec()] },
  });
}

/** Returns the SDP answer. The offer's candidates are dropped, since werift resolves `.local` ones by multicast. */
export async function answerOffer(peer: RTCPeerConnection, offerSdp: string): Promise<string> {
  await peer.setRemoteDescription({ type: "offer", sdp: offerSdp.replace(/^a=candidate:.*\r?\n?/gm, "") });
  await peer.setLocalDescription(await peer.createAnswer());
  return peer.localDescription!.sdp;
}
