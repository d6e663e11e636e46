import { expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";

import { TextField } from "@/components/core";

import { renderControl } from "./support/controls";
import { renderApp } from "./support/renderApp";

test("a multiline field leaves scrolling to its form, so that iOS moves it above the keyboard", () => {
  renderControl(<TextField multiline label="Note" />);
  expect(screen.getByLabelText("Note").props.scrollEnabled).toBe(false);
});

test("dragging a tab's list dismisses the keyboard that covers its last rows", async () => {
  await renderApp("/inventory");
  const list = screen.UNSAFE_getAllByType(ScrollView).find(({ props }) => !props.horizontal);
  expect(list!.props.keyboardDismissMode).toBe("on-drag");
});
