import {
  documentId,
  getCountFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type Query,
  type QueryConstraint,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
} from "firebase/firestore";

import type { Session } from "../session";
import type { LocalCollection } from "../storage/localStore";
import { retryWithBackoff, waitForDelay } from "./backoff";
import { COMMIT_LAG_MS, LateCommitTracker, type TimeRange } from "./lateCommits";
import { decodeSnapshot, listenToSnapshots, type Unsubscribe } from "./listen";

const FIRST_PAGE_SIZE = 40;
const BACKFILL_PAGE_SIZE = 400;
const MAX_LISTENER_SIZE = 50;
/** Lets the first page render before older pages compete for the thread. */
const BACKFILL_DELAY_MS = 750;

export interface MirroredDocument {
  id: string;
  updatedAt: number;
}

/** A query that is copied whole into SQLite. Each write must set `updatedAt`, and nothing is hard-deleted. */
export interface MirroredCollection<Document extends MirroredDocument> extends LocalCollection<Document> {
  createQuery(session: Session): Query;
}

export interface MirrorStatus {
  /** `partial` means that the newest documents are stored and older ones are still loading. */
  phase: "empty" | "partial" | "complete";
  error?: Error;
}

interface MirrorProgress {
  phase: MirrorStatus["phase"];
  /** The largest `updatedAt` that is stored. */
  syncedUntil: number;
  /** The oldest stored document, while the phase is `partial`. */
  backfillCursor?: MirroredDocument;
}

function isCommitted(snapshot: QueryDocumentSnapshot): boolean {
  return !snapshot.metadata.hasPendingWrites;
}

/** Keeps one collection in step with Firestore, reading only what changed since the previous run. */
export class Mirror<Document extends MirroredDocument> {
  private progress: MirrorProgress = { phase: "empty", syncedUntil: 0 };
  /** The `updatedAt` of each document that this run has stored. */
  private readonly storedVersions = new Map<string, number>();
  private readonly lifetime = new AbortController();
  private readonly lateCommits: LateCommitTracker;
  private closingTimer: ReturnType<typeof setTimeout> | undefined;
  private stopListening: Unsubscribe | undefined;

  constructor(
    private readonly session: Session,
    private readonly collection: MirroredCollection<Document>,
  ) {
    this.lateCommits = new LateCommitTracker(session.store, collection.name, {
      signal: this.lifetime.signal,
      countRange: async (range) => (await getCountFromServer(this.buildRangeQuery(range))).data().count,
      reloadRange: async (range) => {
        await this.storeSnapshot(await getDocsFromServer(this.buildRangeQuery(range)));
      },
    });
  }

  start(): Unsubscribe {
    void this.synchronize();
    return () => {
      this.lifetime.abort();
      clearTimeout(this.closingTimer);
      this.stopListening?.();
    };
  }

  private async synchronize(): Promise<void> {
    await this.runWithRetry(() => this.restoreProgress());
    if (this.progress.phase === "empty") await this.runWithRetry(() => this.loadOlderPage(FIRST_PAGE_SIZE));
    await this.startListener();
    await waitForDelay(BACKFILL_DELAY_MS);
    while (this.progress.phase === "partial" && !this.lifetime.signal.aborted) {
      await this.runWithRetry(() => this.loadOlderPage(BACKFILL_PAGE_SIZE));
    }
    await this.runWithRetry(() => this.lateCommits.checkTotalCount());
  }

  private startListener(): Promise<void> {
    return this.runWithRetry(async () => {
      const listenerStart = await this.lateCommits.planListenerStart(this.progress.syncedUntil);
      if (this.lifetime.signal.aborted) return;
      await this.listenToChanges(listenerStart);
      this.scheduleRangeClosing(listenerStart);
    });
  }

  /** A range that is not closed now stays stored, and the timer of the next listener closes it. */
  private scheduleRangeClosing(listenerStart: number): void {
    clearTimeout(this.closingTimer);
    if (this.lifetime.signal.aborted || !this.lateCommits.hasUncheckedRange()) return;
    this.closingTimer = setTimeout(() => {
      if (this.progress.phase !== "complete") return;
      void this.runWithRetry(() => this.lateCommits.closeRange(listenerStart));
    }, COMMIT_LAG_MS);
  }

