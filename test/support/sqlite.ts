import sqlite from "node-sqlite3-wasm";

import type { SqlDatabase } from "@/services/storage/sqlDatabase";

/** A real SQLite database in memory, in place of the device's file. */
export function createMemoryDatabase(): SqlDatabase {
  const database = new sqlite.Database();
  return { execute: async (statement, parameters) => database.all(statement, parameters) as never };
}
