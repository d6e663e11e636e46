import { describe, expect, test } from "@jest/globals";
import DateTimePicker from "@react-native-community/datetimepicker";
import { fireEvent, screen } from "@testing-library/react-native";
import { Modal } from "react-native";

import { chooseMenuAction, openDateField } from "./support/controls";

describe("DateField", () => {
  function turnWheel(date: Date) {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), "change", { type: "set" }, date);
  }

  test.each<["date" | "time", string, string]>([
    ["date", "2026-03-01", "2026-04-30"],
    ["time", "09:00", "23:45"],
  ])("mode=%s reports the wheel's local value after Done", (mode, value, expectedValue) => {
    const onChange = openDateField(mode, value);
    turnWheel(new Date(2026, 3, 30, 23, 45));
    fireEvent.press(screen.getByRole("button", { name: "Done" }));
    expect(onChange.mock.calls).toEqual([[expectedValue]]);
  });

  test("starts the wheel on the stored day", () => {
    openDateField("date", "2026-03-01");
    expect(screen.UNSAFE_getByType(DateTimePicker).props.value).toEqual(new Date(2026, 2, 1));
  });

  test("keeps the value when the sheet is closed", () => {
    const onChange = openDateField("date", "2026-03-01");
    turnWheel(new Date(2026, 3, 30));
    fireEvent.press(screen.getByRole("button", { name: "Close" }));
    expect(onChange).not.toHaveBeenCalled();
    expect(screen.queryByRole("button", { name: "Done" })).toBeNull();
  });
});

describe("MenuSheet", () => {
  test("does not run the action while the sheet is on screen", () => {
    expect(chooseMenuAction()).not.toHaveBeenCalled();
  });

  test("runs the action after the first dismissal only", () => {
    const onPress = chooseMenuAction();
    fireEvent(screen.UNSAFE_getByType(Modal), "dismiss");
    fireEvent(screen.UNSAFE_getByType(Modal), "dismiss");
    expect(onPress).toHaveBeenCalledTimes(1);
  });
});
