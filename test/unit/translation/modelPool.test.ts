import path from "node:path";

import { ModelPool } from "@hatchport/functions/translation/bergamot/modelPool";
import { afterEach, beforeEach, expect, test, vi } from "vitest";

const TIMEOUT_MS = 20_000;
let pool: ModelPool;

beforeEach(() => {
  pool = new ModelPool({
    workerFile: path.join(__dirname, "../../support/translation/scriptedWorker.mjs"),
    modelsDirectory: "unused",
    maxLoadedModels: 2,
    timeoutMs: TIMEOUT_MS,
  });
});

afterEach(async () => {
  vi.useRealTimers();
  await pool.unloadModels();
});

async function getThreadId(modelName: string) {
  const [, threadId] = await pool.translateHtml(modelName, ["text"]);
  return threadId;
}

test("a model stays loaded between requests", async () => {
  expect(await getThreadId("en-de")).toBe(await getThreadId("en-de"));
});

test("a model beyond the limit evicts only the least recently used one", async () => {
  const germanThreadId = await getThreadId("en-de");
  const spanishThreadId = await getThreadId("en-es");
  await getThreadId("en-de");

  await getThreadId("en-fr");

  expect(await getThreadId("en-de")).toBe(germanThreadId);
  expect(await getThreadId("en-es")).not.toBe(spanishThreadId);
});

test("concurrent requests for more models than the limit each get their own answer", async () => {
  const modelNames = ["en-de", "en-es", "en-de", "en-fr", "en-it", "en-fr", "en-ja"];
  const texts = modelNames.map((_name, index) => `text ${index}`);

  const answers = await Promise.all(
    modelNames.map((name, index) => pool.translateHtml(name, [texts[index]])),
  );

  expect(answers.map(([text]) => text)).toEqual(texts);
});

test("a crash fails only the request that caused it", async () => {
  const results = await Promise.allSettled(
    ["before", "crash", "after"].map((text) => pool.translateHtml("en-de", [text])),
  );

  expect(results.map(({ status }) => status)).toEqual(["fulfilled", "rejected", "fulfilled"]);
});

test("a thread that hangs is replaced after the timeout", async () => {
  const initialThreadId = await getThreadId("en-de");
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  const rejection = expect(pool.translateHtml("en-de", ["hang"])).rejects.toThrow("Timed out");

  await vi.advanceTimersByTimeAsync(TIMEOUT_MS);
  await rejection;

  expect(await getThreadId("en-de")).not.toBe(initialThreadId);
});

test("a request that waited longer than the timeout is dropped", async () => {
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout", "Date"] });
  const results = Promise.allSettled(["hang", "text"].map((text) => pool.translateHtml("en-de", [text])));
  await vi.advanceTimersByTimeAsync(1);

  vi.advanceTimersByTime(TIMEOUT_MS);

  const [, queuedResult] = await results;
  expect(queuedResult).toMatchObject({ reason: { message: expect.stringContaining("waited over") } });
});
