import { randomUUID } from "node:crypto";

import { MAX_VIEWER_COUNT } from "@hatchport/dev/stage/protocol";
import { describe } from "vitest";

import { createSimulatedStage, SIMULATED_VIEWER_LIMIT } from "../support/stage/simulatedStage";
import { createStageDevice } from "../support/stage/stageDevice";
import { setUpWebRtcStage } from "../support/stage/webRtcStage";
import { defineStageTransportContract } from "./stageTransport";

describe("simulated stage transport", () => {
  const stage = createSimulatedStage();
  defineStageTransportContract({
    async createDevice() {
      const userId = randomUUID();
      return { ...createStageDevice(stage.createTransport(userId)), userId };
    },
    setStageUserIds: async (streamId, userIds) => stage.setStageUserIds(streamId, userIds),
    viewerLimit: SIMULATED_VIEWER_LIMIT,
  });
});

describe("WebRTC stage transport", () => {
  defineStageTransportContract({ ...setUpWebRtcStage(), viewerLimit: MAX_VIEWER_COUNT });
});
