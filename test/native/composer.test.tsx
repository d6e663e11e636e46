import { beforeEach, expect, test } from "@jest/globals";
import { fireEvent, screen } from "@testing-library/react-native";

import { CONVERSATION_ID } from "./support/fixtures";
import { renderApp, settleApp } from "./support/renderApp";

const DRAFT = "She ate on Monday";

beforeEach(async () => {
  await renderApp(`/chat/${CONVERSATION_ID}`);
  fireEvent.changeText(screen.getByTestId("composer"), DRAFT);
});

test("the Return key does not send", async () => {
  fireEvent(screen.getByTestId("composer"), "keyPress", { nativeEvent: { key: "Enter" } });
  fireEvent(screen.getByTestId("composer"), "submitEditing");
  await settleApp();
  expect(screen.getByTestId("composer").props).toMatchObject({ multiline: true, value: DRAFT });
});

test("the send button moves the draft into the chat", async () => {
  fireEvent.press(screen.getByRole("button", { name: "Send" }));
  await settleApp();
  expect(screen.queryByText(DRAFT)).not.toBeNull();
  expect(screen.getByTestId("composer").props.value).toBe("");
});
