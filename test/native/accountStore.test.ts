import { afterEach, beforeEach, expect, jest, test } from "@jest/globals";
import { deleteApp } from "firebase/app";
import { signOut } from "firebase/auth";
import { disableNetwork } from "firebase/firestore";

import { accountStore, monitorAccount, PROFILE_TIMEOUT_MS } from "@/services/account/accountStore";
import * as profileService from "@/services/account/profileService";
import type { FirebaseClient } from "@/services/firebase/firebaseClient";
import { LocalStore } from "@/services/storage/localStore";

import { filesByUri } from "./mocks/expoFileSystem";
import { launchFirebase, signInAs } from "./support/firebase";
import { USER } from "./support/fixtures";

jest.mock("expo-file-system", () => jest.requireActual("./mocks/expoFileSystem"));

let firebase: FirebaseClient;
let profileObserver;
let stopMonitor: () => void;

const getStatus = () => accountStore.getState().status;

async function startMonitor() {
  stopMonitor = monitorAccount({ firebase, speechRecognizer: { start: () => jest.fn() } });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.spyOn(profileService, "getProfileSource").mockReturnValue({
    key: "profile",
    listen(_session, observer) {
      profileObserver = observer;
      return () => {};
    },
  });
  firebase = await launchFirebase();
  await disableNetwork(firebase.firestore);
  await signInAs(firebase.auth, USER.id);
});

afterEach(async () => {
  stopMonitor();
  await deleteApp(firebase.auth.app);
});

test("a profile read that times out is reported", async () => {
  await startMonitor();
  await jest.advanceTimersByTimeAsync(PROFILE_TIMEOUT_MS);
  expect(getStatus()).toBe("profileUnavailable");
});

test("a profile read that fails is reported until a later one succeeds", async () => {
  await startMonitor();
  profileObserver.error(new Error("unavailable"));
  expect(getStatus()).toBe("profileUnavailable");
  profileObserver.next(USER);
  expect(getStatus()).toBe("ready");
});

test("a loaded profile outlasts a listener error and the timeout", async () => {
  await startMonitor();
  profileObserver.next(USER);
  profileObserver.error(new Error("unavailable"));
  await jest.advanceTimersByTimeAsync(PROFILE_TIMEOUT_MS);
  expect(getStatus()).toBe("ready");
});

test("stopping the monitor clears a failure, so that a retry starts afresh", async () => {
  jest.spyOn(LocalStore, "open").mockRejectedValueOnce(new Error("disk I/O error"));
  await startMonitor();
  expect(getStatus()).toBe("failed");
  stopMonitor();
  expect(getStatus()).toBe("loading");
});

test("signing out removes picked and exported files, and keeps the app's assets", async () => {
  const names = [
    "DocumentPicker/proof.pdf",
    "ImagePicker/photo.jpg",
    "ImageManipulator/photo.jpg",
    "hatchport-deal-1.pdf",
    "ExponentAsset-font.ttf",
  ];
  for (const name of names) filesByUri.set(`file:///cache/${name}`, "");
  await startMonitor();
  profileObserver.next(USER);

  await signOut(firebase.auth);
  await jest.advanceTimersByTimeAsync(0);

  expect([...filesByUri.keys()]).toEqual(["file:///cache/ExponentAsset-font.ttf"]);
});
