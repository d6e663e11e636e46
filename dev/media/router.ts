import {
  AppError,
  MAX_FILE_BYTES,
  parseMediaUrl,
  toMediaUrl,
  validateMediaFile,
  type MediaLocation,
} from "@hatchport/domain";
import { raw, Router, type ErrorRequestHandler, type Request } from "express";

import { authenticateUser } from "../server/authentication";
import { canReadFile, canRemoveFile, canWriteFile } from "./access";
import { readStoredFile, removeStoredFile, writeStoredFile } from "./fileStorage";

async function authorizeRequest(
  request: Request,
  isAllowed: (userId: string, location: MediaLocation) => Promise<boolean>,
): Promise<{ userId: string; path: string }> {
  const userId = await authenticateUser(request);
  const path = String(request.params.path);
  const location = parseMediaUrl(toMediaUrl(path));
  if (!location) throw new AppError("invalidInput", `path=${path} is not a media path`);
  if (!(await isAllowed(userId, location))) {
    throw new AppError("forbidden", `userId=${userId} cannot ${request.method} path=${path}`);
  }
  return { userId, path };
}

const translateSizeError: ErrorRequestHandler = (error, _request, _response, next) => {
  const isTooLarge = error.type === "entity.too.large";
  next(isTooLarge ? new AppError("fileTooLarge", `The body exceeds ${MAX_FILE_BYTES} bytes`) : error);
};

/** Keeps every uploaded file, so that a browser or the other party's device can get it. */
export function createMediaRouter(): Router {
  return Router()
    .put("/:path", raw({ type: () => true, limit: MAX_FILE_BYTES }), async (request, response) => {
      const { userId, path } = await authorizeRequest(request, canWriteFile);
      const bytes: Uint8Array = request.body ?? new Uint8Array();
      validateMediaFile(bytes);
      await writeStoredFile({ path, uploaderId: userId, bytes });
      response.sendStatus(204);
    })
    .get("/:path", async (request, response) => {
      const { path } = await authorizeRequest(request, canReadFile);
      const file = await readStoredFile(path);
      if (!file) throw new AppError("notFound", `No file at path=${path}`);
      response.set("cache-control", "no-store").type(validateMediaFile(file.bytes)).end(file.bytes);
    })
    .delete("/:path", async (request, response) => {
      const { path } = await authorizeRequest(request, canRemoveFile);
      await removeStoredFile(path);
      response.sendStatus(204);
    })
    .use(translateSizeError);
}
