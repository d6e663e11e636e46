import { AppError } from "@hatchport/domain";
import type { Auth } from "firebase/auth";

/** How an adapter, in the app or in the functions, reaches the dev server. */
export interface DevServerConnection {
  baseUrl: string;
  /** Returns the user's ID token in the app, and the server secret in the functions. */
  getToken(): Promise<string>;
}

export function createUserConnection(baseUrl: string, auth: Auth): DevServerConnection {
  return {
    baseUrl,
    async getToken() {
      await auth.authStateReady();
      if (!auth.currentUser) throw new AppError("signedOut", "auth.currentUser is null");
      return auth.currentUser.getIdToken();
    },
  };
}

type RequestOptions = Omit<RequestInit, "headers"> & { headers?: Record<string, string> };

/** Sends an authenticated request, and throws the server's `AppError` on a refusal. */
export async function requestDevServer(
  connection: DevServerConnection,
  path: string,
  options: RequestOptions = {},
): Promise<Response> {
  const headers = { ...options.headers, authorization: `Bearer ${await connection.getToken()}` };
  const response = await fetch(connection.baseUrl + path, { ...options, headers });
  if (response.ok) return response;
  if (!response.headers.get("content-type")?.includes("json")) {
    throw new Error(`The dev server answered ${path} with status ${response.status}`);
  }
  const { code, message, params } = await response.json();
  throw new AppError(code, message, params);
}
