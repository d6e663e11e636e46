export type SqlValue = string | number | Uint8Array | null;

/** One account's SQLite database. Each statement is atomic. */
export interface SqlDatabase {
  execute<Row>(statement: string, parameters: SqlValue[]): Promise<Row[]>;
}
