import { describe, expect, jest, test } from "@jest/globals";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Modal } from "react-native";

import { Sheet } from "@/components/core";

import { chooseMenuAction, openDateField, renderControl } from "./support/controls";

describe("DateField", () => {
  const openDialog = jest.spyOn(DateTimePickerAndroid, "open").mockReturnValue();

  function closeDialog(type: "set" | "dismissed", date: Date) {
    const [{ onChange }] = openDialog.mock.lastCall!;
    act(() => onChange!({ type, nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date));
  }

  test("opens the system dialog on the stored day", () => {
    openDateField("date", "2026-03-01");
    expect(openDialog.mock.lastCall).toMatchObject([{ mode: "date", value: new Date(2026, 2, 1) }]);
  });

  test("reports the chosen local day", () => {
    const onChange = openDateField("date", "2026-03-01");
    closeDialog("set", new Date(2026, 3, 30, 23, 45));
    expect(onChange.mock.calls).toEqual([["2026-04-30"]]);
  });

  test("stays empty when the dialog is dismissed", () => {
    const onChange = openDateField("date", "");
    closeDialog("dismissed", new Date());
    expect(onChange).not.toHaveBeenCalled();
  });
});

test("MenuSheet runs the action at once, since Android reports no dismissal", () => {
  expect(chooseMenuAction()).toHaveBeenCalledTimes(1);
});

describe("the back button on a Sheet", () => {
  function pressBack(hasUnsavedInput: boolean) {
    const onClose = jest.fn();
    renderControl(
      <Sheet isOpen title="Offer" hasUnsavedInput={hasUnsavedInput} onClose={onClose}>
        {null}
      </Sheet>,
    );
    fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");
    return onClose;
  }

  test("closes it", () => {
    expect(pressBack(false)).toHaveBeenCalledTimes(1);
  });

  test("asks first when there is unsaved input", () => {
    expect(pressBack(true)).not.toHaveBeenCalled();
    expect(screen.queryByText("Discard changes?")).not.toBeNull();
  });
});
