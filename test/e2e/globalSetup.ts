import { startTestBackend } from "../support/backend";
import { startWebApp } from "../support/webApp";

export default async function startStack() {
  const [stopBackend, stopWebApp] = await Promise.all([startTestBackend(), startWebApp()]);
  return async () => {
    stopWebApp();
    await stopBackend();
  };
}
