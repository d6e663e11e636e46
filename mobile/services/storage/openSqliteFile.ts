import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

import type { SqlDatabase } from "./sqlDatabase";

/**
 * Each file is opened once in a process. On Android all handles of a file share one connection, which closes
 * as soon as any of them is garbage-collected.
 */
const databasesByUserId = new Map<string, Promise<SQLiteDatabase>>();

export async function openSqliteFile(userId: string): Promise<SqlDatabase> {
  const pendingDatabase = databasesByUserId.get(userId) ?? openDatabaseAsync(`${userId}.db`);
  databasesByUserId.set(userId, pendingDatabase);
  try {
    const database = await pendingDatabase;
    return { execute: (statement, parameters) => database.getAllAsync(statement, parameters) };
  } catch (error) {
    databasesByUserId.delete(userId);
    throw error;
  }
}
