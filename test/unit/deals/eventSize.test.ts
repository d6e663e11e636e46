import { DEAL_LIMITS } from "@hatchport/domain";
import { expect, test } from "vitest";

import { buildLine } from "../../support/dealCommands";
import { DealLog } from "../../support/dealLogs";

/** Eventarc delivers no larger event to a trigger. Firestore's own limit is twice as high. */
const MAX_EVENT_BYTES = 512_000;
/** No UTF-16 code unit takes more than the three UTF-8 bytes of this one. */
const WIDE_CHARACTER = "蛇";

test("the event of an offer with every text at its limit fits an Eventarc event", () => {
  const line = buildLine({ description: WIDE_CHARACTER.repeat(DEAL_LIMITS.descriptionLength) });
  const longText = WIDE_CHARACTER.repeat(DEAL_LIMITS.longTextLength);

  const { events } = new DealLog({
    lines: Array(DEAL_LIMITS.lineCount).fill(line),
    note: longText,
    shippingTerms: longText,
  });

  expect(Buffer.byteLength(JSON.stringify(events[0]))).toBeLessThan(MAX_EVENT_BYTES);
});
