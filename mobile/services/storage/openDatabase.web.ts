// A browser lets only one tab open the SQLite files. The tab that holds a Web Lock is the leader and executes
// the other tabs' statements; when it closes, the next tab takes over. Every statement of `LocalStore` is
// idempotent, so one that was unanswered during a takeover can be sent again.
import { randomUUID } from "expo-crypto";

import { openSqliteFile } from "./openSqliteFile";
import type { SqlDatabase, SqlValue } from "./sqlDatabase";

interface StatementRequest {
  type: "request";
  requestId: string;
  userId: string;
  statement: string;
  parameters: SqlValue[];
}

interface StatementResponse {
  type: "response";
  requestId: string;
  rows: unknown[];
  errorMessage?: string;
}

type TabMessage = StatementRequest | StatementResponse | { type: "leaderChanged" };

interface PendingRequest {
  request: StatementRequest;
  resolve(response: StatementResponse): void;
}

const CHANNEL_NAME = "hatchport-sqlite";
const channel = new BroadcastChannel(CHANNEL_NAME);
const pendingRequests = new Map<string, PendingRequest>();
let isLeader = false;

async function executeRequest(request: StatementRequest): Promise<StatementResponse> {
  const { requestId, userId, statement, parameters } = request;
  try {
    const file = await openSqliteFile(userId);
    return { type: "response", requestId, rows: await file.execute(statement, parameters) };
  } catch (error) {
    return { type: "response", requestId, rows: [], errorMessage: String(error) };
  }
}

function dispatchRequest({ request, resolve }: PendingRequest): void {
  if (isLeader) void executeRequest(request).then(resolve);
  else channel.postMessage(request);
}

channel.onmessage = async ({ data: message }: MessageEvent<TabMessage>) => {
  if (message.type === "request" && isLeader) channel.postMessage(await executeRequest(message));
  if (message.type === "response") pendingRequests.get(message.requestId)?.resolve(message);
  if (message.type === "leaderChanged") pendingRequests.forEach(dispatchRequest);
};

void navigator.locks.request(CHANNEL_NAME, () => {
  isLeader = true;
  channel.postMessage({ type: "leaderChanged" });
  pendingRequests.forEach(dispatchRequest);
  // This promise never settles, so the lock is held until the tab closes.
  return new Promise(() => {});
});

export async function openDatabase(userId: string): Promise<SqlDatabase> {
  return {
    async execute<Row>(statement: string, parameters: SqlValue[]): Promise<Row[]> {
      const request: StatementRequest = {
        type: "request",
        requestId: randomUUID(),
        userId,
        statement,
        parameters,
      };
      const response = await new Promise<StatementResponse>((resolve) => {
        pendingRequests.set(request.requestId, { request, resolve });
        dispatchRequest({ request, resolve });
      });
      pendingRequests.delete(request.requestId);
      if (response.errorMessage) throw new Error(response.errorMessage);
      return response.rows as Row[];
    },
  };
}
