import { AppError } from "@hatchport/domain";
import type { DecodedIdToken } from "firebase-admin/auth";
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type FunctionsErrorCode,
} from "firebase-functions/https";
import * as z from "zod";

const HTTPS_CODES: Record<string, FunctionsErrorCode> = {
  signedOut: "unauthenticated",
  invalidInput: "invalid-argument",
  forbidden: "permission-denied",
  notFound: "not-found",
  rateLimited: "resource-exhausted",
};

function parseInput<Schema extends z.ZodType>(schema: Schema, data: unknown): z.output<Schema> {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new AppError("invalidInput", `Invalid input at "${issue.path.join(".")}": ${issue.message}`);
}

export type Callable<Result = unknown> = CallableFunction<unknown, Promise<Result>>;

/** Defines a callable that requires sign-in, validates its input and passes an `AppError` to the client. */
export function defineCallable<Schema extends z.ZodType, Result>(
  schema: Schema,
  handler: (callerId: string, input: z.output<Schema>, idToken: DecodedIdToken) => Promise<Result>,
  options: CallableOptions = {},
): Callable<Result> {
  return onCall(options, async (request) => {
    try {
      if (!request.auth) throw new AppError("signedOut", "The request has no Firebase ID token");
      return await handler(request.auth.uid, parseInput(schema, request.data), request.auth.token);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      const details = { code: error.code, params: error.params };
      throw new HttpsError(HTTPS_CODES[error.code] ?? "failed-precondition", error.message, details);
    }
  });
}
