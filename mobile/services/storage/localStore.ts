import { normalizeSearchText } from "@hatchport/domain";

import type { SqlDatabase, SqlValue } from "./sqlDatabase";

const SCHEMA_STATEMENTS = [
  `CREATE TABLE IF NOT EXISTS documents (
     collection TEXT NOT NULL, id TEXT NOT NULL, sort_key REAL NOT NULL, search_text TEXT NOT NULL,
     data TEXT NOT NULL, PRIMARY KEY (collection, id))`,
  "CREATE INDEX IF NOT EXISTS documents_by_sort_key ON documents (collection, sort_key, id)",
  "CREATE INDEX IF NOT EXISTS documents_by_update ON documents (collection, data->>'updatedAt')",
  // These three cover the queries that visit a whole collection after each change, so that they read no row.
  `CREATE INDEX IF NOT EXISTS deal_summaries ON documents (
     collection, data->>'status', data->>'waitingOnIds', data->>'archivedByIds', data->>'eventCount',
     data->>'$.refund.state', sort_key, id) WHERE collection = 'deals'`,
  `CREATE INDEX IF NOT EXISTS conversation_summaries ON documents (
     collection, id, data->>'receivedCounts', data->>'$.memberIds[0]', data->>'$.memberIds[1]')
     WHERE collection = 'conversations'`,
  `CREATE INDEX IF NOT EXISTS item_summaries ON documents (collection, data->>'species', data->>'isDeleted')
     WHERE collection = 'inventory'`,
  "CREATE TABLE IF NOT EXISTS key_values (key TEXT PRIMARY KEY, data TEXT NOT NULL)",
  "CREATE TABLE IF NOT EXISTS blobs (key TEXT PRIMARY KEY, bytes BLOB NOT NULL)",
];

/** Describes one kind of JSON document in the `documents` table. */
export interface LocalCollection<Document> {
  name: string;
  /** The indexed default order, largest first. */
  getSortKey(document: Document): number;
  getSearchText?(document: Document, userId: string): string;
}

export interface ListOptions {
  /** A SQL expression for each row's JSON, to add fields to `data`. */
  select?: string;
  /** A SQL condition on `data`, such as `data->>'status' = ?`. Values go in `parameters`. */
  where?: string;
  parameters?: SqlValue[];
  /** Typed text. Each of its words must occur in the document's search text. */
  searchText?: string;
  orderBy?: string;
  limit?: number;
}

/** One account's data on this device. Statements run in the order in which they were requested. */
export class LocalStore {
  private readonly listeners = new Set<(collectionName: string) => void>();
  private lastStatement: Promise<unknown> = Promise.resolve();

  private constructor(
    private readonly database: SqlDatabase,
    private readonly userId: string,
  ) {}

  static async open(database: SqlDatabase, userId: string): Promise<LocalStore> {
    for (const statement of SCHEMA_STATEMENTS) await database.execute(statement, []);
    return new LocalStore(database, userId);
  }

  executeSql<Row>(statement: string, parameters: SqlValue[] = []): Promise<Row[]> {
    const rows = this.lastStatement.then(() => this.database.execute<Row>(statement, parameters));
    // The caller receives the failure; later statements still run.
    this.lastStatement = rows.catch(() => {});
    return rows;
  }

  async listDocuments<Document, Row = Document>(
    collection: LocalCollection<Document>,
    {
      select = "data",
      where = "TRUE",
      parameters = [],
      searchText = "",
      orderBy = "sort_key DESC, id DESC",
      limit = -1,
    }: ListOptions = {},
  ): Promise<NoInfer<Row>[]> {
    const words = normalizeSearchText(searchText).split(" ").filter(Boolean);
    // The words are tested first, so that a row without them is never parsed as JSON.
    const wordConditions = " AND instr(search_text, ?) > 0".repeat(words.length);
    const rows = await this.executeSql<{ json: string }>(
      `SELECT ${select} AS json FROM documents WHERE collection = ?${wordConditions} AND (${where}) ORDER BY ${orderBy} LIMIT ?`,
      [collection.name, ...words, ...parameters, limit],
    );
    return rows.map((row) => JSON.parse(row.json));
  }

