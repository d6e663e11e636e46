import { FUNCTIONS_CONNECTION } from "@hatchport/dev/functions/ports";
import { createDevNotifier } from "@hatchport/dev/notifications/notifier";
import { createDevNotificationSender } from "@hatchport/dev/notifications/sender";
import { describe, expect, onTestFinished, test } from "vitest";

import { createClient } from "../support/clients";

/** A new adapter passes this suite by adding a row. */
const ADAPTERS = [
  {
    name: "dev",
    sender: createDevNotificationSender(FUNCTIONS_CONNECTION),
    createNotifier: (client) => createDevNotifier(client.connection),
  },
];

describe.each(ADAPTERS)("the $name notifier", ({ sender, createNotifier }) => {
  /** Resolves once a probe notification has shown that the subscription is active. */
  async function subscribeNewUser() {
    const client = await createClient();
    const received = [];
    onTestFinished(createNotifier(client).subscribe((notification) => received.push(notification)));
    await expect
      .poll(() => sender.send(client.userId, "probe", "", "/").then(() => received.length))
      .toBeGreaterThan(0);
    return { userId: client.userId, getReceived: () => received.filter(({ title }) => title !== "probe") };
  }

  test("returns a token", async () => {
    expect(await createNotifier(await createClient()).register()).toMatch(/\S/);
  });

  test("delivers a notification to its addressee only", async () => {
    const [addressee, otherUser] = await Promise.all([subscribeNewUser(), subscribeNewUser()]);

    await sender.send(addressee.userId, "Ana", "Hola", "/chat/a_b");
    await sender.send(otherUser.userId, "Later", "", "/");

    await expect.poll(addressee.getReceived).toEqual([{ title: "Ana", body: "Hola", route: "/chat/a_b" }]);
    await expect.poll(otherUser.getReceived).toMatchObject([{ title: "Later" }]);
  });
});

test("the dev server accepts notifications only from the functions", async () => {
  const client = await createClient();

  const request = createDevNotificationSender(client.connection).send(client.userId, "Title", "Body", "/");

  await expect(request).rejects.toMatchObject({ code: "forbidden" });
});
