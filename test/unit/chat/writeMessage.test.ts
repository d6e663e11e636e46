import { getDocFromServer, setDoc } from "firebase/firestore";
import { beforeEach, expect, test, vi } from "vitest";

import { writeMessage } from "@/services/chat/writeMessage";

// The emulator cannot be made to fail a rule's read on demand.
vi.mock("firebase/firestore");

const FIRESTORE = {};
const MESSAGE = { id: "message", conversationId: "ann_bob", body: "Is she eating?" };
const REFUSAL = { code: "permission-denied" };

beforeEach(() => {
  vi.mocked(setDoc).mockReset().mockResolvedValue();
  vi.mocked(getDocFromServer).mockResolvedValue({ exists: () => false });
});

test("a message that is refused once is written again", async () => {
  vi.mocked(setDoc).mockRejectedValueOnce(REFUSAL);

  expect(await writeMessage(FIRESTORE, MESSAGE)).toBe(true);
  expect(setDoc).toHaveBeenCalledTimes(2);
});

test("a message that is refused every time is reported as not sent", async () => {
  vi.mocked(setDoc).mockRejectedValue(REFUSAL);

  expect(await writeMessage(FIRESTORE, MESSAGE)).toBe(false);
});