  /** Returns those of `ids` that are stored, in no particular order. */
  async getDocuments<Document>(collection: LocalCollection<Document>, ids: string[]): Promise<Document[]> {
    const where = "id IN (SELECT value FROM json_each(?))";
    return this.listDocuments(collection, { where, parameters: [JSON.stringify(ids)], orderBy: "id" });
  }

  async getDocument<Document>(collection: LocalCollection<Document>, id: string): Promise<Document | null> {
    const [document] = await this.getDocuments(collection, [id]);
    return document ?? null;
  }

  async putDocuments<Document extends { id: string }>(
    collection: LocalCollection<Document>,
    documents: Document[],
  ): Promise<void> {
    if (documents.length === 0) return;
    const rows = documents.map((document) => ({
      id: document.id,
      sortKey: collection.getSortKey(document),
      searchText: normalizeSearchText(collection.getSearchText?.(document, this.userId) ?? ""),
      document,
    }));
    await this.executeSql(
      `INSERT OR REPLACE INTO documents
       SELECT ?, value->>'id', value->>'sortKey', value->>'searchText', value->'document' FROM json_each(?)`,
      [collection.name, JSON.stringify(rows)],
    );
    this.emitChange(collection.name);
  }

  async removeDocuments<Document>(collection: LocalCollection<Document>, ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    await this.executeSql(
      "DELETE FROM documents WHERE collection = ? AND id IN (SELECT value FROM json_each(?))",
      [collection.name, JSON.stringify(ids)],
    );
    this.emitChange(collection.name);
  }

  /** Makes `documents` the whole content of `collection`. */
  async replaceDocuments<Document extends { id: string }>(
    collection: LocalCollection<Document>,
    documents: Document[],
  ): Promise<void> {
    const removal = this.executeSql(
      "DELETE FROM documents WHERE collection = ? AND id NOT IN (SELECT value FROM json_each(?))",
      [collection.name, JSON.stringify(documents.map((document) => document.id))],
    );
    await Promise.all([removal, this.putDocuments(collection, documents)]);
    this.emitChange(collection.name);
  }

  async getValue<Value>(key: string): Promise<Value | undefined> {
    const [row] = await this.executeSql<{ data: string }>("SELECT data FROM key_values WHERE key = ?", [key]);
    return row && JSON.parse(row.data);
  }

  async setValue(key: string, value: unknown): Promise<void> {
    await this.executeSql("INSERT OR REPLACE INTO key_values VALUES (?, ?)", [key, JSON.stringify(value)]);
  }

  async getBlob(key: string): Promise<Uint8Array | undefined> {
    const [row] = await this.executeSql<{ bytes: Uint8Array }>("SELECT bytes FROM blobs WHERE key = ?", [
      key,
    ]);
    return row?.bytes;
  }

  async setBlob(key: string, bytes: Uint8Array): Promise<void> {
    await this.executeSql("INSERT OR REPLACE INTO blobs VALUES (?, ?)", [key, bytes]);
  }

  async removeBlobs(keys: string[]): Promise<void> {
    await this.executeSql("DELETE FROM blobs WHERE key IN (SELECT value FROM json_each(?))", [
      JSON.stringify(keys),
    ]);
  }

  /** Erases everything that this account stored on the device. */
  async eraseAll(): Promise<void> {
    for (const statement of [
      "DELETE FROM documents",
      "DELETE FROM key_values",
      "DELETE FROM blobs",
      "VACUUM",
    ]) {
      await this.executeSql(statement);
    }
  }

  /** Calls `listener` after each write to a collection. Returns the function that unsubscribes. */
  subscribe(listener: (collectionName: string) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private emitChange(collectionName: string): void {
    for (const listener of this.listeners) listener(collectionName);
  }
}
