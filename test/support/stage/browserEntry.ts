import { createDevStageTransport } from "@hatchport/dev/stage/client";

import { createStageDevice, type StageDevice } from "./stageDevice";

declare global {
  interface Window {
    createWebRtcDevice(baseUrl: string, idToken: string): StageDevice;
    stageSockets: WebSocket[];
    peerConnections: RTCPeerConnection[];
  }
}

window.stageSockets = [];
window.WebSocket = class extends WebSocket {
  constructor(url: string | URL) {
    super(url);
    window.stageSockets.push(this);
  }
};

window.peerConnections = [];
window.RTCPeerConnection = class extends RTCPeerConnection {
  constructor(configuration?: RTCConfiguration) {
    super(configuration);
    window.peerConnections.push(this);
  }
};

window.createWebRtcDevice = (baseUrl, idToken) =>
  createStageDevice(createDevStageTransport({ baseUrl, getToken: async () => idToken }));
