import { jest } from "@jest/globals";
import { fireEvent, render, screen } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { DateField, MenuSheet } from "@/components/core";

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** Renders a component that needs no account or router. */
export function renderControl(element: ReactElement) {
  render(<SafeAreaInsetsContext value={INSETS}>{element}</SafeAreaInsetsContext>);
}

/** Presses a `DateField` and returns its `onChange`. */
export function openDateField(mode: "date" | "time", value: string) {
  const onChange = jest.fn();
  renderControl(<DateField label="Paid on" mode={mode} value={value} onChange={onChange} />);
  fireEvent.press(screen.getByRole("button", { name: /Paid on/ }));
  return onChange;
}

/** Presses the action of a `MenuSheet` and returns its `onPress`. */
export function chooseMenuAction() {
  const onPress = jest.fn();
  renderControl(
    <MenuSheet isOpen title="Attach" onClose={jest.fn()} actions={[{ title: "Photo", onPress }]} />,
  );
  fireEvent.press(screen.getByRole("button", { name: "Photo" }));
  return onPress;
}
