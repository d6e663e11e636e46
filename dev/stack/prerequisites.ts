import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";

/** A start-up problem that the developer can fix. It is printed as one line, without a stack trace. */
export class StartupError extends Error {}

const REQUIRED_PROGRAMS = [
  { command: "java", versionFlag: "-version", advice: "Install Java 17 or newer." },
  { command: "firebase", versionFlag: "--version", advice: "Run: npm install --global firebase-tools@14" },
  { command: "ffmpeg", versionFlag: "-version", advice: "Install ffmpeg 5 or newer." },
];

export function assertProgramsInstalled(): void {
  for (const { command, versionFlag, advice } of REQUIRED_PROGRAMS) {
    if (spawnSync(command, [versionFlag], { stdio: "ignore" }).status !== 0) {
      throw new StartupError(`"${command}" was not found on PATH. ${advice}`);
    }
  }
}

export async function assertPortFree(name: string, port: number, host: string): Promise<void> {
  const server = createServer().listen(port, host);
  try {
    await once(server, "listening");
  } catch {
    throw new StartupError(
      `Port ${port} (${name}) is in use. Stop that process, or set HATCHPORT_PORT_OFFSET=10 to move every port.`,
    );
  }
  await once(server.close(), "close");
}
