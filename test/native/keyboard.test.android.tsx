import { beforeEach, expect, jest, test } from "@jest/globals";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, StyleSheet } from "react-native";

import { KeyboardAvoider } from "@/components/core";

import { renderControl } from "./support/controls";

const WINDOW_HEIGHT = 800;
const STATUS_BAR_HEIGHT = 40;
const NAVIGATION_BAR_HEIGHT = 24;
const KEYBOARD_TOP = 500;

async function emitKeyboardEvent(eventName: string, screenY: number) {
  await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY } }));
}

function getBottomPadding() {
  return StyleSheet.flatten(screen.getByTestId("frame").props.style).paddingBottom;
}

beforeEach(async () => {
  renderControl(<KeyboardAvoider testID="frame" bottomInset={NAVIGATION_BAR_HEIGHT} />);
  const layout = { x: 0, y: 0, width: 360, height: WINDOW_HEIGHT };
  fireEvent(screen.getByTestId("frame"), "layout", { persist: jest.fn(), nativeEvent: { layout } });
  await emitKeyboardEvent("keyboardDidShow", KEYBOARD_TOP);
});

test("an open keyboard adds its height as padding, less bottomInset", () => {
  expect(getBottomPadding()).toBe(WINDOW_HEIGHT - KEYBOARD_TOP - NAVIGATION_BAR_HEIGHT);
});

test("no padding remains after the keyboard closes in an edge-to-edge window", async () => {
  await emitKeyboardEvent("keyboardDidHide", WINDOW_HEIGHT - STATUS_BAR_HEIGHT - NAVIGATION_BAR_HEIGHT);
  expect(getBottomPadding()).toBe(0);
});
