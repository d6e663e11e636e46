import { afterEach, beforeEach, expect, test } from "@jest/globals";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Modal } from "react-native";

import { useOverlays } from "@/hooks/useOverlays";

import { renderApp, settleApp } from "./support/renderApp";

function countPresentedModals() {
  return screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible !== false).length;
}

beforeEach(async () => {
  await renderApp("/settings");
  fireEvent.press(screen.getByRole("button", { name: /Edit profile/ }));
  fireEvent.changeText(screen.getByLabelText("Display name"), "Maya C.");
  await settleApp();
  fireEvent.press(screen.getByRole("button", { name: "Close" }));
  await settleApp();
});

afterEach(() => act(() => useOverlays.setState({ dialog: undefined })));

test("a dialog over a sheet presents no second modal", () => {
  expect(screen.queryByText("Discard changes?")).not.toBeNull();
  expect(countPresentedModals()).toBe(1);
});

test("confirming the discard dialog closes the sheet", async () => {
  fireEvent.press(screen.getByRole("button", { name: "Discard" }));
  await settleApp();
  expect(countPresentedModals()).toBe(0);
});
