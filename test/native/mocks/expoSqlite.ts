import { jest } from "@jest/globals";
import sqlite, { type BindValues } from "node-sqlite3-wasm";

/** The calls of expo-sqlite that the app and expo-sqlite's own key-value store make, on real SQLite. */
function createDatabase() {
  const database = new sqlite.Database();
  const operations = {
    exec: (statement: string) => database.exec(statement),
    run: (statement: string, ...values: unknown[]) => database.run(statement, values.flat() as BindValues),
    getAll: (statement: string, ...values: unknown[]) => database.all(statement, values.flat() as BindValues),
    getFirst: (statement: string, ...values: unknown[]) =>
      database.get(statement, values.flat() as BindValues),
    withTransaction: (runTask: () => unknown) => runTask(),
  };
  return Object.fromEntries(
    Object.entries(operations).flatMap(([name, operation]) => [
      [`${name}Sync`, operation],
      [`${name}Async`, async (...parameters: unknown[]) => Reflect.apply(operation, undefined, parameters)],
    ]),
  );
}

/** As a file would, a database outlasts the connection that opened it. */
const databases = new Map<string, ReturnType<typeof createDatabase>>();

function getDatabase(name: string) {
  if (!databases.has(name)) databases.set(name, createDatabase());
  return databases.get(name);
}

export const openDatabaseSync = jest.fn(getDatabase);

export const openDatabaseAsync = jest.fn(async (name: string) => getDatabase(name));
