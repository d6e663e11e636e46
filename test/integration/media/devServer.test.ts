import { requestDevServer } from "@hatchport/dev/server/client";
import { getItemPhotoPath, MAX_FILE_BYTES } from "@hatchport/domain";
import { beforeAll, expect, test } from "vitest";

import { createClient, type Client } from "../../support/clients";
import { createPdf, PROGRAM } from "../../support/sampleFiles";

let client: Client;
let requestPath: string;

beforeAll(async () => {
  client = await createClient();
  requestPath = `/media/${encodeURIComponent(getItemPhotoPath(client.userId, "photo"))}`;
});

test.each(["GET", "PUT", "DELETE"])("%s requires a valid ID token", async (method) => {
  const connection = { ...client.connection, getToken: async () => "not-a-token" };

  await expect(requestDevServer(connection, requestPath, { method })).rejects.toMatchObject({
    code: "signedOut",
  });
});

test.each([
  ["a program", PROGRAM, "unsupportedFileType"],
  ["an empty body", Buffer.alloc(0), "unsupportedFileType"],
  ["a file over 10 MB", createPdf(MAX_FILE_BYTES + 1), "fileTooLarge"],
])("the server itself refuses %s", async (_description, bytes, code) => {
  const request = requestDevServer(client.connection, requestPath, {
    method: "PUT",
    body: new Uint8Array(bytes),
  });

  await expect(request).rejects.toMatchObject({ code });
});
