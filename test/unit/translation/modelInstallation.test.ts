import { existsSync } from "node:fs";
import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { copyModels } from "@hatchport/functions/scripts/models/copyModels";
import { installModels } from "@hatchport/functions/scripts/models/installModels";
import { MODEL_NAMES } from "@hatchport/functions/translation/bergamot/modelRoutes";
import { isModelInstalled, readModel } from "@hatchport/functions/translation/bergamot/modelStore";
import { beforeEach, describe, expect, test } from "vitest";

import { damageModel } from "../../support/translation/generatedModels";
import { startModelServer, type ModelServer } from "../../support/translation/modelServer";

let server: ModelServer;
let modelsDirectory: string;
let outputDirectory: string;

beforeEach(async () => {
  server = await startModelServer();
  const directory = await mkdtemp(path.join(tmpdir(), "hatchport-models-"));
  modelsDirectory = path.join(directory, "models");
  outputDirectory = path.join(directory, "dist");
  return async () => {
    server.stopServer();
    await rm(directory, { recursive: true });
  };
});

/** Returns the progress lines. */
async function runInstallation() {
  const lines: string[] = [];
  await installModels({
    indexUrl: server.indexUrl,
    modelsDirectory,
    reportProgress: (line) => lines.push(line),
  });
  return lines;
}

describe("download", () => {
  test("installs every model", async () => {
    await runInstallation();

    expect((await readdir(modelsDirectory)).sort()).toEqual(MODEL_NAMES.toSorted());
  });

  test("reports its progress for each model", async () => {
    const lines = await runInstallation();

    expect(lines).toHaveLength(MODEL_NAMES.length + 1);
    expect(lines[1]).toBe(`[2/${MODEL_NAMES.length}] en-es: downloading…`);
  });

  test("stores the decompressed files of the released base-memory model", async () => {
    await runInstallation();

    expect(await readModel(modelsDirectory, "en-zh")).toEqual({
      weights: Buffer.from("models/en-zh/android/model.gz"),
      shortlist: Buffer.from("models/en-zh/android/lex.gz"),
      vocabularies: [
        Buffer.from("models/en-zh/android/srcvocab.gz"),
        Buffer.from("models/en-zh/android/trgvocab.gz"),
      ],
    });
  });

  test("fetches only the damaged model on a second run", async () => {
    await runInstallation();
    await damageModel(modelsDirectory, "en-de");
    server.requestedPaths.length = 0;

    await runInstallation();

    expect(server.requestedPaths.filter((file) => file.endsWith("model.gz"))).toEqual([
      "models/en-de/android/model.gz",
    ]);
  });

  test("refuses weights whose hash differs from the index", async () => {
    server.files.set("models/en-de/android/model.gz", server.files.get("models/en-fr/android/model.gz")!);

    await expect(runInstallation()).rejects.toThrow("SHA-256 mismatch in en-de");
    expect(isModelInstalled(modelsDirectory, "en-de")).toBe(false);
  });

  test("refuses a truncated file", async () => {
    const file = "models/en-de/android/vocab.gz";
    server.files.set(file, server.files.get(file)!.subarray(0, -6));

    await expect(runInstallation()).rejects.toThrow(`${file}: unexpected end of file`);
  });

  test("names a file that the server does not have", async () => {
    server.files.delete("models/en-de/android/lex.gz");

    await expect(runInstallation()).rejects.toThrow("en-de/android/lex.gz: HTTP 404");
  });

  test("names a direction that has only unreleased models", async () => {
    server.models["pl-en"] = server.models["pl-en"].filter(({ releaseStatus }) => releaseStatus === null);

    await expect(runInstallation()).rejects.toThrow("no released model for pl-en");
  });
});

describe("packaging for a deploy", () => {
  test("copies every model into the bundle", async () => {
    await runInstallation();

    await copyModels(modelsDirectory, outputDirectory);

    for (const name of MODEL_NAMES) {
      expect(await readModel(outputDirectory, name)).toEqual(await readModel(modelsDirectory, name));
    }
  });

  test("stops without models and names the command that fetches them", async () => {
    await expect(copyModels(modelsDirectory, outputDirectory)).rejects.toThrow('Run "npm run models"');
  });

  test("stops at a damaged model and copies nothing", async () => {
    await runInstallation();
    await damageModel(modelsDirectory, "ja-en");

    await expect(copyModels(modelsDirectory, outputDirectory)).rejects.toThrow(": ja-en.");
    expect(existsSync(outputDirectory)).toBe(false);
  });
});
