import path from "node:path";

import { afterEach, jest } from "@jest/globals";
import type { Stream } from "@hatchport/domain";
import { getNetworkStateAsync } from "expo-network";
import { act, cleanup, renderRouter } from "expo-router/testing-library";
import { deleteApp, getApps } from "firebase/app";
import { signOut } from "firebase/auth";
import { disableNetwork } from "firebase/firestore";

import { AppRoot } from "@/components/shell/AppRoot";
import * as streamService from "@/services/live/streamService";
import { writeLastUserId } from "@/services/storage/lastUser";
import type { LiveSource } from "@/services/sync/liveSource";
import type { MediaStore } from "@/types/mediaStore";
import type { AppPorts } from "@/types/ports";

import { createSimulatedStage } from "../../support/stage/simulatedStage";
import { launchFirebase, signInAs } from "./firebase";
import { USER } from "./fixtures";
import { storeAccountData } from "./storedAccount";

export const ROUTES_DIRECTORY = path.join(__dirname, "../../../mobile/app");

const SETTLE_STEP_MS = 100;
const SETTLE_STEP_COUNT = 10;

const MEDIA_STORE: MediaStore = {
  get: async () => ({ uri: "file:///photo.jpg", mime: "image/jpeg" }),
  put: jest.fn<MediaStore["put"]>(),
  remove: jest.fn<MediaStore["remove"]>(),
};

export interface AppOptions {
  account?: "signedOut" | "needsProfile" | "ready";
  /** What the device reports. Firestore never has a connection. */
  isOnline?: boolean;
  /** Streams are not stored on the device, so these take the place of Firestore's answer. */
  streams?: Stream[];
}

let streamSpies: { mockRestore(): void }[] = [];

function createFixedSource<Value>(key: string, value: Value): LiveSource<Value> {
  return {
    key,
    listen(_session, observer) {
      observer.next(value);
      return () => {};
    },
  };
}

function provideStreams(streams: Stream[]) {
  streamSpies = [
    jest
      .spyOn(streamService, "getStreamSource")
      .mockImplementation((id) => createFixedSource(id, streams.find((stream) => stream.id === id) ?? null)),
    jest.spyOn(streamService, "getStreamListSource").mockImplementation((state) =>
      createFixedSource(
        state,
        streams.filter((stream) => stream.state === state),
      ),
    ),
  ];
}

/** Advances the fake clock in steps, since each render can start further queries. */
export async function settleApp() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step++)
    await act(() => jest.advanceTimersByTimeAsync(SETTLE_STEP_MS));
}

/** Launches the whole app at `initialUrl`, on the data of `fixtures.ts`. */
export async function renderApp(
  initialUrl: string,
  { account = "ready", isOnline = false, streams }: AppOptions = {},
) {
  const firebase = await launchFirebase();
  await disableNetwork(firebase.firestore);
  await (account === "signedOut" ? signOut(firebase.auth) : signInAs(firebase.auth, USER.id));
  writeLastUserId(firebase.auth.currentUser?.uid ?? null);
  await storeAccountData({ hasProfile: account !== "needsProfile" });
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: isOnline });
  if (streams) provideStreams(streams);

  const ports: AppPorts = {
    firebase,
    mediaStore: MEDIA_STORE,
    stageTransport: createSimulatedStage().createTransport(USER.id),
    speechRecognizer: { start: () => jest.fn() },
  };
  const view = renderRouter(ROUTES_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => <AppRoot createPorts={() => ports}>{children}</AppRoot>,
  });
  await settleApp();
  return view;
}

afterEach(async () => {
  cleanup();
  streamSpies.forEach((spy) => spy.mockRestore());
  await Promise.all(getApps().map(deleteApp));
});
