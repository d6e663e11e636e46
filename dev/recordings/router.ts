import { createHmac } from "node:crypto";

import { AppError, documentIdSchema } from "@hatchport/domain";
import { findStream } from "@hatchport/functions/live/references";
import { Router } from "express";

import { authenticateUser } from "../server/authentication";
import { readServerSecret } from "../stack/settings";
import { RECORDINGS_DIRECTORY, toStorePath } from "./recordingFiles";

const LINK_LIFETIME_MS = 12 * 60 * 60 * 1000;

function signLink(storePath: string, expiresAt: number): string {
  return createHmac("sha256", readServerSecret()).update(`${expiresAt}:${storePath}`).digest("base64url");
}

/** Only a ready replay and its poster are served, never the recordings that they were made from. */
async function assertPublished(recordingUrl: string): Promise<void> {
  const { data: streamId } = documentIdSchema.safeParse(toStorePath(recordingUrl).split("/")[0]);
  const stream = streamId ? await findStream(streamId) : undefined;
  if (
    stream?.replay?.state !== "ready" ||
    ![stream.replayUrl, stream.replay.posterUrl].includes(recordingUrl)
  ) {
    throw new AppError("notFound", `url=${recordingUrl} is not the file or poster of a ready replay`);
  }
}

/** A browser's player cannot send an ID token, so a signed-in user exchanges theirs for an expiring link. */
export function createRecordingRouter(): Router {
  return Router()
    .get("/link", async (request, response) => {
      await authenticateUser(request);
      const recordingUrl = String(request.query.url);
      await assertPublished(recordingUrl);
      const storePath = toStorePath(recordingUrl);
      const expiresAt = Date.now() + LINK_LIFETIME_MS;
      const query = `expiresAt=${expiresAt}&signature=${signLink(storePath, expiresAt)}`;
      response
        .set("cache-control", "no-store")
        .json({ path: `${request.baseUrl}/files/${storePath}?${query}` });
    })
    .get("/files/*segments", (request, response) => {
      const storePath = request.params.segments.join("/");
      const expiresAt = Number(request.query.expiresAt);
      if (request.query.signature !== signLink(storePath, expiresAt) || expiresAt < Date.now()) {
        throw new AppError("forbidden", `The link to ${storePath} is unsigned or has expired`);
      }
      response.sendFile(storePath, { root: RECORDINGS_DIRECTORY });
    });
}