  /** Resolves once the first snapshot is stored. Snapshots are stored strictly in order. */
  private listenToChanges(after: number): Promise<void> {
    const changes = this.buildQuery(where("updatedAt", ">", Timestamp.fromMillis(after)));
    let lastWrite = Promise.resolve();
    return new Promise((resolve) => {
      this.stopListening = listenToSnapshots(changes, {
        next: (snapshot) => {
          lastWrite = lastWrite
            .then(() => this.runWithRetry(() => this.storeChanges(snapshot)))
            .then(resolve);
          if (snapshot.docs.filter(isCommitted).length <= MAX_LISTENER_SIZE) return;
          // A listener holds every document changed since it began, so a large one is replaced by a small one.
          this.stopListening?.();
          void lastWrite.then(() => this.startListener());
        },
        error: (error) => this.publishStatus(error),
      });
    });
  }

  private async storeChanges(snapshot: QuerySnapshot): Promise<void> {
    const [newest] = await this.storeSnapshot(snapshot);
    if (newest)
      await this.saveProgress({ syncedUntil: Math.max(newest.updatedAt, this.progress.syncedUntil) });
    else this.publishStatus();
  }

  private async loadOlderPage(pageSize: number): Promise<void> {
    const { backfillCursor: cursor } = this.progress;
    const position = cursor ? [startAfter(Timestamp.fromMillis(cursor.updatedAt), cursor.id)] : [];
    const page = await getDocsFromServer(this.buildQuery(...position, limit(pageSize)));
    const [newest] = await this.storeSnapshot(page);
    const syncedUntil = Math.max(newest?.updatedAt ?? 0, this.progress.syncedUntil);
    if (page.size < pageSize) return this.saveProgress({ phase: "complete", syncedUntil });
    const { id, updatedAt } = decodeSnapshot<Document>(page.docs[pageSize - 1]);
    return this.saveProgress({ phase: "partial", syncedUntil, backfillCursor: { id, updatedAt } });
  }

  /** Stores and returns, newest first, the committed documents that are newer than their stored version. */
  private async storeSnapshot({ docs }: QuerySnapshot): Promise<Document[]> {
    if (this.lifetime.signal.aborted) return [];
    const documents = docs
      .filter(isCommitted)
      .filter(
        (snapshot) => snapshot.get("updatedAt").toMillis() > (this.storedVersions.get(snapshot.id) ?? 0),
      )
      .map(decodeSnapshot<Document>);
    for (const { id, updatedAt } of documents) this.storedVersions.set(id, updatedAt);
    try {
      await this.session.store.putDocuments(this.collection, documents);
    } catch (error) {
      for (const { id } of documents) this.storedVersions.delete(id);
      throw error;
    }
    return documents;
  }

  private buildQuery(...constraints: QueryConstraint[]): Query {
    const newestFirst = [orderBy("updatedAt", "desc"), orderBy(documentId(), "desc")];
    return query(this.collection.createQuery(this.session), ...newestFirst, ...constraints);
  }

  private buildRangeQuery({ after, until }: TimeRange): Query {
    return this.buildQuery(
      where("updatedAt", ">", Timestamp.fromMillis(after)),
      where("updatedAt", "<=", Timestamp.fromMillis(until)),
    );
  }

  private async restoreProgress(): Promise<void> {
    await this.lateCommits.restoreRange();
    this.progress = (await this.session.store.getValue(`mirror/${this.collection.name}`)) ?? this.progress;
    this.publishStatus();
  }

  private async saveProgress(changes: Partial<MirrorProgress>): Promise<void> {
    if (this.lifetime.signal.aborted) return;
    this.progress = { ...this.progress, ...changes };
    await this.session.store.setValue(`mirror/${this.collection.name}`, this.progress);
    this.publishStatus();
  }

  private publishStatus(error?: Error): void {
    const { name } = this.collection;
    const { phase } = this.progress;
    const current = this.session.mirrorStatuses.getState()[name];
    if (current?.phase === phase && current.error === error) return;
    this.session.mirrorStatuses.setState({ [name]: { phase, error } });
  }

  private runWithRetry(operation: () => Promise<void>): Promise<void> {
    return retryWithBackoff(operation, this.lifetime.signal, (error) => this.publishStatus(error));
  }
}
