import { execFileSync } from "node:child_process";
import path from "node:path";

import { afterEach, beforeEach, expect, test } from "@jest/globals";
import { act, screen } from "@testing-library/react-native";
import { colorScheme } from "nativewind";
import { Platform, StyleSheet } from "react-native";
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";

import { KeyboardAvoider, Text } from "@/components/core";
import { FONT_FAMILIES, PALETTES } from "@/constants/tokens";

import { renderControl } from "./support/controls";
import { CONVERSATION_ID } from "./support/fixtures";
import { renderApp } from "./support/renderApp";

const CSS = execFileSync("npx", ["tailwindcss", "--input", "global.css"], {
  cwd: path.join(__dirname, "../../mobile"),
  env: { ...process.env, NATIVEWIND_OS: Platform.OS },
  encoding: "utf8",
  stdio: "pipe",
  shell: true,
});

// Under Jest, NativeWind ignores `className` unless both of these are called.
beforeEach(() => {
  setupAllComponents();
  registerCSS(CSS, { inlineRem: 16 });
});

afterEach(() => act(() => colorScheme.set("light")));

function getStyle(testId: string) {
  return StyleSheet.flatten(screen.getByTestId(testId).props.style);
}

test.each(["light", "dark"] as const)("colour classes resolve to the %s palette", async (scheme) => {
  await renderApp(`/chat/${CONVERSATION_ID}`);
  act(() => colorScheme.set(scheme));

  const { ink, field, muted } = PALETTES[scheme];
  expect(getStyle("composer")).toMatchObject({
    color: ink.toLowerCase(),
    backgroundColor: field.toLowerCase(),
  });
  expect(screen.getByTestId("composer").props.placeholderTextColor).toBe(muted.toLowerCase());
});

test("font classes resolve to a loaded family", async () => {
  await renderApp(`/chat/${CONVERSATION_ID}`);
  expect(getStyle("composer")).toMatchObject({ fontFamily: FONT_FAMILIES.sans, fontSize: 16 });
});

test("bold text sets no fontWeight, which would replace its family on Android", () => {
  renderControl(<Text testID="title" variant="title" />);
  expect(getStyle("title").fontFamily).toBe(FONT_FAMILIES.display);
  expect(getStyle("title")).not.toHaveProperty("fontWeight");
});

test("KeyboardAvoider passes its classes to the native view", () => {
  renderControl(<KeyboardAvoider testID="frame" className="flex-1 bg-warm" />);
  expect(getStyle("frame")).toMatchObject({
    flexGrow: 1,
    backgroundColor: PALETTES.light.warm.toLowerCase(),
  });
});
