import { afterEach, expect, test } from "@jest/globals";
import { deleteApp, getApp } from "firebase/app";
import { signOut } from "firebase/auth";

import { launchFirebase, signInAs } from "./support/firebase";

async function relaunchFirebase() {
  await deleteApp(getApp());
  return launchFirebase();
}

afterEach(() => deleteApp(getApp()));

test("the user is still signed in after a relaunch without a connection", async () => {
  await signInAs((await launchFirebase()).auth, "maya");
  expect((await relaunchFirebase()).auth.currentUser?.uid).toBe("maya");
});

test("a user who signed out is still signed out after a relaunch", async () => {
  const { auth } = await launchFirebase();
  await signInAs(auth, "maya");
  await signOut(auth);
  expect((await relaunchFirebase()).auth.currentUser).toBeNull();
});
