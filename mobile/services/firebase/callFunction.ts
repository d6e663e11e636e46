import { AppError, type ErrorParams } from "@hatchport/domain";
import { httpsCallable, type FunctionsError } from "firebase/functions";

import type { Session } from "../session";

const DEFAULT_TIMEOUT_MS = 60_000;

/** Calls a Cloud Function. A refusal is thrown as the server's `AppError`; anything else as `unreachable`. */
export async function callFunction<Result>(
  session: Session,
  name: string,
  input: object,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Result> {
  // The callable protocol would encode an undefined field as null, which an optional schema field rejects.
  const payload: unknown = JSON.parse(JSON.stringify(input));
  try {
    const callable = httpsCallable<unknown, Result>(session.functions, name, { timeout: timeoutMs });
    return (await callable(payload)).data;
  } catch (error) {
    const { message, details } = error as FunctionsError;
    const refusal = details as { code: string; params: ErrorParams } | undefined;
    throw new AppError(refusal?.code ?? "unreachable", `${name} failed: ${message}`, refusal?.params);
  }
}
