import type { LocalStore } from "../storage/localStore";

/** The longest that a write is assumed to commit after its server timestamp was taken. */
export const COMMIT_LAG_MS = 60_000;
/** How many stored documents a new listener may read again in order to cover `COMMIT_LAG_MS`. */
const MAX_OVERLAP_SIZE = 10;

/** The `updatedAt` values above `after`, up to and including `until`. */
export interface TimeRange {
  after: number;
  until: number;
}

interface RangeSource {
  /** Once it is aborted, `reloadRange` stores nothing. */
  signal: AbortSignal;
  countRange(range: TimeRange): Promise<number>;
  /** Reads the range from the server and stores it. */
  reloadRange(range: TimeRange): Promise<void>;
}

function isEmptyRange({ after, until }: TimeRange): boolean {
  return after >= until;
}

/**
 * A write can commit after one with a later timestamp, and so appear before the start of a mirror's listener.
 * This keeps the time range in which that is possible, and finds such writes by comparing document counts.
 */
export class LateCommitTracker {
  private uncheckedRange: TimeRange = { after: 0, until: 0 };

  constructor(
    private readonly store: LocalStore,
    private readonly collectionName: string,
    private readonly source: RangeSource,
  ) {}

  async restoreRange(): Promise<void> {
    this.uncheckedRange = (await this.store.getValue(this.getStorageKey())) ?? this.uncheckedRange;
  }

  hasUncheckedRange(): boolean {
    return !isEmptyRange(this.uncheckedRange);
  }

  /**
   * Returns the `updatedAt` after which a new listener starts, up to `COMMIT_LAG_MS` before `syncedUntil`.
   * The part of that time that holds too many documents is added to the unchecked range.
   */
  async planListenerStart(syncedUntil: number): Promise<number> {
    const [row] = await this.store.executeSql<{ updatedAt: number } | undefined>(
      `SELECT data->>'updatedAt' AS updatedAt FROM documents WHERE collection = ?
       ORDER BY data->>'updatedAt' DESC LIMIT 1 OFFSET ?`,
      [this.collectionName, MAX_OVERLAP_SIZE],
    );
    const after = Math.max(syncedUntil - COMMIT_LAG_MS, this.uncheckedRange.until);
    const until = Math.min(row?.updatedAt ?? 0, syncedUntil);
    if (isEmptyRange({ after, until })) return after;
    await this.saveRange({ after: this.hasUncheckedRange() ? this.uncheckedRange.after : after, until });
    return until;
  }

  /** Finds, with one count query, the documents that entered the unchecked range so far. */
  async checkTotalCount(): Promise<void> {
    const range = this.uncheckedRange;
    if (!isEmptyRange(range) && !(await this.areCountsEqual(range))) await this.scanRange(range);
  }

  /** Finds every late write up to `until`. Call it `COMMIT_LAG_MS` after a listener started there. */
  async closeRange(until: number): Promise<void> {
    const range = { after: this.uncheckedRange.after, until: Math.min(until, this.uncheckedRange.until) };
    if (isEmptyRange(range)) return;
    await this.scanRange(range);
    await this.saveRange({ ...this.uncheckedRange, after: Math.max(range.until, this.uncheckedRange.after) });
  }

  /**
   * An update inside `range` leaves its total unchanged, so it is split at each stored timestamp. Updates only
   * move a document forward, so the newest part with a late write always has more documents on the server.
   */
  private async scanRange(range: TimeRange): Promise<void> {
    const rows = await this.store.executeSql<{ updatedAt: number }>(
      `SELECT DISTINCT data->>'updatedAt' AS updatedAt FROM documents
       WHERE collection = ? AND data->>'updatedAt' > ? AND data->>'updatedAt' < ? ORDER BY updatedAt DESC`,
      [this.collectionName, range.after, range.until],
    );
    let { until } = range;
    for (const after of [...rows.map(({ updatedAt }) => updatedAt), range.after]) {
      if (!(await this.areCountsEqual({ after, until }))) await this.source.reloadRange({ after, until });
      until = after;
    }
  }

  private async areCountsEqual(range: TimeRange): Promise<boolean> {
    const serverCount = await this.source.countRange(range);
    const [{ storedCount }] = await this.store.executeSql<{ storedCount: number }>(
      `SELECT count(*) AS storedCount FROM documents
       WHERE collection = ? AND data->>'updatedAt' > ? AND data->>'updatedAt' <= ?`,
      [this.collectionName, range.after, range.until],
    );
    return serverCount === storedCount;
  }

  private async saveRange(range: TimeRange): Promise<void> {
    if (this.source.signal.aborted) return;
    this.uncheckedRange = range;
    await this.store.setValue(this.getStorageKey(), range);
  }

  private getStorageKey(): string {
    return `mirror/${this.collectionName}/uncheckedRange`;
  }
}
