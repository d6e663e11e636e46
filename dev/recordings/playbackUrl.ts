import { requestDevServer, type DevServerConnection } from "../server/client";

/** Returns an expiring link to a replay or its poster, on the address by which this device reaches the server. */
export async function getPlaybackUrl(server: DevServerConnection, storedUrl: string): Promise<string> {
  const response = await requestDevServer(server, `/recordings/link?url=${encodeURIComponent(storedUrl)}`);
  const { path } = await response.json();
  return server.baseUrl + path;
}
