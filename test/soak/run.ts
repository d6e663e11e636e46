import "../support/environment";

import { DEAL_STATUSES } from "@hatchport/domain";

import startSoakBackend from "./backend";
import { runSoak } from "./runSoak";

const LONG_SOAK = {
  traderCount: 50,
  roundCount: 25,
  sendersPerRound: 10,
  messagesPerSenderAndRound: 40,
  dealsPerRound: 20,
};

/** Runs 10,000 messages and 500 deals. The optional command-line argument is the seed. */
async function runLongSoak() {
  const seed = Number(process.argv[2] ?? 1);
  if (!Number.isInteger(seed)) throw new Error(`The seed must be an integer, not "${process.argv[2]}"`);
  const stopBackend = await startSoakBackend();
  try {
    const { messageCount, deals, faults } = await runSoak({
      ...LONG_SOAK,
      seed,
      onRoundEnd: (roundNumber) =>
        console.log(
          `Round ${roundNumber} of ${LONG_SOAK.roundCount} after ${Math.round(process.uptime())} s`,
        ),
    });
    const dealCounts = DEAL_STATUSES.map((status) => [
      status,
      deals.filter((deal) => deal.status === status).length,
    ]);
    console.log(`Seed ${seed}: verified ${messageCount} messages and ${deals.length} deals`);
    console.table({ ...Object.fromEntries(dealCounts), ...faults });
  } catch (error) {
    console.error(error);
    process.exitCode = 1;
  } finally {
    await stopBackend();
  }
}

void runLongSoak().then(() => process.exit());
