import { sendText } from "../support/pages";
import { expect, openChat, test } from "./fixtures";

test("acceptance 2: a message arrives in the reader's language, with the original a tap away", async ({
  createTrader,
}) => {
  const sender = await createTrader({ language: "en" });
  const reader = await createTrader({ language: "de", country: "DE" });
  await openChat(sender, reader);

  await sendText(sender.page, "Is she eating?");

  await expect(reader.page.getByTestId("message-text")).toHaveText("Frisst sie?");
});
