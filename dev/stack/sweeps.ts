import { sweepDealDeadlines } from "@hatchport/functions/deals/sweepDeadlines";
import { sweepStreams } from "@hatchport/functions/live";

import { createDevServerPorts } from "../functions/ports";

const SWEEPS = [
  { runSweep: sweepStreams, intervalMs: 5000 },
  { runSweep: sweepDealDeadlines, intervalMs: 60_000 },
];

/** The emulator never fires scheduled functions, so this runs their work on timers. */
export function startSweeps(): () => void {
  const ports = createDevServerPorts();
  const timers = SWEEPS.map(({ runSweep, intervalMs }) =>
    setInterval(() => runSweep(ports, Date.now()).catch(console.error), intervalMs),
  );
  return () => timers.forEach(clearInterval);
}
