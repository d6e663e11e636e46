import { beforeEach, expect, test } from "@jest/globals";
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { router } from "expo-router";

import { showToast } from "@/hooks/useOverlays";

import { renderApp, settleApp } from "./support/renderApp";

function findToastInSheet() {
  return within(screen.UNSAFE_getByProps({ visible: true, "aria-label": "Edit profile" })).queryByTestId(
    "toast",
    { includeHiddenElements: true },
  );
}

beforeEach(async () => {
  await renderApp("/settings");
  fireEvent.press(screen.getByRole("button", { name: /Edit profile/ }));
  act(() => router.push("/new-chat"));
  await settleApp();
  act(() => showToast({ message: "Saved" }));
});

test("a toast is shown outside the sheet of a covered screen", () => {
  expect(screen.queryByTestId("toast")).not.toBeNull();
  expect(findToastInSheet()).toBeNull();
});

test("a toast is shown in the sheet once its screen is focused again", async () => {
  act(() => router.back());
  await settleApp();
  expect(findToastInSheet()).not.toBeNull();
});
