import { openDatabaseAsync } from "expo-sqlite";

import type { SqlDatabase } from "./sqlDatabase";

export async function openSqliteFile(userId: string): Promise<SqlDatabase> {
  const database = await openDatabaseAsync(`${userId}.db`);
  return { execute: (statement, parameters) => database.getAllAsync(statement, parameters) };
}
