import { createHash } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { gzipSync } from "node:zlib";

import { MODEL_NAMES } from "@hatchport/functions/translation/bergamot/modelRoutes";

export type ModelServer = Awaited<ReturnType<typeof startModelServer>>;

/** Serves an index in the shape of Mozilla's `models.json` on loopback. Each file holds its own path. */
export async function startModelServer() {
  const files = new Map<string, Buffer>();
  const requestedPaths: string[] = [];

  function addFile(path: string) {
    files.set(path, gzipSync(path));
    return { path };
  }

  function createEntry(modelName: string, architecture: string, releaseStatus: string | null, run: string) {
    const [sourceLanguage, targetLanguage] = modelName.split("-");
    const prefix = `models/${modelName}/${run}`;
    const { path } = addFile(`${prefix}/model.gz`);
    const uncompressedHash = createHash("sha256").update(path).digest("hex");
    const vocabularies =
      targetLanguage === "zh"
        ? { srcVocab: addFile(`${prefix}/srcvocab.gz`), trgVocab: addFile(`${prefix}/trgvocab.gz`) }
        : { vocab: addFile(`${prefix}/vocab.gz`) };
    return {
      architecture,
      releaseStatus,
      sourceLanguage,
      targetLanguage,
      files: {
        model: { path, uncompressedSize: path.length, uncompressedHash },
        lexicalShortlist: addFile(`${prefix}/lex.gz`),
        ...vocabularies,
      },
    };
  }

  const models = Object.fromEntries(
    MODEL_NAMES.map((name) => [
      name,
      [
        createEntry(name, "base-memory", null, "experiment"),
        createEntry(name, "base", "Release Desktop", "desktop"),
        createEntry(name, "base-memory", "Release Android", "android"),
      ],
    ]),
  );

  const server = createServer((request, response) => {
    const path = request.url!.slice(1);
    requestedPaths.push(path);
    const body = path === "db/models.json" ? JSON.stringify({ baseUrl, models }) : files.get(path);
    response.writeHead(body ? 200 : 404).end(body);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    indexUrl: `${baseUrl}/db/models.json`,
    models,
    files,
    requestedPaths,
    stopServer: () => server.close(),
  };
}
