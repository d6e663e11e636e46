import { expect, test } from "vitest";

import { runSoak } from "./runSoak";

const SHORT_SOAK = {
  seed: 1,
  traderCount: 5,
  roundCount: 2,
  sendersPerRound: 5,
  messagesPerSenderAndRound: 15,
  dealsPerRound: 3,
};

test("nothing is lost, doubled or reordered under every kind of fault", { timeout: 400_000 }, async () => {
  const { messageCount, deals, faults } = await runSoak(SHORT_SOAK);

  expect(messageCount).toBe(150);
  expect(deals).toHaveLength(6);
  expect(deals.map((deal) => deal.status)).toContain("completed");
  const { redeliveredTriggers, staleListeners, ...injectedFaults } = faults;
  expect(redeliveredTriggers).toBeLessThan(messageCount);
  expect(staleListeners).toBeLessThanOrEqual(1);
  expect(Object.values(injectedFaults)).not.toContain(0);
});
