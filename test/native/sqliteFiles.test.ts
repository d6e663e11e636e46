import { beforeEach, expect, jest, test } from "@jest/globals";
import { deleteApp } from "firebase/app";

import { readLastUserId } from "@/services/storage/lastUser";
import { openDatabase } from "@/services/storage/openDatabase";

import { openDatabaseAsync, openDatabaseSync } from "./mocks/expoSqlite";
import { launchFirebase } from "./support/firebase";

beforeEach(() => {
  jest.clearAllMocks();
});

test("Auth never opens the key-value file asynchronously, where a read of the last user could race it", async () => {
  const { auth } = await launchFirebase();
  readLastUserId();
  await deleteApp(auth.app);

  expect(openDatabaseAsync).not.toHaveBeenCalled();
  expect(openDatabaseSync).toHaveBeenCalledTimes(1);
});

test("signing in again reuses the handle of the account's file", async () => {
  await openDatabase("maya");
  await openDatabase("jonas");
  await openDatabase("maya");

  expect(openDatabaseAsync.mock.calls).toEqual([["maya.db"], ["jonas.db"]]);
});

test("a file that failed to open is opened on the next attempt", async () => {
  openDatabaseAsync.mockRejectedValueOnce(new Error("disk I/O error"));
  await expect(openDatabase("lucia")).rejects.toThrow("disk I/O error");

  const database = await openDatabase("lucia");

  expect(await database.execute("SELECT 1 AS value", [])).toEqual([{ value: 1 }]);
});
