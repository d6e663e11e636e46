import { createDevServerPorts } from "@hatchport/dev/functions/ports";
import { createFunctions } from "@hatchport/functions/createFunctions";
import { beforeAll, describe, expect, test } from "vitest";

import { callFunction } from "@/services/firebase/callFunction";

import { createClient, type Client } from "../support/clients";

const CALLABLE_NAMES = Object.entries<any>(createFunctions(createDevServerPorts()))
  .filter(([, definition]) => definition.__endpoint.callableTrigger)
  .map(([name]) => name);

const OVERSIZED_ID = "x".repeat(100_000);
const ID_FIELDS = ["otherUserId", "conversationId", "dealId", "streamId", "clientId", "itemId"];

let signedIn: Client;
let signedOut: Client;

beforeAll(async () => {
  [signedIn, signedOut] = await Promise.all([createClient(), createClient()]);
  await signedOut.auth.signOut();
});

describe.each(CALLABLE_NAMES)("%s", (name) => {
  test("refuses a signed-out caller", async () => {
    await expect(callFunction(signedOut, name, {})).rejects.toMatchObject({ code: "signedOut" });
  });

  test("refuses malformed input", async () => {
    await expect(callFunction(signedIn, name, [42])).rejects.toMatchObject({ code: "invalidInput" });
  });

  test("refuses oversized input", async () => {
    const input = {
      ...Object.fromEntries(ID_FIELDS.map((field) => [field, OVERSIZED_ID])),
      itemIds: [OVERSIZED_ID],
    };

    await expect(callFunction(signedIn, name, input)).rejects.toMatchObject({ code: "invalidInput" });
  });
});

test("an id that Firestore reserves is refused as invalid input", async () => {
  const call = callFunction(signedIn, "openConversation", { otherUserId: "__name__" });

  await expect(call).rejects.toMatchObject({ code: "invalidInput" });
});
